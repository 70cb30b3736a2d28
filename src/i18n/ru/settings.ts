export const settings = {
  title: 'Настройки',
  criteria: {
    title: 'Правило снятия',
    intro:
      'Выберите, за сколько дней товары попадают в список на снятие. Правило действует для всех в магазине «{{storeName}}».',
    previewGroup: 'С этим правилом',
    termCount_one: 'Сегодня снять {{count, number}} срок',
    termCount_few: 'Сегодня снять {{count, number}} срока',
    termCount_many: 'Сегодня снять {{count, number}} сроков',
    termCount_other: 'Сегодня снять {{count, number}} срока',
    lastDate: 'Всё с датой по {{date}} включительно',
  },
  reminder: {
    group: 'Напоминание',
    title: 'Каждый день',
    hint: 'Напомнить об обходе полок',
    time: 'Время напоминания',
    denied:
      'Уведомления для Shelfround отключены. Разрешите их в настройках телефона, чтобы получать напоминание.',
    channelName: 'Напоминание об обходе',
    notificationTitle: 'Пора на обход',
    notificationBody: 'Посмотрите, что снять и где нужен ценник.',
  },
  appearanceGroup: 'Оформление',
  theme: 'Тема',
  themes: {
    system: 'Авто',
    light: 'Светлая',
    dark: 'Тёмная',
  },
  language: 'Язык',
  deviceLanguage: 'Как в телефоне',
  accountGroup: 'Аккаунт',
  password: {
    title: 'Сменить пароль',
    current: 'Текущий пароль',
    new: 'Новый пароль',
    changed: 'Пароль изменён',
    otherPhones: 'Здесь вы останетесь в аккаунте. На других телефонах понадобится новый пароль.',
  },
};
