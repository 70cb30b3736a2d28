import { normalizeSearchText } from '../search';

const MIN_MONTH_ABBREVIATION_LENGTH = 3;

/** English, German, French, Spanish and Russian, with the genitive. Prefixes also match. */
const MONTH_NAMES = [
  'january januar jänner janvier enero январь января',
  'february februar février febrero февраль февраля',
  'march märz maerz mrz mars marzo марта',
  'april avril abril апрель апреля',
  'may mai mayo май мая',
  'june juni juin junio июнь июня',
  'july juli juillet julio июль июля',
  'august août agosto августа',
  'september septembre septiembre setiembre сентябрь сентября',
  'october oktober octobre octubre октябрь октября',
  'november novembre noviembre ноябрь ноября',
  'december dezember décembre diciembre декабрь декабря',
];

// In the lists below, `*` stands for any word ending and a space for optional spaces or periods.

export const EXPIRY_LABELS = [
  ...['exp', 'expir*', 'best before', 'best by', 'used by', 'use by', 'use before', 'sell by'],
  ...['bb', 'bbe', 'bbd', 'mhd', 'haltbar', 'verbrauchen', 'verwendbar', 'verfall*'],
  ...['dlc', 'dluo', 'ddm', 'consommer', 'péremption', 'meilleur avant'],
  ...['cad', 'caduc*', 'consum* pref*', 'consumir', 'venc*', 'vto'],
  ...['годен', 'годн*', 'употребить', 'использовать', 'до'],
].map(normalizeSearchText);

/** Packaging dates count as production dates: neither is an expiry date. */
export const PRODUCTION_LABELS = [
  ...['mfg', 'mfd', 'manufactur*', 'prod', 'produced', 'production', 'made', 'baked'],
  ...['pkd', 'pack', 'packed', 'packaged', 'packing', 'packaging'],
  ...['hergestellt', 'herstell*', 'abgepackt', 'verpackt', 'abgefüllt'],
  ...['fab', 'fabri*', 'emballé*', 'emballage', 'conditionné*'],
  ...['elab*', 'envasad*', 'producción'],
  ...['изг*', 'произв*', 'выраб*', 'упак*', 'расфас*', 'фасов*', 'розлив*'],
].map(normalizeSearchText);

export const LOT_LABELS = ['lot', 'lote', 'batch', 'los', 'charge', 'ch b', 'парти*', 'серия'].map(
  normalizeSearchText,
);

/** Words that may stand between a label and its date. */
export const CONNECTING_WORDS = new Set(
  [
    'on date end of and',
    'bis ende am und datum',
    'de du le au et fin avant jusqu préférence',
    'el del antes hasta fecha preferentemente',
    'дата срок конца',
  ].flatMap((words) => normalizeSearchText(words).split(' ')),
);

function getAbbreviations(name: string): string[] {
  return Array.from(name, (_, index) => name.slice(0, index + 1)).slice(
    MIN_MONTH_ABBREVIATION_LENGTH - 1,
  );
}

const SPELLINGS_BY_MONTH_INDEX = MONTH_NAMES.map(
  (names) => new Set(normalizeSearchText(names).split(' ').flatMap(getAbbreviations)),
);

export const MONTH_SPELLINGS = SPELLINGS_BY_MONTH_INDEX.flatMap((spellings) => [...spellings]);

/** Returns 1 to 12, or 0 when `spelling` names no month. The French `jui` gives June, the earlier. */
export function getMonthNumber(spelling: string): number {
  return SPELLINGS_BY_MONTH_INDEX.findIndex((spellings) => spellings.has(spelling)) + 1;
}
