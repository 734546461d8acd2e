import { ApiError } from "@/api/errors";
import type { Schemas, User } from "@/api/types";
import type { FakeBackend } from "./backend";
import { createFakeId, TEST_PASSWORD } from "./builders";
import { checkField } from "./errors";

const TOKEN_LIFETIME_MS = 15 * 60_000;

export interface FakeSession {
  userId: string;
  isRevoked: boolean;
  /** When the password was last entered, in epoch milliseconds. */
  authenticatedAt: number;
}

interface SessionState {
  sessionByRefreshToken: Map<string, FakeSession>;
  accessByToken: Map<string, { session: FakeSession; expiresAt: number }>;
  passwordByUserId: Map<string, string>;
}

function getSessionState(backend: FakeBackend): SessionState {
  return backend.getState("sessions", () => ({
    sessionByRefreshToken: new Map(),
    accessByToken: new Map(),
    passwordByUserId: new Map(),
  }));
}

export function getPassword(backend: FakeBackend, userId: string): string {
  return getSessionState(backend).passwordByUserId.get(userId) ?? TEST_PASSWORD;
}

export function checkPassword(password: string, field: string): void {
  checkField(password.length >= 8, field, "Use at least 8 characters.");
}

export function setPassword(backend: FakeBackend, userId: string, password: string): void {
  getSessionState(backend).passwordByUserId.set(userId, password);
}

export function checkActive(user: User): void {
  if (!user.active) throw new ApiError(403, "access_removed", "Access removed, contact your admin");
}

function verifySession(
  backend: FakeBackend,
  session: FakeSession | undefined,
): { session: FakeSession; user: User } {
  const user = backend.users.find(({ id }) => id === session?.userId);
  if (user) checkActive(user);
  if (!user || !session || session.isRevoked) {
    throw new ApiError(401, "unauthorized", "Sign in to continue.");
  }
  return { session, user };
}

export function authenticateToken(
  backend: FakeBackend,
  token: string | undefined,
): { session: FakeSession; user: User } {
  const access = getSessionState(backend).accessByToken.get(token ?? "");
  if (access && access.expiresAt <= Date.now()) {
    throw new ApiError(401, "token_expired", "The session has expired.");
  }
  return verifySession(backend, access?.session);
}

export function issueToken(backend: FakeBackend, refreshToken: string): Schemas["TokenReply"] {
  const { sessionByRefreshToken, accessByToken } = getSessionState(backend);
  const { session, user } = verifySession(backend, sessionByRefreshToken.get(refreshToken));
  const token = createFakeId();
  const expiresAt = Date.now() + TOKEN_LIFETIME_MS;
  accessByToken.set(token, { session, expiresAt });
  return { token, expiresAt: new Date(expiresAt).toISOString(), user };
}

export function startSession(backend: FakeBackend, userId: string): Schemas["SignInReply"] {
  const refreshToken = createFakeId();
  const session = { userId, isRevoked: false, authenticatedAt: Date.now() };
  getSessionState(backend).sessionByRefreshToken.set(refreshToken, session);
  return { ...issueToken(backend, refreshToken), refreshToken };
}

export function endSession(backend: FakeBackend, refreshToken: string): void {
  const session = getSessionState(backend).sessionByRefreshToken.get(refreshToken);
  if (session) session.isRevoked = true;
}

export function revokeSessions(backend: FakeBackend, userId: string, kept?: FakeSession): void {
  for (const session of getSessionState(backend).sessionByRefreshToken.values()) {
    if (session.userId === userId && session !== kept) session.isRevoked = true;
  }
  backend.emitEvent(userId, "sync");
}

/** Expires every access token, and makes every sign-in too old to change the password. */
export function ageSessions(backend: FakeBackend): void {
  for (const access of getSessionState(backend).accessByToken.values()) {
    access.expiresAt = 0;
    access.session.authenticatedAt = 0;
  }
}

/** Returns the user that `token` was issued to, even if it has expired. */
export function getTokenUserId(
  backend: FakeBackend,
  token: string | undefined,
): string | undefined {
  return getSessionState(backend).accessByToken.get(token ?? "")?.session.userId;
}
