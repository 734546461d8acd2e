import { MEMBER, OTHER_MEMBER, TEST_PASSWORD } from "@dev/fake-api/builders";
import { ageSessions, revokeSessions } from "@dev/fake-api/sessions";
import {
  createBackendWithQuotation,
  getQuantity,
  setQuantity,
  startSyncedApp,
} from "@dev/headless/fakeApps";

async function startWithUnsentEdit() {
  const { backend, id } = createBackendWithQuotation();
  const app = await startSyncedApp(backend);
  await setQuantity(app, id, 5);
  return { app, backend, id, storedUser: backend.users.find((user) => user.id === MEMBER.id) };
}

describe("the session", () => {
  it("opens offline with an expired access token", async () => {
    const { app, backend, id } = await startWithUnsentEdit();
    ageSessions(backend);
    app.api.setOnline(false);

    await app.restart();
    await app.workspace.syncNow();

    expect(app.session.state.getState().status).toBe("signedIn");
    expect(getQuantity(app, id)).toBe(5);
  });

  it("refreshes an expired access token and stores the new one", async () => {
    const { app, backend } = await startWithUnsentEdit();
    const storedBefore = app.secureItems.get("session");
    ageSessions(backend);

    await app.workspace.syncNow();

    expect(app.workspace.getSyncStatus().pendingCount).toBe(0);
    expect(app.secureItems.get("session")).not.toBe(storedBefore);
  });

  it("starts signed out when the stored session is unreadable", async () => {
    const app = await startSyncedApp();
    app.secureItems.set("session", "{");

    await app.restart();

    expect(app.session.state.getState().status).toBe("signedOut");
  });

  it("signs out offline", async () => {
    const app = await startSyncedApp();
    app.api.setOnline(false);

    await app.session.actions.signOut();
    await app.restart();

    expect(app.session.state.getState().status).toBe("signedOut");
  });

  it("takes a changed role from the next sync", async () => {
    const { app, storedUser } = await startWithUnsentEdit();
    storedUser.role = "admin";

    await app.workspace.syncNow();

    expect(app.user.role).toBe("admin");
  });

  it("stays signed in when a password change needs a recent sign-in", async () => {
    const { api, session } = await startSyncedApp();
    const change = { currentPassword: TEST_PASSWORD, newPassword: "another-password" };
    ageSessions(api.backend);

    await expect(session.actions.changePassword(change)).rejects.toMatchObject({
      code: "reauthentication_required",
    });
    await session.actions.reauthenticate(TEST_PASSWORD);

    await expect(session.actions.changePassword(change)).resolves.toBeUndefined();
  });
});

describe("a revoked session", () => {
  it("signs out and sends the queue after the same user signs in again", async () => {
    const { app, backend, id } = await startWithUnsentEdit();
    revokeSessions(backend, MEMBER.id);

    await app.workspace.syncNow();
    expect(app.session.state.getState()).toMatchObject({
      status: "signedOut",
      signOutReason: "expired",
    });

    await app.signIn(MEMBER.email, TEST_PASSWORD);
    await app.workspace.syncNow();
    expect(backend.getDocument("quotations", id).items[0].qty).toBe(5);
  });

  it("neither shows nor sends its data for the next user", async () => {
    const { app, backend, id } = await startWithUnsentEdit();
    await app.workspace.setLocalValue("recentSearches", ["pendant"]);
    revokeSessions(backend, MEMBER.id);
    await app.workspace.syncNow();

    await app.signIn(OTHER_MEMBER.email, TEST_PASSWORD);
    await app.workspace.syncNow();

    expect(app.workspace.getDocuments("quotations")).toEqual([]);
    expect(app.workspace.getLocalValue("recentSearches")).toBeUndefined();
    expect(backend.getDocument("quotations", id).items[0].qty).toBe(1);
  });
});

describe("a disabled account", () => {
  it("signs out and keeps only unsent work on the device", async () => {
    const { app, storedUser } = await startWithUnsentEdit();
    await app.workspace.setLocalValue("workingCopy/1", { terms: "Unsent" });
    await app.workspace.setLocalValue("lastStats", { wonValue: 1 });
    storedUser.active = false;

    await app.workspace.syncNow();
    await app.workspace.close();

    expect(app.session.state.getState().signOutReason).toBe("disabled");
    expect([...app.storage.items.keys()]).toEqual([
      `workspace/${MEMBER.id}/writes/1`,
      `workspace/${MEMBER.id}/localValues/workingCopy/1`,
    ]);
  });

  it("sends the queue after it is enabled again", async () => {
    const { app, backend, id, storedUser } = await startWithUnsentEdit();
    storedUser.active = false;
    await app.workspace.syncNow();
    storedUser.active = true;

    await app.signIn(MEMBER.email, TEST_PASSWORD);
    await app.workspace.syncNow();

    expect(backend.getDocument("quotations", id).items[0].qty).toBe(5);
    expect(app.workspace.getDocuments("customers")).toHaveLength(1);
  });
});
