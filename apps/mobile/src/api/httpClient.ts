import type { AxiosRequestConfig } from "axios";
import type { Files, LocalFile } from "@/device/types";
import { createTimeoutError } from "./errors";
import type { TokenSession } from "./session";
import { TIMEOUT_MS, type Transport } from "./transport";

interface RequestOptions {
  params?: Record<string, string | number | boolean | null | undefined>;
  signal?: AbortSignal;
  /** Defaults to `TIMEOUT_MS`. */
  timeoutMs?: number;
}

export interface UploadOptions {
  /** Receives the fraction of the body that has been sent, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
  /** The longest wait for progress or for the reply. Defaults to `TIMEOUT_MS`. */
  timeoutMs?: number;
}

type UploadFields = Record<string, LocalFile | readonly LocalFile[] | string | number | undefined>;

/** Sends requests as the signed-in user. Every method rejects with `ApiError`. */
export interface HttpClient {
  get<Reply>(path: string, options?: RequestOptions): Promise<Reply>;
  post<Reply>(path: string, body?: unknown, options?: RequestOptions): Promise<Reply>;
  /** Progress restarts the timeout, because a large quotation is slow to send on a weak signal. */
  put<Reply>(path: string, body?: unknown, options?: UploadOptions): Promise<Reply>;
  patch<Reply>(path: string, body?: unknown, options?: RequestOptions): Promise<Reply>;
  delete<Reply>(path: string, options?: RequestOptions): Promise<Reply>;
  /** Posts a multipart form. Progress restarts the timeout. */
  upload<Reply>(path: string, fields: UploadFields, options?: UploadOptions): Promise<Reply>;
}

export type UploadFiles = Pick<Files, "createUploadPart">;

async function createForm(fields: UploadFields, files: UploadFiles): Promise<FormData> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (typeof value === "object") {
      for (const file of [value].flat()) {
        form.append(name, (await files.createUploadPart(file)) as Blob, file.name);
      }
    } else if (value !== undefined) {
      form.append(name, String(value));
    }
  }
  return form;
}

async function sendUpload<Reply>(
  transport: Transport,
  request: AxiosRequestConfig,
  { onProgress, signal, timeoutMs = TIMEOUT_MS }: UploadOptions,
): Promise<Reply> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let timer = setTimeout(abortRequest, timeoutMs);
  if (signal?.aborted) abortRequest();
  signal?.addEventListener("abort", abortRequest);
  try {
    return await transport({
      ...request,
      timeout: 0,
      signal: controller.signal,
      onUploadProgress({ progress }) {
        clearTimeout(timer);
        timer = setTimeout(abortRequest, timeoutMs);
        if (progress !== undefined) onProgress?.(progress);
      },
    });
  } catch (error) {
    throw controller.signal.aborted && !signal?.aborted ? createTimeoutError() : error;
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener("abort", abortRequest);
  }
}

function addToken(request: AxiosRequestConfig, token: string): AxiosRequestConfig {
  return { ...request, headers: { Authorization: `Bearer ${token}` } };
}

export function createHttpClient(
  transport: Transport,
  session: TokenSession,
  files: UploadFiles,
): HttpClient {
  function sendRequest<Reply>({
    timeoutMs = TIMEOUT_MS,
    ...request
  }: AxiosRequestConfig & RequestOptions): Promise<Reply> {
    return session.authorize((token) =>
      transport(addToken({ ...request, timeout: timeoutMs }, token)),
    );
  }

  return {
    get: (url, options) => sendRequest({ method: "GET", url, ...options }),
    post: (url, data, options) => sendRequest({ method: "POST", url, data, ...options }),
    put: (url, data, options = {}) =>
      session.authorize((token) =>
        sendUpload(transport, addToken({ method: "PUT", url, data }, token), options),
      ),
    patch: (url, data, options) => sendRequest({ method: "PATCH", url, data, ...options }),
    delete: (url, options) => sendRequest({ method: "DELETE", url, ...options }),
    upload: (url, fields, options = {}) =>
      session.authorize(async (token) => {
        const data = await createForm(fields, files);
        return sendUpload(transport, addToken({ method: "POST", url, data }, token), options);
      }),
  };
}
