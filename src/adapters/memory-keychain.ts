import type { Keychain } from "./keychain";

export function createMemoryKeychain(tokens = new Map<string, string>()): Keychain {
  return {
    getToken: async (keychainKey) => tokens.get(keychainKey) ?? null,
    setToken: async (keychainKey, token) => void tokens.set(keychainKey, token),
    deleteToken: async (keychainKey) => void tokens.delete(keychainKey),
    async deleteTokensExcept(keychainKeys) {
      for (const key of tokens.keys()) if (!keychainKeys.includes(key)) tokens.delete(key);
    },
  };
}
