import AsyncStorage from "@react-native-async-storage/async-storage";
import { storage } from "./storage";

jest.mock("@react-native-async-storage/async-storage", () => ({ multiSet: jest.fn() }));

beforeEach(() => AsyncStorage.multiSet.mockRejectedValue(new Error("database or disk is full")));

it("propagates a failed write", async () => {
  await expect(storage.setItems([["key", "value"]])).rejects.toThrow("disk is full");
});

it("writes nothing for an empty list", async () => {
  await expect(storage.setItems([])).resolves.toBeUndefined();
});
