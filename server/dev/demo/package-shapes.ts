/** SVG fragments on a 100 × 100 canvas. They contain no text, so rendering needs no fonts. */

const CREAM = '#FFFDF6';
const STEEL = '#C5CBD0';
const CRUST = '#C9843C';
const SHADE = 'fill="#000" opacity=".12"';

function drawEmblem(x: number, y: number, color: string): string {
  return `<g transform="translate(${x} ${y})"><circle r="10" fill="${CREAM}"/>
    <path d="M-5 5C-7-3-1-7 6-6C7 1 3 7-5 5Z" fill="${color}"/>
    <path d="M-5 5L2-2" stroke="${CREAM}" stroke-width="1.1" stroke-linecap="round"/></g>`;
}

function drawCircles(centers: number[][], radius: number, color: string): string {
  return centers
    .map(([x, y]) => `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}"/>`)
    .join('');
}

function drawLines(path: string, color: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}"
    stroke-linecap="round" stroke-linejoin="round"/>`;
}

// prettier-ignore
export const PACKAGE_SHAPES = {
  carton: (color: string): string => `
    <rect x="36" y="11" width="28" height="7" rx="1.5" fill="${color}"/>
    <path d="M36 17H64L70 32V86H30V32Z" fill="${CREAM}"/>
    <path d="M36 17H64L70 32H30Z" fill="${color}" opacity=".55"/>
    <path d="M30 50Q40 42 50 48T70 46V86H30Z" fill="${color}"/>
    <path d="M64 17L70 32V86H62V32Z" ${SHADE}/>
    <ellipse cx="47" cy="25" rx="5" ry="3.5" fill="${CREAM}"/>${drawEmblem(46, 66, color)}`,
  milkBottle: (color: string): string => `
    <path d="M42 18H58C58 28 68 30 68 42V80Q68 86 62 86H38Q32 86 32 80V42C32 30 42 28 42 18Z" fill="${CREAM}"/>
    <rect x="40" y="11" width="20" height="9" rx="2.5" fill="${color}"/>
    <rect x="32" y="46" width="36" height="30" fill="${color}"/>${drawEmblem(49, 61, color)}
    <path d="M55 20H58C58 28 68 30 68 42V80Q68 86 62 86V42C62 32 55 29 55 20Z" ${SHADE}/>`,
  bottle: (color: string): string => `
    <path d="M45 16H55V26C55 34 65 35 65 46V81Q65 86 60 86H40Q35 86 35 81V46C35 35 45 34 45 26Z" fill="${color}"/>
    <rect x="43" y="10" width="14" height="8" rx="2" fill="#39443D"/>
    <rect x="35" y="51" width="30" height="24" fill="${CREAM}"/>${drawEmblem(49, 63, color)}
    <path d="M60 38Q65 41 65 46V81Q65 86 60 86Z" ${SHADE}/>${drawLines('M40 46Q41 41 44 39', '#FFFFFF99', 2)}`,
  cup: (color: string): string => `
    <path d="M24 31H76L69 82Q68 86 64 86H36Q32 86 31 82Z" fill="${CREAM}"/>
    <path d="M26 45Q38 39 50 45T74 45L70 76H30Z" fill="${color}"/>
    <path d="M68 31H76L69 82Q68 86 63 86Z" ${SHADE}/>
    <rect x="20" y="24" width="60" height="8" rx="4" fill="${color}"/>${drawEmblem(49, 61, color)}`,
  tub: (color: string): string => `
    <path d="M18 45H82L78 80Q77 86 71 86H29Q23 86 22 80Z" fill="${CREAM}"/>
    <path d="M19.3 56H80.700L78.2 78H21.800Z" fill="${color}" opacity=".8"/>
    <path d="M73 45H82L78 80Q77 86 70 86Z" ${SHADE}/>
    <rect x="14" y="35" width="72" height="12" rx="4" fill="${color}"/>${drawEmblem(48, 66, color)}`,
  wedge: (color: string): string => `
    <path d="M13 54L62 24Q83 31 87 50V80L13 86Z" fill="${color}"/>
    <path d="M13 54L62 24Q83 31 87 50Z" fill="#FFF" opacity=".4"/>
    ${drawCircles([[30, 70], [71, 64]], 6, '#8A520040')}
    ${drawCircles([[48, 62], [55, 75], [80, 75]], 3.5, '#8A520040')}
    <ellipse cx="60" cy="40" rx="7" ry="3.5" fill="#8A5200" opacity=".2"/>`,
  block: (color: string): string => `
    <path d="M13 52L27 36H87V70L75 86H13Z" fill="${CREAM}"/>
    <path d="M24 86V52L38 36H77L64 52V86Z" fill="${color}"/>
    <path d="M13 52L27 36H87L75 52Z" fill="#FFF" opacity=".35"/>
    <path d="M75 52L87 36V70L75 86Z" ${SHADE}/>${drawEmblem(44, 69, color)}`,
  eggs: (color: string): string => `
    ${[27, 50, 73].map((x) => `<path d="M${x} 30C${x + 14} 32 ${x + 17} 68 ${x} 68C${x - 17} 68 ${x - 14} 32 ${x} 30Z" fill="#E7B583"/>`).join('')}
    <path d="M12 58H88L83 86H17Z" fill="${color}"/><path d="M12 58H88L87 63H13Z" ${SHADE}/>
    ${drawEmblem(50, 74, color)}`,
  loaf: (color: string): string => `
    <path d="M12 70C12 44 30 33 50 33S88 44 88 70Q88 86 70 86H30Q12 86 12 70Z" fill="${color}"/>
    <path d="M12 70Q50 84 88 70Q88 86 70 86H30Q12 86 12 70Z" ${SHADE}/>
    ${drawLines('M33 47Q28 54 29 63M51 43Q45 52 47 64M68 47Q63 55 65 64', '#FBE7BE', 5)}`,
  baguette: (color: string): string => `
    <g transform="rotate(-42 50 50)"><rect x="2" y="38" width="96" height="24" rx="12" fill="${color}"/>
    <path d="M3 54H97Q94 62 86 62H14Q6 62 3 54Z" ${SHADE}/>
    ${drawLines('M18 51L26 44M37 51L45 44M56 51L64 44M74 51L82 44', '#FBE7BE', 4)}</g>`,
  croissant: (color: string): string => `
    ${[-72, 72, -38, 38, 0].map((angle) => `<ellipse cx="50" cy="50" rx="${14 - Math.abs(angle) / 14}" ry="${22 - Math.abs(angle) / 8}"
      transform="rotate(${angle} 50 82)" fill="${color}" stroke="#00000030" stroke-width="1.5"/>`).join('')}
    ${drawLines('M45 38Q43 44 44 51M27 50L29 56M67 48L65 53', '#FFFFFF66', 3)}`,
  cake: (color: string): string => `
    <path d="M15 50L66 30Q82 35 85 48V80L15 86Z" fill="#F2D6A2"/>
    <path d="M15 50L66 30Q82 35 85 48V54L15 57ZM15 67L85 63V70L15 75Z" fill="${color}"/>
    ${drawCircles([[58, 38], [70, 39], [64, 35]], 6, CREAM)}${drawCircles([[64, 26]], 6, '#C9303C')}`,
  meatTray: (color: string): string => `
    <rect x="11" y="26" width="78" height="60" rx="10" fill="#3B423F"/>
    <path d="M20 54C19 38 36 32 52 35S82 38 81 54 66 66 58 72 21 82 20 54Z" fill="${color}" stroke="#FCEBDD" stroke-width="3"/>
    ${drawLines('M34 46Q44 52 40 66M52 43Q58 50 54 59', '#FCEBDD99', 2)}${drawEmblem(75, 73, '#3E8E5A')}`,
  drumstick: (color: string): string => `
    ${drawLines('M52 54L74 74', CREAM, 9)}${drawCircles([[79, 72], [72, 79]], 6.5, CREAM)}
    <path d="M22 26C36 10 60 20 63 42L66 57 55 67 41 63C20 60 10 40 22 26Z" fill="${color}"/>
    <path d="M18 44Q36 62 66 57L55 67 41 63Q22 60 18 44Z" ${SHADE}/>${drawLines('M29 32Q35 25 43 27', '#FFFFFF77', 3)}`,
  sausages: (color: string): string => `
    ${[0, 19, 38].map((y) => `<g transform="translate(0 ${y})">${drawLines('M21 32Q50 46 79 30', color, 15)}
      ${drawLines('M26 31Q40 37 54 35', '#FFFFFF55', 2.5)}</g>`).join('')}`,
  slices: (color: string): string => `
    <rect x="20" y="13" width="60" height="73" rx="7" fill="${CREAM}"/>
    ${[42, 52, 62].map((y) => `<ellipse cx="50" cy="${y}" rx="23" ry="18" fill="${color}" stroke="#FFF1E6" stroke-width="2"/>`).join('')}
    ${drawCircles([[41, 58], [55, 55], [60, 66], [47, 69]], 2, '#FFFFFF88')}
    <path d="M20 31V20Q20 13 27 13H73Q80 13 80 20V31Z" fill="#35594A"/>${drawLines('M38 22H62', CREAM, 3)}`,
  fish: (color: string): string => `
    <path d="M68 54L90 36Q85 54 90 72ZM36 37Q48 22 60 42Z" fill="${color}"/>
    <path d="M9 54C24 28 56 30 75 54C56 78 24 80 9 54Z" fill="${color}"/>
    <path d="M9 54Q42 62 75 54C56 78 24 80 9 54Z" fill="#FFF" opacity=".45"/>
    ${drawLines('M31 42Q38 54 31 66', '#00000033', 2)}${drawCircles([[22, 50]], 3.6, CREAM)}${drawCircles([[22, 50]], 2, '#232723')}`,
  fillet: (color: string): string => `
    <rect x="11" y="28" width="78" height="58" rx="10" fill="#2F4858"/>
    <path d="M19 66Q22 42 44 38L80 37Q84 58 72 72L24 76Z" fill="${color}"/>
    ${drawLines('M35 44Q40 58 31 72M48 41Q54 56 45 71M61 41Q67 55 58 70M73 41Q77 54 70 66', '#FFFFFF99', 2)}
    ${drawCircles([[77, 74]], 8, '#F3CF45')}${drawCircles([[77, 74]], 5.5, '#FBEFA6')}`,
  bowl: (color: string): string => `
    ${drawCircles([[28, 46], [48, 36], [71, 45]], 14, '#5DA545')}${drawCircles([[38, 46], [60, 44]], 12, '#8CC65A')}
    ${drawCircles([[31, 44], [54, 35], [68, 47]], 5.5, color)}${drawCircles([[45, 46], [42, 33]], 4, CREAM)}
    <path d="M12 52H88Q86 76 66 83V86H34V83Q14 76 12 52Z" fill="${CREAM}"/>
    <path d="M13 59H87L85 66H15Z" fill="${color}"/><path d="M79 52H88Q86 76 66 83V86H56Q77 76 79 52Z" ${SHADE}/>`,
  sandwich: (color: string): string => `
    <rect x="15" y="70" width="70" height="16" rx="8" fill="${CRUST}"/>
    <rect x="12" y="62" width="76" height="10" rx="5" fill="${color}"/><path d="M18 59H82L56 72Z" fill="#F6C945"/>
    ${drawLines('M14 56Q20 63 26 56T38 56 50 56 62 56 74 56 86 56', '#69B04B', 6)}
    <path d="M14 54C14 20 86 20 86 54Z" fill="#E0A055"/>
    ${drawCircles([[36, 40], [49, 36], [62, 40], [44, 45], [56, 46]], 1.4, CREAM)}`,
  punnet: (color: string): string => `
    ${drawCircles([[38, 38], [60, 37]], 11, color)}${drawCircles([[38, 38], [60, 37]], 11, '#00000022')}
    ${drawCircles([[28, 51], [50, 49], [72, 51]], 12, color)}${drawCircles([[24, 46], [46, 44], [68, 46]], 2.5, '#FFFFFF77')}
    ${drawLines('M34 26L38 30 43 25M56 25L60 29 65 24', '#3E8E5A', 3)}
    <path d="M15 56H85L79 86H21Z" fill="#E9CB98"/><rect x="12" y="54" width="76" height="7" rx="3" fill="#D5B075"/>
    ${drawEmblem(50, 73, color)}`,
  bag: (color: string): string => `
    <path d="M26 14H74L72 23Q79 50 73 77L75 86H25L27 77Q21 50 28 23Z" fill="${color}"/>
    <path d="M26 14H74L72 23H28ZM27 78H73L75 86H25Z" ${SHADE}/>
    <circle cx="50" cy="52" r="17" fill="#FFF" opacity=".3"/>${drawEmblem(50, 52, color)}${drawLines('M39 29H61', CREAM, 3)}`,
  jar: (color: string): string => `
    <rect x="25" y="28" width="50" height="58" rx="12" fill="${color}"/>
    <rect x="25" y="47" width="50" height="26" fill="${CREAM}"/>${drawEmblem(49, 60, color)}
    <path d="M66 28Q75 31 75 40V74Q75 84 66 86Z" ${SHADE}/>
    <rect x="28" y="18" width="44" height="12" rx="3" fill="#D9AE4E"/>${drawLines('M31 41Q31 36 35 35', '#FFFFFF88', 2.5)}`,
  tin: (color: string): string => `
    <path d="M26 28H74V80A24 6 0 0 1 26 80Z" fill="${STEEL}"/>
    <path d="M26 33A24 6 0 0 0 74 33V75A24 6 0 0 1 26 75Z" fill="${color}"/><path d="M66 28H74V80Q73 83 66 84.500Z" ${SHADE}/>
    <ellipse cx="50" cy="28" rx="24" ry="7" fill="#E6EAED" stroke="${STEEL}" stroke-width="1.5"/>${drawEmblem(48, 59, color)}`,
  box: (color: string): string => `
    <path d="M24 21L32 14H77V79L69 86H24Z" fill="${color}"/><path d="M24 21L32 14H77L69 21Z" fill="#FFF" opacity=".35"/>
    <path d="M24 68Q46 58 69 68V86H24Z" fill="${CREAM}"/><path d="M69 21L77 14V79L69 86Z" fill="#000" opacity=".2"/>
    ${drawEmblem(46, 49, color)}${drawLines('M34 30H58', CREAM, 3)}`,
};

export type PackageShape = keyof typeof PACKAGE_SHAPES;
