import { createContext, useContext, useMemo, useRef } from "react";
import { useStore } from "zustand";
import type { User } from "@/api/types";
import type { Session, SessionActions, SessionState } from "../lib/session";

export const SessionContext = createContext<Session | null>(null);

export function useSession(): SessionState & SessionActions {
  const session = useContext(SessionContext);
  if (!session) throw new Error("useSession requires a SessionProvider");
  const state = useStore(session.state);
  return useMemo(() => ({ ...state, ...session.actions }), [state, session]);
}

/** For signed-in screens. After a sign-out it returns the last user until the screen unmounts. */
export function useCurrentUser(): User {
  const { user } = useSession();
  const lastUser = useRef(user);
  if (user) lastUser.current = user;
  if (!lastUser.current) throw new Error("useCurrentUser requires a signed-in user");
  return lastUser.current;
}
