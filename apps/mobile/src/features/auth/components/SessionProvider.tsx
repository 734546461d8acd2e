import { type ReactNode, useEffect, useState } from "react";
import { useApi, useDevice } from "@/services";
import { SessionContext } from "../hooks/useSession";
import { createSession } from "../lib/session";

export function SessionProvider({ children }: { children: ReactNode }): ReactNode {
  const api = useApi();
  const { secureStorage } = useDevice();
  const [session] = useState(() => createSession(api, secureStorage));

  useEffect(() => session.start(), [session]);

  return <SessionContext value={session}>{children}</SessionContext>;
}
