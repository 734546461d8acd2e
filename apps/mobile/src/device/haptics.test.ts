import { selectionAsync } from "expo-haptics";
import { haptics } from "./haptics";

jest.mock("expo-haptics", () => ({ selectionAsync: jest.fn() }));

it("handles the rejection of a phone without haptics", () => {
  const rejection = Promise.reject(new Error("unavailable"));
  const handleRejection = jest.spyOn(rejection, "catch");
  selectionAsync.mockReturnValue(rejection);
  haptics.playSelection();
  expect(handleRejection).toHaveBeenCalledTimes(1);
});
