import { once } from "node:events";
import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";

export type Fault =
  | "none"
  | "droppedRequest"
  | "delayedRequest"
  | "lostReply"
  | "errorBeforeCommit"
  | "errorAfterCommit"
  | "expiredToken";

export interface FaultProxy {
  url: string;
  /** Delivers the requests that were held back after their sender gave up on them. */
  deliverDelayedRequests(): Promise<void>;
  close(): void;
}

function sendError(response: ServerResponse, status: number, code: string): void {
  response.writeHead(status, { "Content-Type": "application/json" });
  response.end(JSON.stringify({ code, message: "Injected fault." }));
}

/** Forwards requests to `serverUrl`, each with the fault that `chooseFault` returns. */
export async function startFaultProxy(
  serverUrl: string,
  chooseFault: (request: IncomingMessage) => Promise<Fault>,
): Promise<FaultProxy> {
  const expiredAuthorizations = new Set<string>();
  const delayedRequests: (() => Promise<unknown>)[] = [];

  const server = createServer(async (request, response) => {
    const body = await text(request);
    const { authorization } = request.headers;
    async function forwardRequest(): Promise<{ status: number; replyBody: string }> {
      const reply = await fetch(serverUrl + request.url, {
        method: request.method,
        headers: { "Content-Type": "application/json", ...(authorization && { authorization }) },
        body: body || undefined,
      });
      return { status: reply.status, replyBody: await reply.text() };
    }

    const fault = await chooseFault(request);
    if (fault === "expiredToken" && authorization) expiredAuthorizations.add(authorization);
    if (authorization && expiredAuthorizations.has(authorization)) {
      return sendError(response, 401, "token_expired");
    }
    if (fault === "errorBeforeCommit") return sendError(response, 503, "unavailable");
    if (fault === "delayedRequest") delayedRequests.push(forwardRequest);
    if (fault === "droppedRequest" || fault === "delayedRequest") return response.destroy();

    const { status, replyBody } = await forwardRequest();
    if (fault === "lostReply") return response.destroy();
    if (fault === "errorAfterCommit") return sendError(response, 500, "internal_error");
    response.writeHead(status, { "Content-Type": "application/json" }).end(replyBody);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async deliverDelayedRequests() {
      for (const forwardRequest of delayedRequests.splice(0)) await forwardRequest();
    },
    close: () => server.close().closeAllConnections(),
  };
}
