export const sections = {
  title: 'Отделы и уценка',
  intro:
    'Отделы и их уценка действуют во всех магазинах. Товары попадают в «Уценку» сами, когда подходит срок.',
  itemCount_one: '{{count, number}} товар',
  itemCount_few: '{{count, number}} товара',
  itemCount_many: '{{count, number}} товаров',
  itemCount_other: '{{count, number}} товара',
  lastDays_one: 'за {{count, number}} день',
  lastDays_few: 'за {{count, number}} дня',
  lastDays_many: 'за {{count, number}} дней',
  lastDays_other: 'за {{count, number}} дня',
  noDiscount: 'без уценки',
  add: 'Добавить отдел',
  new: 'Новый отдел',
  edit: 'Отдел',
  name: 'Название отдела',
  saved: 'Сохранено: {{name}}',
  discount: 'Уценка перед концом срока',
  discountHint: 'Во всех магазинах сети',
  days: 'Дней до конца срока',
  percent: 'Скидка, %',
  example: 'Сегодня товары с датой по {{date}} получат −{{percent}}%, пока их не снимут.',
  removedFirst_one:
    'В {{count, number}} магазине товар снимают не позже, поэтому уценки там не будет.',
  removedFirst_few:
    'В {{count, number}} магазинах товар снимают не позже, поэтому уценки там не будет.',
  removedFirst_many:
    'В {{count, number}} магазинах товар снимают не позже, поэтому уценки там не будет.',
  removedFirst_other:
    'В {{count, number}} магазинах товар снимают не позже, поэтому уценки там не будет.',
  order: {
    title: 'Порядок обхода',
    action: 'Изменить порядок',
    intro:
      'Расставьте отделы так, как обходите зал: список на снятие идёт в том же порядке. Нажмите на название, чтобы выбрать позицию.',
    position: '{{name}}, позиция {{position}}',
    moveUp: 'Выше: {{name}}',
    moveDown: 'Ниже: {{name}}',
    moveTo: 'Новая позиция: {{name}}',
  },
  delete: {
    action: 'Удалить отдел',
    title: 'Удалить отдел «{{name}}»?',
    message: 'Он исчезнет во всех магазинах. Товаров в нём нет.',
    done: 'Отдел удалён: {{name}}',
    blocked: 'Этот отдел нельзя удалить',
    fallback: 'Сюда попадают товары без другого отдела.',
    inUse_one: 'Сначала перенесите {{count, number}} товар в другой отдел.',
    inUse_few: 'Сначала перенесите {{count, number}} товара в другие отделы.',
    inUse_many: 'Сначала перенесите {{count, number}} товаров в другие отделы.',
    inUse_other: 'Сначала перенесите {{count, number}} товара в другие отделы.',
  },
};
