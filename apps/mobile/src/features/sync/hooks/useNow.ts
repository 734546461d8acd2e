import { useEffect, useState } from "react";
import { useWorkspace } from "./useWorkspace";

const TICK_INTERVAL_MS = 30_000;

/** Returns the corrected time, refreshed often enough for labels such as "5 min ago". */
export function useNow(): Date {
  const workspace = useWorkspace();
  const [now, setNow] = useState(workspace.getNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(workspace.getNow()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [workspace]);
  return now;
}
