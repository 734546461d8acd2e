import { ApiError } from "@/api/errors";
import type { User } from "@/api/types";
import type { FakeBackend } from "./backend";
import { authenticateToken, type FakeSession } from "./sessions";

/** What a fake slice knows about its caller. Each function throws the server's 401 or 403. */
export interface FakeContext {
  backend: FakeBackend;
  getSession(): FakeSession;
  getCurrentUser(): User;
  requireAdmin(): User;
}

export function createFakeContext(
  backend: FakeBackend,
  getToken: () => string | undefined,
): FakeContext {
  const getCurrentUser = (): User => authenticateToken(backend, getToken()).user;
  return {
    backend,
    getCurrentUser,
    getSession: () => authenticateToken(backend, getToken()).session,
    requireAdmin() {
      const user = getCurrentUser();
      if (user.role !== "admin") throw new ApiError(403, "forbidden", "Only admins can do this.");
      return user;
    },
  };
}
