import { replaceEqualDeep } from "@tanstack/query-core";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Api } from "@/api/api";
import type { PasswordChange, ProfileChange } from "@/api/auth";
import type { SessionEvent, SignOutReason } from "@/api/session";
import type { User } from "@/api/types";
import type { SecureStorage } from "@/device/types";
import { createMutex } from "@/features/sync/lib/mutex";
import { readSession, type StoredSession, writeSession } from "./sessionStorage";

export interface SessionState {
  status: "loading" | "signedOut" | "signedIn";
  user: User | null;
  /** Why the server ended the last session. Null after a voluntary sign-out. */
  signOutReason: SignOutReason | null;
}

export interface SessionActions {
  signIn(email: string, password: string): Promise<void>;
  signOut(): Promise<void>;
  /** Rejects with code `reauthentication_required` until `reauthenticate` has been called. */
  changePassword(change: PasswordChange): Promise<void>;
  reauthenticate(password: string): Promise<void>;
  updateProfile(change: ProfileChange): Promise<void>;
  /** Stores a newer copy of the signed-in user. Ignores any other user. */
  updateUser(user: User): void;
}

export interface Session {
  state: StoreApi<SessionState>;
  actions: SessionActions;
  /**
   * Restores the stored session without a request, so that the app opens offline, and follows
   * the Api's session events until the returned function is called.
   */
  start(): () => void;
}

export function createSession(
  api: Pick<Api, "auth" | "session">,
  secureStorage: SecureStorage,
): Session {
  const state = createStore<SessionState>(() => ({
    status: "loading",
    user: null,
    signOutReason: null,
  }));
  const runExclusive = createMutex();
  let current: StoredSession | null = null;

  function replaceSession(session: StoredSession | null): Promise<void> {
    return runExclusive(async () => {
      await writeSession(secureStorage, session);
      activateSession(session);
    });
  }

  function activateSession(session: StoredSession | null, reason?: SignOutReason): void {
    current = session;
    api.session.setTokens(session?.tokens ?? null);
    state.setState({
      status: session ? "signedIn" : "signedOut",
      user: session?.user ?? null,
      signOutReason: reason ?? null,
    });
  }

  // A failed write is harmless here: after a restart the server repeats the same information.
  function storeCurrentSession(): void {
    runExclusive(() => writeSession(secureStorage, current)).catch(() => undefined);
  }

  function updateUser(changedUser: User): void {
    if (current?.user.id !== changedUser.id) return;
    const user = replaceEqualDeep(current.user, changedUser);
    if (user === current.user) return;
    current = { ...current, user };
    state.setState({ user });
    storeCurrentSession();
  }

  function handleSessionEvent(event: SessionEvent): void {
    if (event.kind === "ended") activateSession(null, event.reason);
    else current &&= { ...current, tokens: event.tokens };
    storeCurrentSession();
  }

  return {
    state,
    start() {
      void runExclusive(async () => activateSession(await readSession(secureStorage)));
      return api.session.subscribe(handleSessionEvent);
    },
    actions: {
      async signIn(email, password) {
        const { token, refreshToken, user } = await api.auth.signIn(email, password);
        await replaceSession({ tokens: { token, refreshToken }, user });
      },
      async signOut() {
        const refreshToken = current?.tokens.refreshToken;
        await replaceSession(null);
        // Not awaited: signing out works offline, and the device no longer holds the token.
        if (refreshToken) api.auth.signOut(refreshToken).catch(() => undefined);
      },
      changePassword: (change) => api.auth.changePassword(change),
      reauthenticate: (password) => api.auth.reauthenticate(password),
      updateProfile: async (change) => updateUser(await api.auth.updateProfile(change)),
      updateUser,
    },
  };
}
