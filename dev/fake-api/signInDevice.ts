import type { User } from "@/api/types";
import type { Device } from "@/device/types";
import { writeSession } from "@/features/auth/lib/sessionStorage";
import { openWorkspace } from "@/features/sync/lib/workspace";
import { MEMBER } from "./builders";
import type { FakeApi } from "./createFakeApi";
import { startSession } from "./sessions";

/** Leaves `device` as it is after `user` has signed in and completed the first sync. */
export async function signInDevice(
  api: FakeApi,
  device: Device,
  user: User = MEMBER,
): Promise<void> {
  const { token, refreshToken } = startSession(api.backend, user.id);
  const tokens = { token, refreshToken };
  await writeSession(device.secureStorage, { tokens, user });
  api.session.setTokens(tokens);
  const workspace = await openWorkspace({ api, device, userId: user.id });
  await workspace.syncNow();
  await workspace.close();
}
