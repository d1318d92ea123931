import type { Keychain } from "./keychain";

export function createMemoryKeychain(tokens = new Map<string, string>()): Keychain {
  return {
    getToken: async (keychainKey) => tokens.get(keychainKey) ?? null,
    setToken: async (keychainKey, token) => void tokens.set(keychainKey, token),
    deleteToken: async (keychainKey) => void tokens.delete(keychainKey),
    deleteAllTokens: async () => tokens.clear(),
  };
}
