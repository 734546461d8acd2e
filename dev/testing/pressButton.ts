import type { renderApp } from "@dev/testing/renderApp";
import { screen } from "@testing-library/react-native";

/** Presses the button `name` once it appears, and waits for the work that it starts. */
export async function pressButton(
  app: Awaited<ReturnType<typeof renderApp>>,
  name: string | RegExp,
): Promise<void> {
  await app.user.press(await screen.findByRole("button", { name }));
  await app.flushAsyncWork();
}
