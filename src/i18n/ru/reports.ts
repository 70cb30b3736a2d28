export const reports = {
  title: 'Отчёты',
  types: {
    expiring: {
      title: 'Истекающие сроки',
      description: 'Что стоит на полке и истекает в этот период',
    },
    write_off: {
      title: 'Списания',
      description: 'Что сняли, когда и кто',
    },
    employee: {
      title: 'Работа сотрудников',
      description: 'Итоги по каждому и все действия',
    },
  },
  period: 'Период',
  presets: {
    today: 'Сегодня',
    next7Days: '7 дней вперёд',
    next30Days: '30 дней вперёд',
    last7Days: 'За 7 дней',
    thisMonth: 'Этот месяц',
    lastMonth: 'Прошлый месяц',
  },
  export: 'Выгрузить в Excel',
  preparing: 'Готовим отчёт',
  waiting: 'Ждём ответа сервера',
  received: 'Загружено {{kilobytes, number}} КБ',
  ready: 'Отчёт готов. Отправить ещё раз.',
};
