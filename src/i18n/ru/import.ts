export const catalogImport = {
  title: 'Импорт каталога',
  intro:
    'Выгрузите товары из кассовой системы в .xlsx или .csv. Сначала вы увидите, что изменится.',
  columnsGroup: 'Какие столбцы читаем',
  required: 'Нужен',
  columns: {
    title: {
      title: 'Название',
      description: 'Или Товар, Наименование',
    },
    barcode: {
      title: 'Штрихкод',
      description: 'Или EAN, UPC, GTIN',
    },
    plu: {
      title: 'PLU',
      description: 'Или Артикул, Код товара',
    },
    section: {
      title: 'Отдел',
      description: 'Новые отделы создадутся сами',
    },
    shelfLife: {
      title: 'Срок годности',
      description: 'В днях, для калькулятора',
    },
  },
  rules:
    'Строки сопоставляются по штрихкоду, а без него — по PLU. Пустая ячейка ничего не стирает. До 20 МБ и 200\u00a0000 строк.',
  pickFile: 'Выбрать файл',
  pickAnotherFile: 'Выбрать другой файл',
  pickFailed: 'Не удалось открыть файл. Сохраните его на телефон и повторите.',
  shareTemplate: 'Отправить шаблон',
  templateName: 'Шаблон каталога',
  uploading: 'Отправка, {{percent}}%',
  steps: {
    checking: {
      title: 'Проверяем файл',
      status: 'Читаем строки',
    },
    importing: {
      title: 'Импортируем',
      status: 'Сохраняем товары',
    },
  },
  pleaseWait: 'Импорт ещё идёт. Дождитесь результата.',
  statuses: {
    preview: 'Проверка: пока ничего не сохранено',
    nothingToImport: 'Импортировать нечего',
    applied: 'Импорт завершён',
  },
  counts: {
    created: 'Новые',
    updated: 'Изменены',
    unchanged: 'Без изменений',
    skipped: 'Пропущены',
  },
  newSections: 'Новые отделы: {{names}}',
  ignoredColumns: 'Не читаем столбцы: {{names}}',
  confirm_one: 'Импортировать {{count, number}} товар',
  confirm_few: 'Импортировать {{count, number}} товара',
  confirm_many: 'Импортировать {{count, number}} товаров',
  confirm_other: 'Импортировать {{count, number}} товара',
  rowErrors: 'Пропущенные строки',
  rowWarnings: 'Исправленные строки',
  row: 'Строка {{rowNumber}}',
  unknownProblem: 'Проверьте эту строку в файле.',
  problems: {
    title_missing: 'Не заполнено название.',
    not_an_item: '«{{value}}» похоже на итог или заголовок, а не на товар.',
    too_many_cells:
      'Ячеек больше, чем в заголовке. Возьмите в кавычки текст с запятой или точкой с запятой.',
    barcode_scientific_notation:
      'Штрихкод сохранён как {{value}}, цифры потеряны. Задайте столбцу текстовый формат и выгрузите заново.',
    barcode_multiple:
      'Несколько штрихкодов в одной ячейке: {{value}}. Укажите каждый в своей строке.',
    barcode_too_long: 'Штрихкод длиннее 128 символов: {{value}}',
    plu_too_long: 'PLU длиннее 32 символов: {{value}}',
    plu_ambiguous: 'PLU {{value}} есть у нескольких товаров. Добавьте в строку штрихкод.',
    section_too_long: 'Название отдела длиннее 80 символов: {{value}}',
    section_reserved: 'Отдел «{{value}}» заполняется сам. Укажите настоящий отдел товара.',
    shelf_life_invalid: 'Срок годности «{{value}}» должен быть целым числом дней от 1 до 9999.',
    duplicate_row: 'Этот товар уже есть в строке {{value}}.',
    title_shortened: 'Название сокращено до 120 символов: {{value}}',
    title_line_break: 'Строки названия объединены: {{value}}',
  },
};
