/** Every method rejects if the keychain is unavailable. */
export interface Keychain {
  /** Resolves to null only if the item does not exist. */
  getToken(keychainKey: string): Promise<string | null>;
  setToken(keychainKey: string, token: string): Promise<void>;
  deleteToken(keychainKey: string): Promise<void>;
  /** Deletes every token whose key is not listed, such as those left by a previous installation. */
  deleteTokensExcept(keychainKeys: string[]): Promise<void>;
}
