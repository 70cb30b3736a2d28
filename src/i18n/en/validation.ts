export const validation = {
  required: 'Fill this in.',
  tooLong: 'Too long. The limit is {{max}} characters.',
  email: 'Enter an email like name@example.com.',
  passwordTooShort: 'Use at least {{min}} characters.',
  timeZone: 'This phone doesn’t know that zone. Pick a nearby city with the same time.',
};
