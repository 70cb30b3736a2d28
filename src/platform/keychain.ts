/** Encrypted storage for secrets. Values never leave the device. */
export interface Keychain {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  removeSecret(key: string): Promise<void>;
}
