import { randomUUID } from "node:crypto";
import { createStore } from "zustand/vanilla";
import type { Api } from "@/api/api";
import type { User } from "@/api/types";
import type { SecureStorage } from "@/device/types";
import { createSession, type Session } from "@/features/auth/lib/session";
import { openWorkspace, type Workspace } from "@/features/sync/lib/workspace";
import { FaultyStorage } from "./faultyStorage";

/** The app's session and sync code on an in-memory device, without React. */
export class HeadlessApp<DeviceApi extends Api = Api> {
  readonly storage = new FaultyStorage();
  readonly secureItems = new Map<string, string>();
  readonly conditions = createStore(() => ({ isConnected: true, isForeground: true }));
  /** Added to the real time to give this device's clock. */
  clockSkewMs = 0;
  session: Session;
  private currentWorkspace: Workspace | undefined;
  private stopSession: () => void;

  constructor(readonly api: DeviceApi) {
    this.session = createSession(api, this.createSecureStorage());
    this.stopSession = this.session.start();
  }

  get workspace(): Workspace {
    if (!this.currentWorkspace) throw new Error("No workspace is open: call signIn first");
    return this.currentWorkspace;
  }

  get user(): User {
    const { user } = this.session.state.getState();
    if (!user) throw new Error("No user is signed in");
    return user;
  }

  /** Signs in and opens the workspace. It syncs only when told to. */
  async signIn(email: string, password: string): Promise<void> {
    await this.session.actions.signIn(email, password);
    await this.reopenWorkspace();
  }

  /** Discards everything in memory and starts again from storage. */
  async restart(): Promise<void> {
    await this.stop();
    this.storage.stopFailing();
    this.api.session.setTokens(null);
    this.session = createSession(this.api, this.createSecureStorage());
    const restored = new Promise((resolve) => this.session.state.subscribe(resolve));
    this.stopSession = this.session.start();
    await restored;
    if (this.session.state.getState().user) await this.reopenWorkspace();
  }

  async stop(): Promise<void> {
    this.stopSession();
    await this.currentWorkspace?.close();
    this.currentWorkspace = undefined;
  }

  private async reopenWorkspace(): Promise<void> {
    const { conditions } = this;
    await this.currentWorkspace?.close();
    this.currentWorkspace = await openWorkspace({
      api: this.api,
      userId: this.user.id,
      onUser: this.session.actions.updateUser,
      getDeviceTime: () => Date.now() + this.clockSkewMs,
      device: {
        storage: this.storage,
        createUuid: randomUUID,
        network: {
          subscribe(listener) {
            listener(conditions.getState().isConnected);
            return conditions.subscribe(({ isConnected }, previous) => {
              if (isConnected !== previous.isConnected) listener(isConnected);
            });
          },
        },
        lifecycle: {
          subscribe: (listener) =>
            conditions.subscribe(({ isForeground }, previous) => {
              if (isForeground !== previous.isForeground) listener(isForeground);
            }),
        },
      },
    });
  }

  private createSecureStorage(): SecureStorage {
    return {
      getItem: async (key) => this.secureItems.get(key) ?? null,
      setItem: async (key, value) => void this.secureItems.set(key, value),
      removeItem: async (key) => void this.secureItems.delete(key),
    };
  }
}
