export interface ApiFailure {
  /** The HTTP status, or null when no response arrived: a timeout or no network. */
  status: number | null;
  code?: string;
  /** The server's message in the user's language. */
  detail?: string;
  retryAfterSeconds?: number;
  serverTime?: string;
}

/** A failed request. Unlike an axios error, it holds no token and no request body. */
export class ApiError extends Error {
  override name = "ApiError";
  readonly status: number | null;
  readonly code?: string;
  readonly detail?: string;
  readonly retryAfterSeconds?: number;
  readonly serverTime?: string;

  constructor(failure: ApiFailure) {
    super(`Request failed: status=${failure.status}, code=${failure.code}`);
    this.status = failure.status;
    this.code = failure.code;
    this.detail = failure.detail;
    this.retryAfterSeconds = failure.retryAfterSeconds;
    this.serverTime = failure.serverTime;
  }
}

/** True for a 4xx: the server received the request and did not apply it. */
export function isRefusal(error: unknown): error is ApiError & { status: number } {
  return error instanceof ApiError && error.status !== null && error.status < 500;
}

export function isUnreachable(error: unknown): boolean {
  return error instanceof ApiError && error.status === null;
}

export function hasErrorCode<Code extends string>(
  error: unknown,
  code: Code,
): error is ApiError & { code: Code } {
  return error instanceof ApiError && error.code === code;
}
