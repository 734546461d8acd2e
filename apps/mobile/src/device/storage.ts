import AsyncStorage from "@react-native-async-storage/async-storage";
import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";
import type { KeyValueStorage, SecureStorage } from "@/device/types";

// AsyncStorage rejects an empty list of entries or keys.
export const storage: KeyValueStorage = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  getItems: async (keys) => (keys.length > 0 ? AsyncStorage.multiGet(keys) : []),
  async setItems(entries) {
    if (entries.length > 0) {
      await AsyncStorage.multiSet(entries);
    }
  },
  async removeItems(keys) {
    if (keys.length > 0) {
      await AsyncStorage.multiRemove(keys);
    }
  },
};

export const secureStorage: SecureStorage = {
  getItem: (key) => getItemAsync(key),
  setItem: (key, value) => setItemAsync(key, value),
  removeItem: (key) => deleteItemAsync(key),
};
