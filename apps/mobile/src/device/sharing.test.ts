import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { sharing } from "./sharing";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-clipboard", () => ({}));

it("resolves when the member dismisses the share sheet", async () => {
  jest.spyOn(Share, "share").mockResolvedValue({ action: "dismissedAction" });
  await expect(sharing.shareText("https://example.com/s/token")).resolves.toBeUndefined();
});

it("propagates a failure to share a file", async () => {
  shareAsync.mockRejectedValue(new Error("no activity"));
  await expect(sharing.shareFile({ uri: "file:///a.pdf" })).rejects.toThrow("no activity");
});
