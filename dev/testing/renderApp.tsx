import path from "node:path";
import { createFakeBackend } from "@dev/fake-api/backend";
import { MEMBER } from "@dev/fake-api/builders";
import { createFakeApi, type FakeApi } from "@dev/fake-api/createFakeApi";
import { signInDevice } from "@dev/fake-api/signInDevice";
import { createFakeDevice, type FakeDevice } from "@dev/testing/createFakeDevice";
import { act, userEvent } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import type { User } from "@/api/types";
import { useThemeStore } from "@/features/settings/stores/themeStore";
import { ServicesContext } from "@/services";

const ROUTES_DIRECTORY = path.join(__dirname, "../../apps/mobile/src/app");

type BackendData = NonNullable<Parameters<typeof createFakeBackend>[0]>;

interface RenderAppOptions extends BackendData {
  /** Null starts signed out. */
  signedInAs?: User | null;
  api?: FakeApi;
  device?: FakeDevice;
}

async function flushAsyncWork(): Promise<void> {
  // Each round lets one layer of providers load and mount the next.
  for (let round = 0; round < 5; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(50));
  }
}

/** Renders the real routes at `url` with the fake Api and device, and waits for the first sync. */
export async function renderApp(url: string, options: RenderAppOptions = {}) {
  const {
    signedInAs = MEMBER,
    device = createFakeDevice(),
    api: providedApi,
    ...backendData
  } = options;
  const api = providedApi ?? createFakeApi(createFakeBackend(backendData));
  if (signedInAs) {
    await signInDevice(api, device, signedInAs);
  }
  const services = { api, device };

  async function mountApp(initialUrl: string) {
    useThemeStore.setState({ preference: null });
    const result = renderRouter(ROUTES_DIRECTORY, {
      initialUrl,
      wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
    });
    await flushAsyncWork();
    return result;
  }

  let mounted = await mountApp(url);
  return {
    api,
    device,
    backend: api.backend,
    user: userEvent.setup({ advanceTimers: jest.advanceTimersByTime }),
    getPathname: (): string => mounted.getPathname(),
    flushAsyncWork,
    async setOnline(isOnline: boolean): Promise<void> {
      await act(async () => {
        api.setOnline(isOnline);
        device.setConnected(isOnline);
      });
      await flushAsyncWork();
    },
    /** Kills the app and starts it again at `nextUrl`, with the same storage. */
    async restart(nextUrl: string): Promise<void> {
      mounted.unmount();
      mounted = await mountApp(nextUrl);
    },
  };
}
