import type { Tokens } from "@/api/session";
import type { User } from "@/api/types";
import type { SecureStorage } from "@/device/types";
import { decodeRecord, encodeRecord } from "@/features/sync/lib/recordFormat";
import { StorageError } from "@/features/sync/lib/recordTable";

const SESSION_KEY = "session";

export interface StoredSession {
  tokens: Tokens;
  user: User;
}

/** Returns null if there is no session, or if it is unreadable, as after a device restore. */
export async function readSession(storage: SecureStorage): Promise<StoredSession | null> {
  try {
    const text = await storage.getItem(SESSION_KEY);
    if (text === null) return null;
    const session = decodeRecord(text, SESSION_KEY) as StoredSession;
    return session.tokens.refreshToken && session.user.id ? session : null;
  } catch {
    return null;
  }
}

export async function writeSession(
  storage: SecureStorage,
  session: StoredSession | null,
): Promise<void> {
  try {
    if (session) await storage.setItem(SESSION_KEY, encodeRecord(session));
    else await storage.removeItem(SESSION_KEY);
  } catch (error) {
    throw new StorageError(error);
  }
}
