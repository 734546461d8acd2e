import { createNetworkError } from "./errors";
import { createHttpClient } from "./httpClient";
import { createTokenSession } from "./session";

const PHOTO = { uri: "file:///photo.jpg", name: "photo.jpg", mimeType: "image/jpeg" };

/** Starts a request that ends only when it is aborted. */
async function startRequest(send) {
  const transport = jest.fn(
    ({ signal }) =>
      new Promise((_resolve, reject) => {
        signal.addEventListener("abort", () => reject(createNetworkError()));
      }),
  );
  const session = createTokenSession(jest.fn());
  session.setTokens({ token: "token", refreshToken: "refresh" });
  const http = createHttpClient(transport, session, { createUploadPart: async () => new Blob([]) });
  const onError = jest.fn();
  send(http).catch(onError);
  await jest.advanceTimersByTimeAsync(0);
  return { request: transport.mock.calls[0][0], onError };
}

function startUpload(options = {}) {
  return startRequest((http) => http.upload("/media", { file: PHOTO }, options));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("lets an upload run past 15 seconds while it makes progress", async () => {
  const onProgress = jest.fn();
  const { request, onError } = await startUpload({ onProgress });

  for (const progress of [0.25, 0.5, 0.75]) {
    await jest.advanceTimersByTimeAsync(14_000);
    request.onUploadProgress({ progress });
  }

  expect(onError).not.toHaveBeenCalled();
  expect(onProgress.mock.calls).toEqual([[0.25], [0.5], [0.75]]);
});

it("times a PUT out only after 15 seconds without progress", async () => {
  const { request, onError } = await startRequest((http) => http.put("/docs/quotations/1", {}));
  await jest.advanceTimersByTimeAsync(14_000);
  request.onUploadProgress?.({ progress: 0.5 });

  await jest.advanceTimersByTimeAsync(14_000);
  expect(request.timeout).toBe(0);
  expect(onError).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1_000);
  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: "timeout" }));
});

it("times an upload out after 15 seconds without progress", async () => {
  const { onError } = await startUpload();

  await jest.advanceTimersByTimeAsync(15_000);

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ status: 0, code: "timeout" }));
});

it("waits for an upload as long as timeoutMs allows", async () => {
  const { onError } = await startUpload({ timeoutMs: 120_000 });

  await jest.advanceTimersByTimeAsync(119_000);

  expect(onError).not.toHaveBeenCalled();
});

it("stops an upload when the caller aborts it", async () => {
  const controller = new AbortController();
  const { request } = await startUpload({ signal: controller.signal });

  controller.abort();

  expect(request.signal.aborted).toBe(true);
});
