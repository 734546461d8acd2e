/** An error whose `message` is written for the user. */
export class UserFacingError extends Error {}

/** Error messages by field path, such as `items.0.qty`. */
export type FieldErrors = Record<string, string[]>;

export class ApiError extends UserFacingError {
  override name = "ApiError";

  /** `status` is the HTTP status, or 0 when no reply arrived. */
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details?: FieldErrors,
  ) {
    super(message);
  }
}

export function createNetworkError(): ApiError {
  return new ApiError(0, "network_error", "No connection. Check your network and try again.");
}

export function createTimeoutError(): ApiError {
  return new ApiError(0, "timeout", "The server is taking too long to answer. Try again.");
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** Returns true for a network error, a timeout or a 5xx reply. */
export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 0 || error.status >= 500);
}

/** Returns text to show to the user for any thrown value. */
export function getErrorMessage(error: unknown): string {
  return error instanceof UserFacingError ? error.message : "Something went wrong. Try again.";
}
