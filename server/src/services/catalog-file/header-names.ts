import type { CatalogField } from './types';

const splitNames = (...lists: string[]): string[] => lists.join(', ').split(', ');

const SHELF_LIFE_NAMES = splitNames(
  'shelf life, expiry, срок годности, срок хранения, срок реализации',
  'Haltbarkeit, Mindesthaltbarkeit, durée de conservation, durée de vie, vida útil, caducidad',
);
const DAY_UNITS = splitNames(
  'days, in days, d, дней, дни, дн, в днях, сутки, суток, сут, в сутках',
  'Tage, in Tagen, jours, en jours, días, en días',
);

/**
 * Column headers in English, Russian, German, French and Spanish. Case, accents, spaces and
 * punctuation are ignored. When a file has several headers of one field, the first listed wins,
 * so generic names such as "Description" come last.
 */
export const HEADER_NAMES: Record<CatalogField, string[]> = {
  title: splitNames(
    'title, product name, item name, product title, item title, article name, name',
    'наименование, наименование товара, название, название товара, полное наименование',
    'Artikelbezeichnung, Artikelname, Produktname, Bezeichnung, Titel',
    "désignation, libellé, libellé article, nom du produit, nom de l'article, nom, titre",
    'nombre del producto, nombre del artículo, nombre, título, denominación',
    'item description, product description, номенклатура, товар, description, descripción',
    'Beschreibung, product, Produkt, produit, producto, item, Artikel, article, artículo',
  ),
  barcode: splitNames(
    'barcode, barcodes, EAN, EAN-13, EAN code, GTIN, GTIN-13, UPC, UPC code, UPC/EAN, EAN/UPC',
    'EAN/GTIN, GTIN/EAN, barcode (EAN), barcode number, product barcode, item barcode',
    'штрихкод, штрихкоды, штрихкод товара, ШК, Strichcode, EAN-Nummer, EAN-Nr',
    'code-barres, code-barre, code à barres, code EAN, gencod',
    'código de barras, código barras, código EAN',
  ),
  plu: splitNames(
    'PLU, PLU code, PLU number, PLU no, ПЛУ, код PLU, PLU-Nummer, PLU-Nr, code PLU, código PLU',
    'SKU, item code, item number, item no, product code, article number, артикул, код товара',
    'Artikelnummer, Artikel-Nr, Art-Nr, code article, référence, referencia, código de artículo',
  ),
  section: splitNames(
    'section, раздел, секция, Bereich, rayon, sección',
    'department, dept, отдел, Abteilung, département, departamento',
    'category, категория, Kategorie, catégorie, categoría',
    'product group, group, группа товаров, товарная группа, группа, Warengruppe, famille, familia',
  ),
  shelfLifeDays: [
    ...SHELF_LIFE_NAMES.flatMap((name) => DAY_UNITS.map((unit) => `${name} ${unit}`)),
    // Without a unit, "expiry" and "caducidad" name a date column.
    ...SHELF_LIFE_NAMES.filter((name) => name !== 'expiry' && name !== 'caducidad'),
  ],
};
