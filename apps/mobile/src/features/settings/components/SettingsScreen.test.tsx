import { buildBasket, buildProduct, MEMBER, TEST_PASSWORD } from "@dev/fake-api/builders";
import { ageSessions } from "@dev/fake-api/sessions";
import { pressButton } from "@dev/testing/pressButton";
import { renderApp } from "@dev/testing/renderApp";
import { screen } from "@testing-library/react-native";
import { ApiError } from "@/api/errors";

async function submitPasswords(app, current, next, repeated = next) {
  await app.user.paste(screen.getByLabelText("Current password"), current);
  await app.user.paste(screen.getByLabelText("New password"), next);
  await app.user.paste(screen.getByLabelText("New password again"), repeated);
  await pressButton(app, "Change password");
}

/** Returns an app whose basket has one change that the server has not received. */
async function renderWithUnsentChange(prepareFailure) {
  const product = buildProduct({ name: "Halo" });
  const baskets = [buildBasket({ productIds: [product.id] })];
  const app = await renderApp("/basket", { products: [product], baskets });
  await prepareFailure(app);
  await pressButton(app, "Remove Halo");
  await app.flushAsyncWork();
  return app;
}

describe("Change password", () => {
  it("lets the member sign in with the new password", async () => {
    const app = await renderApp("/settings/password");
    await submitPasswords(app, TEST_PASSWORD, "a-new-password");
    await expect(app.api.auth.signIn(MEMBER.email, "a-new-password")).resolves.toBeDefined();
  });

  it.each([
    [[TEST_PASSWORD, "short"], "Use at least 8 characters"],
    [[TEST_PASSWORD, "a-new-password", "another-one"], "The two new passwords differ"],
    [["wrong-password", "a-new-password"], /incorrect/i],
  ])("refuses %j", async (passwords, expectedMessage) => {
    const app = await renderApp("/settings/password");
    await submitPasswords(app, ...passwords);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it("asks for the password again when the session is old", async () => {
    const app = await renderApp("/settings/password");
    ageSessions(app.backend);
    await submitPasswords(app, TEST_PASSWORD, "a-new-password");
    await app.user.paste(screen.getByLabelText("Password"), TEST_PASSWORD);
    await pressButton(app, "Confirm");
    expect(screen.getByText("Password changed")).toBeOnTheScreen();
  });
});

it("saves the member's phone number", async () => {
  const app = await renderApp("/settings");
  await pressButton(app, /^Phone/);
  await app.user.paste(screen.getByLabelText("Phone"), "098765-43210");
  await pressButton(app, "Save");
  expect(screen.getByText("+91 98765 43210")).toBeOnTheScreen();
});

it("keeps the theme after a restart", async () => {
  const app = await renderApp("/settings");
  await app.user.press(screen.getByRole("tab", { name: "Dark" }));
  await app.restart("/settings");
  expect(screen.getByRole("tab", { name: "Dark" })).toBeSelected();
});

it("returns to Sign-in after signing out", async () => {
  const app = await renderApp("/settings");
  await pressButton(app, "Sign out");
  await pressButton(app, "Sign out");
  expect(app.getPathname()).toBe("/sign-in");
});

it("warns about unsent work before signing out", async () => {
  const app = await renderWithUnsentChange(({ setOnline }) => setOnline(false));
  await app.restart("/settings");
  await pressButton(app, "Sign out");
  expect(screen.getByText("1 change not sent yet")).toBeOnTheScreen();
});

describe("Sync status", () => {
  function rejectNextWrite({ api }) {
    jest
      .spyOn(api.sync, "putDocument")
      .mockRejectedValueOnce(new ApiError(403, "forbidden", "This is not yours."));
  }

  it("counts the changes that wait for a connection", async () => {
    const app = await renderWithUnsentChange(({ setOnline }) => setOnline(false));
    await app.restart("/settings/sync");
    expect(screen.getByText("1 change waiting to be sent")).toBeOnTheScreen();
  });

  it("gives the reason for a rejected write", async () => {
    const app = await renderWithUnsentChange(rejectNextWrite);
    await app.restart("/settings/sync");
    expect(screen.getByText(/This is not yours/)).toBeOnTheScreen();
  });

  it("sends a rejected write on Retry", async () => {
    const app = await renderWithUnsentChange(rejectNextWrite);
    await app.restart("/settings/sync");
    await pressButton(app, "Retry");
    await app.flushAsyncWork();
    expect(app.backend.getDocument("baskets", MEMBER.id).productIds).toEqual([]);
  });
});
