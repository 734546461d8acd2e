import type { Api, ApiSlices } from "@/api/api";
import { createNetworkError } from "@/api/errors";
import { createTokenSession } from "@/api/session";
import { copyAsJson, createFakeBackend, type FakeBackend } from "./backend";
import { createFakeContext } from "./context";
import { authenticateToken, getTokenUserId, issueToken } from "./sessions";
import { createFakeSlices } from "./slices";

/** A method of the Api, such as `"search.searchText"`. */
type MethodPath = {
  [Slice in keyof ApiSlices]: `${Slice}.${keyof ApiSlices[Slice] & string}`;
}[keyof ApiSlices];

type Method = (...parameters: unknown[]) => Promise<unknown>;

/** One device's connection to a `FakeBackend`. */
export interface FakeApi extends Api {
  backend: FakeBackend;
  /** While false, every request fails with a network error and no event arrives. */
  setOnline(isOnline: boolean): void;
  /** Makes the next call of `path` reject with `error`, without reaching the backend. */
  failNext(path: MethodPath, error: unknown): void;
}

const PUBLIC_PATHS: readonly string[] = ["auth.signIn", "auth.signOut"] satisfies MethodPath[];

export function createFakeApi(backend: FakeBackend = createFakeBackend()): FakeApi {
  const errorsByPath = new Map<string, unknown[]>();
  const connectListeners = new Set<() => void>();
  let isOnline = true;

  const session = createTokenSession(async (refreshToken) => issueToken(backend, refreshToken));
  const slices = createFakeSlices(createFakeContext(backend, session.getToken));

  function wrapMethod(path: string, method: Method): Method {
    return async (...parameters) => {
      async function sendRequest(token?: string): Promise<unknown> {
        if (!isOnline) throw createNetworkError();
        const errors = errorsByPath.get(path);
        if (errors?.length) throw errors.shift();
        if (token !== undefined) authenticateToken(backend, token);
        return copyAsJson(await method(...parameters));
      }
      return PUBLIC_PATHS.includes(path) ? sendRequest() : session.authorize(sendRequest);
    };
  }

  for (const [sliceName, slice] of Object.entries(slices)) {
    for (const [methodName, method] of Object.entries<Method>(slice)) {
      slice[methodName] = wrapMethod(`${sliceName}.${methodName}`, method.bind({ ...slice }));
    }
  }

  return {
    ...slices,
    backend,
    session,
    resolveUrl: (url) => (url.startsWith("/") ? `https://candela.test${url}` : url),
    openSocket(listener) {
      const socketUserId = getTokenUserId(backend, session.getToken());
      const handleConnect = (): void => listener("sync", undefined);
      connectListeners.add(handleConnect);
      const unsubscribe = backend.subscribe((userId, name, payload) => {
        if (isOnline && (userId ?? socketUserId) === socketUserId) listener(name, payload);
      });
      return () => {
        connectListeners.delete(handleConnect);
        unsubscribe();
      };
    },
    setOnline(isNowOnline) {
      isOnline = isNowOnline;
      if (isOnline) for (const handleConnect of connectListeners) handleConnect();
    },
    failNext(path, error) {
      errorsByPath.set(path, [...(errorsByPath.get(path) ?? []), error]);
    },
  };
}
