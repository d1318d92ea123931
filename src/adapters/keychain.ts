/** Every method rejects if the keychain is unavailable. */
export interface Keychain {
  /** Resolves to null only if the item does not exist. */
  getToken(keychainKey: string): Promise<string | null>;
  setToken(keychainKey: string, token: string): Promise<void>;
  deleteToken(keychainKey: string): Promise<void>;
  /** Includes the tokens left by a previous installation. */
  deleteAllTokens(): Promise<void>;
}
