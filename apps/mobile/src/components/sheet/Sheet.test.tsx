import { DOWNLIGHT, renderEditor, renderQuotationApp } from "@dev/testing/quotationScreens";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { DeviceEventEmitter, Keyboard, ScrollView, TextInput } from "react-native";

afterEach(() => jest.restoreAllMocks());

it("hides a modal sheet under a pushed screen, and restores its text on return", async () => {
  const app = await renderEditor();
  await app.press("Add custom item");
  await app.fill("Item name", "Delivery");

  act(() => router.navigate("/settings"));
  await app.flushAsyncWork();
  expect(screen.queryByLabelText("Item name", { includeHiddenElements: true })).toBeNull();

  await app.press("Back");
  expect(screen.getByLabelText("Item name")).toHaveDisplayValue("Delivery");
});

it("dismisses the keyboard when a sheet route opens", async () => {
  const app = await renderQuotationApp("/catalog");
  const dismiss = jest.spyOn(Keyboard, "dismiss");

  await app.press(new RegExp(`^${DOWNLIGHT.name}`));

  expect(dismiss).toHaveBeenCalled();
});

it("asks before VoiceOver's escape gesture discards typed text", async () => {
  const app = await renderEditor();
  await app.press("Add custom item");
  await app.fill("Item name", "Delivery");

  fireEvent(screen.getByLabelText("Item name"), "accessibilityEscape");
  await app.flushAsyncWork();

  expect(screen.getByText("Discard what you typed?")).toBeOnTheScreen();
});

it.each([
  ["scrolls to an input below the viewport", 400, [[{ y: 188 }]]],
  ["does not scroll to a visible input", 100, []],
])("%s when the keyboard opens", async (_name, inputTop, expectedCalls) => {
  const app = await renderEditor();
  await app.press("Edit Halo Downlight");
  const input = { measureLayout: (_ancestor, onSuccess) => onSuccess(0, inputTop, 300, 48) };
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue(input);
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

  fireEvent(screen.getByLabelText("Note for the client"), "layout", {
    nativeEvent: { layout: { height: 300 } },
  });
  act(() => DeviceEventEmitter.emit("keyboardDidShow", { endCoordinates: { height: 336 } }));

  expect(scrollTo.mock.calls).toEqual(expectedCalls);
});
