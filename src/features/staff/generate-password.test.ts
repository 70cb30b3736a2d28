import { generatePassword } from './generate-password';

it('uses no characters that look alike', () => {
  const passwords = Array.from({ length: 200 }, generatePassword);

  expect(passwords.filter((password) => !/^([a-km-np-z2-9]{4}(-|$)){4}$/.test(password))).toEqual(
    [],
  );
});

it('returns a different password each time', () => {
  expect(new Set(Array.from({ length: 200 }, generatePassword)).size).toBe(200);
});
