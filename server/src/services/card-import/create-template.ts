import type { Readable } from 'node:stream';
import type { Language } from '../../language';
import { REPORT_TEXTS } from '../reports/texts';
import { createWorkbookStream, type Column } from '../spreadsheet/write-workbook';

const TEXTS: Record<Language, { sheetName: string; shelfLife: string }> = {
  en: { sheetName: 'Catalog', shelfLife: 'Shelf life (days)' },
  ru: { sheetName: 'Каталог', shelfLife: 'Срок годности (дней)' },
};

/** An empty catalog. Its barcode and PLU columns are text, so a spreadsheet keeps every digit. */
export function createTemplate(language: Language): Readable {
  const { headers } = REPORT_TEXTS[language];
  const { sheetName, shelfLife } = TEXTS[language];
  const columns: Column[] = [
    { header: headers.title, width: 50, type: 'text' },
    { header: headers.barcode, width: 19, type: 'text' },
    { header: headers.plu, width: 12, type: 'text' },
    { header: headers.section, width: 22, type: 'text' },
    { header: shelfLife, width: 26, type: 'number' },
  ];
  return createWorkbookStream([{ name: sheetName, columns, rowBatches: [] }], { language });
}
