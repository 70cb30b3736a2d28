export const home = {
  round: {
    title: 'Обход на сегодня',
    toRemove: 'Снять: {{total, number}}',
    needPriceTag_one: '{{count, number}} ценник',
    needPriceTag_few: '{{count, number}} ценника',
    needPriceTag_many: '{{count, number}} ценников',
    needPriceTag_other: '{{count, number}} ценника',
    done: 'Сделано: {{total, number}}',
    start: 'Начать обход',
    continue: 'Продолжить обход',
    finished: 'Обход завершён',
    noTasks: { title: 'Всё в порядке', detail: 'Снимать нечего, ценники менять не нужно.' },
    noTerms: {
      title: 'Начните с одной полки',
      detail:
        'Отсканируйте упаковку и введите дату. Shelfround подскажет, когда уценить или снять товар.',
    },
    scanFirstItem: 'Сканировать первый товар',
  },
  counters: {
    expiredCount: 'Просрочено',
    toRemoveCount: 'Снять сегодня',
    discountCount: 'Уценка',
    expiringSoonCount: 'Истекает за 7 дней',
  },
  shortCounters: {
    expiredCount: 'Истекло',
    toRemoveCount: 'Снять',
    discountCount: 'Уценка',
    expiringSoonCount: 'За 7 дней',
  },
  chart: {
    title: 'Истекает по дням',
    today: 'Сег.',
    empty: 'В ближайшие 7 дней ничего не истекает.',
  },
  firstSteps: {
    title: 'Первые шаги',
    Scan: { title: 'Отсканируйте товар', detail: 'Запишите его срок годности' },
    CatalogImport: { title: 'Загрузите каталог', detail: 'Из выгрузки кассы в Excel или CSV' },
    Sections: { title: 'Настройте скидки', detail: 'Дни и процент для каждого отдела' },
    Staff: { title: 'Добавьте сотрудников', detail: 'У каждого будет свой вход' },
  },
  stores: {
    title: 'Выбор магазина',
    switchLabel: '{{name}}. Сменить магазин',
    current: 'Текущий',
    opening: 'Загрузка',
    countersFailed: 'Не удалось загрузить данные других магазинов. Нажмите, чтобы повторить.',
  },
};
