import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

import { createPhoneKeychain } from "./phone-keychain";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlockThisDeviceOnly",
  deleteItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

const items = new Map();

beforeEach(() => {
  jest.resetAllMocks();
  items.clear();
  jest.mocked(getItemAsync).mockImplementation(async (key) => items.get(key) ?? null);
  jest.mocked(setItemAsync).mockImplementation(async (key, value) => void items.set(key, value));
  jest.mocked(deleteItemAsync).mockImplementation(async (key) => void items.delete(key));
});

test("returns each key's own token", async () => {
  const keychain = createPhoneKeychain();
  await keychain.setToken("token.a", "secret-a");
  await keychain.setToken("token.b", "secret-b");

  expect(await keychain.getToken("token.a")).toBe("secret-a");
  expect(await keychain.getToken("token.missing")).toBeNull();
});

test("stores a token so that it is readable while locked and stays on this device", async () => {
  await createPhoneKeychain().setToken("token.a", "secret");

  expect(setItemAsync).toHaveBeenCalledWith("token.a", "secret", {
    keychainAccessible: "afterFirstUnlockThisDeviceOnly",
  });
});

test("rejects a read while the keychain is unavailable", async () => {
  jest.mocked(getItemAsync).mockRejectedValue(new Error("User interaction is not allowed"));

  await expect(createPhoneKeychain().getToken("token.a")).rejects.toThrow("not allowed");
});

test("leaves no item after the last token is deleted", async () => {
  const keychain = createPhoneKeychain();
  await keychain.setToken("token.a", "secret");

  await keychain.deleteToken("token.a");

  expect(items.size).toBe(0);
});

test("rejects a deletion that resolves without removing the item", async () => {
  const keychain = createPhoneKeychain();
  await keychain.setToken("token.a", "secret");
  jest.mocked(deleteItemAsync).mockResolvedValue();

  await expect(keychain.deleteToken("token.a")).rejects.toThrow("token.a still exists");
});

test("deletes the tokens of a previous installation, including concurrent writes", async () => {
  const previous = createPhoneKeychain();
  await Promise.all(["a", "b", "c"].map((name) => previous.setToken(`token.${name}`, name)));

  await createPhoneKeychain().deleteAllTokens();

  expect([...items.keys()]).toEqual([]);
});

test("writes nothing when there is no token to delete", async () => {
  await createPhoneKeychain().deleteAllTokens();

  expect(setItemAsync).not.toHaveBeenCalled();
  expect(deleteItemAsync).not.toHaveBeenCalled();
});

test("accepts a write after one has failed", async () => {
  const keychain = createPhoneKeychain();
  jest.mocked(setItemAsync).mockRejectedValueOnce(new Error("Keystore failure"));
  await expect(keychain.setToken("token.a", "first")).rejects.toThrow("Keystore failure");

  await keychain.setToken("token.a", "second");

  expect(await keychain.getToken("token.a")).toBe("second");
});
