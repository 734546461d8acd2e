import { io } from "socket.io-client";
import type { TokenSession } from "./session";

export type ServerEventListener = (name: string, payload: unknown) => void;

const RECONNECT_DELAY_MS = 10_000;

/** Opens a socket that reconnects until the returned function closes it. */
export function openSocket(
  baseUrl: string,
  session: TokenSession,
  listener: ServerEventListener,
): () => void {
  const { origin, pathname } = new URL(baseUrl);
  const socket = io(origin, {
    path: `${pathname.replace(/\/$/, "")}/socket.io`,
    transports: ["websocket"],
    forceNew: true,
    auth: (sendCredentials) => sendCredentials({ token: session.getToken() }),
  });
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO does not reconnect after the server refuses or closes the socket. The sync request
  // either refreshes the access token, which reconnects at once, or ends the session.
  function handleRefusal(): void {
    if (socket.active) return;
    clearTimeout(reconnectTimer);
    reconnectTimer = setTimeout(() => socket.connect(), RECONNECT_DELAY_MS);
    listener("sync", undefined);
  }

  socket.onAny(listener);
  // Events that were published while the socket was closed are not replayed.
  socket.on("connect", () => listener("sync", undefined));
  socket.on("connect_error", handleRefusal);
  socket.on("disconnect", handleRefusal);
  const unsubscribe = session.subscribe((event) => {
    if (event.kind === "refreshed" && !socket.active) socket.connect();
  });

  return () => {
    unsubscribe();
    clearTimeout(reconnectTimer);
    socket.off();
    socket.disconnect();
  };
}
