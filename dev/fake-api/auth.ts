import type { AuthApi } from "@/api/auth";
import { ApiError } from "@/api/errors";
import type { FakeContext } from "./context";
import { createFieldError } from "./errors";
import {
  checkActive,
  checkPassword,
  endSession,
  getPassword,
  revokeSessions,
  setPassword,
  startSession,
} from "./sessions";

const RECENT_SIGN_IN_MS = 15 * 60_000;

export function createFakeAuthApi({ backend, getCurrentUser, getSession }: FakeContext): AuthApi {
  function verifyPassword(password: string, field: string): void {
    if (password !== getPassword(backend, getCurrentUser().id)) {
      throw createFieldError(422, "incorrect_password", field, "Incorrect password.");
    }
  }

  return {
    async signIn(email, password) {
      const user = backend.users.find(
        (candidate) => candidate.email === email.trim().toLowerCase(),
      );
      if (!user || password !== getPassword(backend, user.id)) {
        throw new ApiError(401, "invalid_credentials", "Incorrect email or password");
      }
      checkActive(user);
      return startSession(backend, user.id);
    },
    async signOut(refreshToken) {
      endSession(backend, refreshToken);
    },
    async changePassword({ currentPassword, newPassword }) {
      const session = getSession();
      checkPassword(newPassword, "newPassword");
      if (Date.now() - session.authenticatedAt > RECENT_SIGN_IN_MS) {
        throw new ApiError(401, "reauthentication_required", "Enter your password again.");
      }
      verifyPassword(currentPassword, "currentPassword");
      setPassword(backend, session.userId, newPassword);
      revokeSessions(backend, session.userId, session);
    },
    async reauthenticate(password) {
      verifyPassword(password, "password");
      getSession().authenticatedAt = Date.now();
    },
    async updateProfile({ name, phone }) {
      const user = getCurrentUser();
      user.name = name ?? user.name;
      if (phone !== undefined) user.phone = phone || null;
      return user;
    },
  };
}
