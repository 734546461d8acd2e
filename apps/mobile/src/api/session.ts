import { ApiError } from "./errors";
import type { Schemas } from "./types";

export type Tokens = Pick<Schemas["SignInReply"], "token" | "refreshToken">;

export type SignOutReason = "expired" | "disabled";

export type SessionEvent =
  { kind: "refreshed"; tokens: Tokens } | { kind: "ended"; reason: SignOutReason };

export interface ApiSession {
  /** Sets the tokens that requests carry; null signs out. */
  setTokens(tokens: Tokens | null): void;
  subscribe(listener: (event: SessionEvent) => void): () => void;
}

export interface TokenSession extends ApiSession {
  getToken(): string | undefined;
  /**
   * Calls `send` with the access token, and again with a refreshed token if it has expired.
   * Ends the session when the server refuses it.
   */
  authorize<Reply>(send: (token: string) => Promise<Reply>): Promise<Reply>;
}

interface SignIn {
  tokens: Tokens;
  refreshInProgress?: Promise<void>;
}

// A refreshed token can expire before it is used, if the app is suspended in between.
const RECOVERABLE_CODES = ["token_expired", "reauthentication_required"];

function getSignOutReason(error: unknown): SignOutReason | null {
  if (!(error instanceof ApiError)) return null;
  if (error.code === "access_removed") return "disabled";
  return error.status === 401 && !RECOVERABLE_CODES.includes(error.code) ? "expired" : null;
}

export function createTokenSession(
  requestToken: (refreshToken: string) => Promise<{ token: string }>,
): TokenSession {
  const listeners = new Set<(event: SessionEvent) => void>();
  let currentSignIn: SignIn | null = null;

  function emitEvent(event: SessionEvent): void {
    for (const listener of [...listeners]) listener(event);
  }

  async function refreshTokens(signIn: SignIn): Promise<void> {
    try {
      const { token } = await requestToken(signIn.tokens.refreshToken);
      signIn.tokens = { ...signIn.tokens, token };
      if (signIn === currentSignIn) emitEvent({ kind: "refreshed", tokens: signIn.tokens });
    } finally {
      signIn.refreshInProgress = undefined;
    }
  }

  async function sendWithRefresh<Reply>(
    signIn: SignIn,
    send: (token: string) => Promise<Reply>,
  ): Promise<Reply> {
    const { token } = signIn.tokens;
    try {
      return await send(token);
    } catch (error) {
      if (!(error instanceof ApiError && error.code === "token_expired")) throw error;
    }
    if (signIn.tokens.token === token) {
      signIn.refreshInProgress ??= refreshTokens(signIn);
      await signIn.refreshInProgress;
    }
    return send(signIn.tokens.token);
  }

  return {
    setTokens(tokens) {
      currentSignIn = tokens && { tokens };
    },
    getToken: () => currentSignIn?.tokens.token,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async authorize(send) {
      // A request stays with the sign-in that started it, so it cannot act as the next user.
      const signIn = currentSignIn;
      if (!signIn) throw new ApiError(401, "unauthorized", "Sign in to continue.");
      try {
        return await sendWithRefresh(signIn, send);
      } catch (error) {
        const reason = getSignOutReason(error);
        if (reason && signIn === currentSignIn) {
          currentSignIn = null;
          emitEvent({ kind: "ended", reason });
        }
        throw error;
      }
    },
  };
}
