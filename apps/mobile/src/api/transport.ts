import axios, { type AxiosRequestConfig, isAxiosError } from "axios";
import { ApiError, createNetworkError, createTimeoutError } from "./errors";

export const TIMEOUT_MS = 15_000;

/** Sends one request and returns the reply's body. Rejects with `ApiError`. */
export type Transport = <Reply>(request: AxiosRequestConfig) => Promise<Reply>;

function createUnavailableError(status: number): ApiError {
  return new ApiError(status, "unavailable", "The server isn't available. Try again shortly.");
}

function convertError(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  if (!error.response) {
    return error.code === "ETIMEDOUT" ? createTimeoutError() : createNetworkError();
  }
  const { status, data } = error.response;
  if (typeof data?.code === "string" && typeof data.message === "string") {
    return new ApiError(status, data.code, data.message, data.details ?? undefined);
  }
  if (status === 413) return new ApiError(status, "too_large", "That is too large to send.");
  // A reply without the API's error body comes from a proxy or a captive portal. It is reported
  // as a gateway failure, so that it neither ends the session nor rejects a queued write.
  return createUnavailableError(status >= 500 ? status : 502);
}

export function createTransport(baseUrl: string): Transport {
  const client = axios.create({
    baseURL: baseUrl,
    timeout: TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  return async (request) => {
    const reply = await client.request(request).catch((error) => {
      throw convertError(error);
    });
    // A captive portal answers any request with 200 and its own page.
    if (String(reply.headers["content-type"]).startsWith("text/html") && reply.data !== "") {
      throw createUnavailableError(502);
    }
    return reply.data;
  };
}
