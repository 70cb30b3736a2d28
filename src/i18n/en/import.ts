export const catalogImport = {
  title: 'Import catalog',
  intro:
    'Export your items from the till system as .xlsx or .csv. You’ll see a preview before anything changes.',
  columnsGroup: 'Columns we read',
  required: 'Required',
  columns: {
    title: {
      title: 'Title',
      description: 'Or Name, Product',
    },
    barcode: {
      title: 'Barcode',
      description: 'Or EAN, UPC, GTIN',
    },
    plu: {
      title: 'PLU',
      description: 'Or SKU, Item code',
    },
    section: {
      title: 'Section',
      description: 'Missing sections are created',
    },
    shelfLife: {
      title: 'Shelf life',
      description: 'In days, for the calculator',
    },
  },
  rules:
    'Rows are matched by barcode, or by PLU when they have none. An empty cell never erases anything. Up to 20 MB and 200,000 rows.',
  pickFile: 'Choose file',
  pickAnotherFile: 'Choose another file',
  pickFailed: 'The file couldn’t be opened. Save it on this phone and try again.',
  shareTemplate: 'Share a template',
  templateName: 'Catalog template',
  uploading: 'Uploading, {{percent}}%',
  steps: {
    checking: {
      title: 'Checking the file',
      status: 'Reading the rows',
    },
    importing: {
      title: 'Importing',
      status: 'Saving the items',
    },
  },
  pleaseWait: 'The import is still running. Please wait for its result.',
  statuses: {
    preview: 'Preview: nothing is saved yet',
    nothingToImport: 'Nothing to import',
    applied: 'Import finished',
  },
  counts: {
    created: 'New',
    updated: 'Updated',
    unchanged: 'Unchanged',
    skipped: 'Skipped',
  },
  newSections: 'New sections: {{names}}',
  ignoredColumns: 'Columns not read: {{names}}',
  confirm_one: 'Import {{count, number}} item',
  confirm_other: 'Import {{count, number}} items',
  rowErrors: 'Skipped rows',
  rowWarnings: 'Adjusted rows',
  row: 'Row {{rowNumber}}',
  unknownProblem: 'Check this row in the file.',
  problems: {
    title_missing: 'The title is empty.',
    not_an_item: '“{{value}}” looks like a total or a header, not an item.',
    too_many_cells:
      'It has more cells than the header. Put text with a comma or semicolon in quotes.',
    barcode_scientific_notation:
      'The barcode was saved as {{value}}, so its digits are lost. Format the column as Text and export again.',
    barcode_multiple: 'Several barcodes in one cell: {{value}}. Give each its own row.',
    barcode_too_long: 'The barcode is over 128 characters: {{value}}',
    plu_too_long: 'The PLU is over 32 characters: {{value}}',
    plu_ambiguous: 'Several items have PLU {{value}}. Add the barcode to this row.',
    section_too_long: 'The section name is over 80 characters: {{value}}',
    section_reserved: '“{{value}}” fills up by itself. Name the item’s real section.',
    shelf_life_invalid: 'The shelf life “{{value}}” isn’t a whole number of days from 1 to 9,999.',
    duplicate_row: 'The same item is already in row {{value}}.',
    title_shortened: 'The title is shortened to 120 characters: {{value}}',
    title_line_break: 'The title’s lines are joined: {{value}}',
  },
};
