import { createPhoneStorage } from "./phone-storage";

const mockFiles = new Map<string, Map<string, unknown>>();
const mockOpenIds = new Set<string>();

jest.mock("react-native-mmkv", () => ({
  existsMMKV: (id: string) => mockFiles.has(id),
  deleteMMKV(id: string) {
    if (mockOpenIds.has(id)) throw new Error(`Instance ${id} was freed while it has listeners`);
    return mockFiles.delete(id);
  },
  createMMKV({ id }: { id: string }) {
    const values = mockFiles.get(id) ?? new Map();
    mockFiles.set(id, values);
    mockOpenIds.add(id);
    return {
      getString: (key: string) => values.get(key),
      set: (key: string, value: unknown) => values.set(key, value),
      remove: (key: string) => values.delete(key),
      getAllKeys: () => [...values.keys()],
      clearAll: () => values.clear(),
    };
  },
}));

function launchProcess() {
  mockOpenIds.clear();
  return createPhoneStorage();
}

beforeEach(() => mockFiles.clear());

test("creates no file until a store is opened", () => {
  launchProcess();

  expect(mockFiles.size).toBe(0);
});

test("keeps each store's values separate across launches", () => {
  const storage = launchProcess();
  storage.openStore("a").set("key", "value-a");
  storage.openStore("b").set("key", "value-b");

  expect(launchProcess().openStore("a").getString("key")).toBe("value-a");
});

test("empties an open store without freeing its instance", () => {
  const storage = launchProcess();
  storage.openStore("a").set("key", "value");

  storage.deleteStore("a");

  expect(mockFiles.get("a")?.size).toBe(0);
});

test("deletes the files of an emptied store at the next launch", () => {
  const storage = launchProcess();
  storage.openStore("a").set("key", "value");
  storage.deleteStore("a");

  launchProcess();

  expect(mockFiles.has("a")).toBe(false);
});

test("deletes the files of an unopened store at once", () => {
  launchProcess().openStore("a").set("key", "value");

  launchProcess().deleteStore("a");

  expect(mockFiles.has("a")).toBe(false);
});

test("keeps a store that was opened again after its deletion", () => {
  const storage = launchProcess();
  storage.openStore("a").set("key", "old");
  storage.deleteStore("a");

  storage.openStore("a").set("key", "new");

  expect(launchProcess().openStore("a").getString("key")).toBe("new");
});
