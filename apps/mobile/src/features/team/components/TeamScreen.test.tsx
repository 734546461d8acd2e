import { ADMIN, buildQuotation, MEMBER, OTHER_MEMBER } from "@dev/fake-api/builders";
import { pressButton } from "@dev/testing/pressButton";
import { renderApp } from "@dev/testing/renderApp";
import { screen } from "@testing-library/react-native";

const DISABLED_MEMBER = { ...OTHER_MEMBER, active: false };

function renderAsAdmin(url, options = {}) {
  return renderApp(url, { signedInAs: ADMIN, users: [ADMIN, MEMBER, DISABLED_MEMBER], ...options });
}

async function submitNewMember(app, email) {
  await pressButton(app, "Add member");
  await app.user.paste(screen.getByLabelText("Name"), "Trade Member");
  await app.user.paste(screen.getByLabelText("Email"), email);
  await app.user.paste(screen.getByLabelText("First password"), "first-password");
  await pressButton(app, "Add to team");
}

function getStoredUser(app, { id }) {
  return app.backend.users.find((user) => user.id === id);
}

it.each(["/admin/team", "/admin/company", "/admin/catalog", "/admin/dashboard"])(
  "denies a member access to %s",
  async (url) => {
    await renderApp(url);
    expect(screen.getByText("Access denied")).toBeOnTheScreen();
  },
);

it("lists a member after adding them", async () => {
  const app = await renderAsAdmin("/admin/team");
  await submitNewMember(app, "trade@example.com");
  expect(screen.getByRole("button", { name: /Trade Member, trade@/ })).toBeOnTheScreen();
});

it("shows a duplicate email as a field error", async () => {
  const app = await renderAsAdmin("/admin/team");
  await submitNewMember(app, MEMBER.email);
  expect(screen.getByText("This email is already in use.")).toBeOnTheScreen();
});

it("disables a member after a confirmation", async () => {
  const app = await renderAsAdmin(`/admin/team/${MEMBER.id}`);
  await pressButton(app, "Disable member");
  await pressButton(app, "Disable");
  expect(getStoredUser(app, MEMBER).active).toBe(false);
});

it("enables a disabled member", async () => {
  const app = await renderAsAdmin(`/admin/team/${DISABLED_MEMBER.id}`);
  await pressButton(app, "Enable member");
  expect(getStoredUser(app, DISABLED_MEMBER).active).toBe(true);
});

it("resets a member's password", async () => {
  const app = await renderAsAdmin(`/admin/team/${MEMBER.id}`);
  await pressButton(app, "Reset password");
  await app.user.paste(screen.getByLabelText("New password"), "reset-password");
  await pressButton(app, "Set password");
  await expect(app.api.auth.signIn(MEMBER.email, "reset-password")).resolves.toBeDefined();
});

it("transfers a disabled member's open quotations", async () => {
  const quotation = buildQuotation({ ownerId: DISABLED_MEMBER.id });
  const app = await renderAsAdmin(`/admin/team/${DISABLED_MEMBER.id}`, { quotations: [quotation] });
  await pressButton(app, /Transfer open quotations/);
  await app.user.press(screen.getByRole("radio", { name: /Showroom Member/ }));
  await pressButton(app, "Transfer 1 quotation");
  expect(app.backend.getDocument("quotations", quotation.id).ownerId).toBe(MEMBER.id);
});

it("needs a connection to list the team", async () => {
  const app = await renderAsAdmin("/more");
  await app.setOnline(false);
  await pressButton(app, /^Team/);
  expect(screen.getByText("Needs connection")).toBeOnTheScreen();
});
