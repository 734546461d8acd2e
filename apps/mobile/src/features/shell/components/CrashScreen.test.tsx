import { renderApp } from "@dev/testing/renderApp";
import { screen } from "@testing-library/react-native";
import * as syncSummary from "@/features/settings/lib/describeSync";

afterEach(() => jest.restoreAllMocks());

it("leads from a screen that throws back to Search", async () => {
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  jest.spyOn(syncSummary, "describeSync").mockImplementation(() => {
    throw new Error("render failed");
  });
  const app = await renderApp("/settings");
  await app.user.press(screen.getByRole("button", { name: "Back to Search" }));
  await app.flushAsyncWork();
  expect(screen.getByRole("tab", { name: "Search", selected: true })).toBeOnTheScreen();
});
