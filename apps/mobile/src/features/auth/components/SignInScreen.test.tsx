import { buildUser, MEMBER, TEST_PASSWORD } from "@dev/fake-api/builders";
import { renderApp } from "@dev/testing/renderApp";
import { screen } from "@testing-library/react-native";

async function submitCredentials(app, email, password) {
  await app.user.paste(await screen.findByLabelText("Email"), email);
  await app.user.paste(screen.getByLabelText("Password"), password);
  await app.user.press(screen.getByRole("button", { name: "Sign in" }));
  await app.flushAsyncWork();
}

it("opens Search after a correct password", async () => {
  const app = await renderApp("/", { signedInAs: null });
  await submitCredentials(app, ` ${MEMBER.email} `, TEST_PASSWORD);
  expect(await screen.findByRole("tab", { name: "Search", selected: true })).toBeOnTheScreen();
});

it("reports a wrong password", async () => {
  const app = await renderApp("/", { signedInAs: null });
  await submitCredentials(app, MEMBER.email, "wrong-password");
  expect(await screen.findByText(/Incorrect email or password/)).toBeOnTheScreen();
});

it("tells a disabled member to contact the admin", async () => {
  const disabledMember = buildUser({ active: false });
  const app = await renderApp("/", { signedInAs: null, users: [disabledMember] });
  await submitCredentials(app, disabledMember.email, TEST_PASSWORD);
  expect(await screen.findByText(/Access removed, contact your admin/)).toBeOnTheScreen();
});

it("shows a field error for a malformed email", async () => {
  const app = await renderApp("/", { signedInAs: null });
  await submitCredentials(app, "showroom", TEST_PASSWORD);
  expect(await screen.findByText("Enter your work email")).toBeOnTheScreen();
});

it("stays signed in after a restart without a connection", async () => {
  const app = await renderApp("/more");
  await app.setOnline(false);
  await app.restart("/more");
  expect(await screen.findByText(MEMBER.name)).toBeOnTheScreen();
});
