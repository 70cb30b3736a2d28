// 32 characters, so a byte selects one without bias. It omits 0, 1, l and o, which look alike.
const ALPHABET = 'abcdefghijkmnpqrstuvwxyz23456789';
const GROUP_COUNT = 4;
const GROUP_LENGTH = 4;

function generateGroup(): string {
  const bytes = crypto.getRandomValues(new Uint8Array(GROUP_LENGTH));
  return Array.from(bytes, (byte) => ALPHABET.charAt(byte % ALPHABET.length)).join('');
}

/** Returns 80 random bits in a form that is easy to read aloud, such as `k7mq-x2fd-9hta-c4wr`. */
export function generatePassword(): string {
  return Array.from({ length: GROUP_COUNT }, generateGroup).join('-');
}
