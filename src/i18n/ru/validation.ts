export const validation = {
  required: 'Заполните это поле.',
  tooLong: 'Слишком длинно. Предел — {{max}} симв.',
  email: 'Введите адрес вида name@example.com.',
  passwordTooShort: 'Нужно не меньше {{min}} символов.',
  timeZone: 'Телефон не знает этот пояс. Выберите соседний город с тем же временем.',
};
