import { createStore, delMany, getMany, keys, setMany } from "idb-keyval";
import type { KeyValueStorage, SecureStorage } from "@/device/types";

const store = createStore("candela-storage", "items");

export const storage: KeyValueStorage = {
  getAllKeys: () => keys<string>(store),
  async getItems(itemKeys) {
    const values = await getMany<string | undefined>([...itemKeys], store);
    return itemKeys.map((key, index) => [key, values[index] ?? null]);
  },
  setItems: (entries) =>
    setMany(
      entries.map(([key, value]) => [key, value]),
      store,
    ),
  removeItems: (itemKeys) => delMany([...itemKeys], store),
};

export const secureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};
