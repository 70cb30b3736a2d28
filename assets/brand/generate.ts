// Renders mark.svg into the icons and launch logos of android/ and ios/.
import { mkdir, readFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import sharp from 'sharp';
import { colorsByScheme } from '../../src/theme/colors';

interface BrandImage {
  path: string;
  sizePixels: number;
  /** The width of the mark's 48-unit canvas, as a fraction of the image's width. */
  markScale: number;
  background: 'none' | 'square' | 'rounded';
}

const PROJECT_DIRECTORY = join(__dirname, '../..');
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Shelfround/Images.xcassets';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LAUNCH_LOGO_POINTS = 96;
const ROUNDED_LOGO = { markScale: 0.75, background: 'rounded' } as const;

function listAndroidImages(density: string, scale: number): BrandImage[] {
  const mipmaps = `${ANDROID_RESOURCES}/mipmap-${density}`;
  const drawables = `${ANDROID_RESOURCES}/drawable-${density}`;
  return [
    { path: `${mipmaps}/ic_launcher.png`, sizePixels: 48 * scale, ...ROUNDED_LOGO },
    // A launcher shows the central 72 of an adaptive icon's 108 dp.
    {
      path: `${mipmaps}/ic_launcher_foreground.png`,
      sizePixels: 108 * scale,
      markScale: 0.54,
      background: 'none',
    },
    {
      path: `${drawables}/ic_notification.png`,
      sizePixels: 24 * scale,
      markScale: 1.1,
      background: 'none',
    },
    {
      path: `${drawables}/launch_logo.png`,
      sizePixels: LAUNCH_LOGO_POINTS * scale,
      ...ROUNDED_LOGO,
    },
  ];
}

const IMAGES: BrandImage[] = [
  ...Object.entries(ANDROID_DENSITIES).flatMap(([name, scale]) => listAndroidImages(name, scale)),
  {
    path: `${IOS_ASSETS}/AppIcon.appiconset/app-icon.png`,
    sizePixels: 1024,
    markScale: 0.82,
    background: 'square',
  },
  ...[2, 3].map((scale) => ({
    path: `${IOS_ASSETS}/LaunchLogo.imageset/launch-logo@${scale}x.png`,
    sizePixels: LAUNCH_LOGO_POINTS * scale,
    ...ROUNDED_LOGO,
  })),
];

function composeSvg(markSvg: string, { sizePixels, markScale, background }: BrandImage): string {
  const canvasSize = 48 / markScale;
  const markOffset = (canvasSize - 48) / 2;
  const fill = background === 'none' ? 'none' : colorsByScheme.light.primary;
  const cornerRadius = background === 'rounded' ? canvasSize / 4 : 0;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${sizePixels}" height="${sizePixels}"
      viewBox="0 0 ${canvasSize} ${canvasSize}">
      <rect width="100%" height="100%" rx="${cornerRadius}" fill="${fill}" />
      <g transform="translate(${markOffset} ${markOffset})">${markSvg}</g>
    </svg>`;
}

async function generateImages(): Promise<void> {
  const markSvg = await readFile(join(__dirname, 'mark.svg'), 'utf8');
  for (const image of IMAGES) {
    const outputPath = join(PROJECT_DIRECTORY, image.path);
    const pipeline = sharp(Buffer.from(composeSvg(markSvg, image)));
    // The App Store rejects an icon that has an alpha channel.
    if (image.background === 'square') pipeline.removeAlpha();
    await mkdir(dirname(outputPath), { recursive: true });
    await pipeline.png({ compressionLevel: 9 }).toFile(outputPath);
  }
}

void generateImages();
