import { useEffect, useRef } from "react";
import { useWorkspace } from "./useWorkspace";

/** Calls `handler` for each socket event named `name`. Events are lost while the app is offline. */
export function useServerEvent<Payload>(name: string, handler: (payload: Payload) => void): void {
  const workspace = useWorkspace();
  const handlerRef = useRef(handler);
  useEffect(() => {
    handlerRef.current = handler;
  });
  useEffect(
    () =>
      workspace.subscribeToServerEvents((eventName, payload) => {
        if (eventName === name) handlerRef.current(payload as Payload);
      }),
    [workspace, name],
  );
}
