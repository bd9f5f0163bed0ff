import type { Error as ErrorBody } from "@/api/schema";

/** The server refused a request. `message` is for the user, in their language. */
export class ApiError extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(status: number, body: ErrorBody) {
    super(body.message);
    this.status = status;
    this.body = body;
  }
}

/** No answer came from the server. With the reason "unreachable", it may have got the request. */
export class NetworkError extends Error {
  readonly reason: "offline" | "unreachable";

  constructor(reason: NetworkError["reason"], options?: ErrorOptions) {
    super(`request failed: ${reason}`, options);
    this.reason = reason;
  }
}

export const hasErrorCode = (error: unknown, code: string): boolean =>
  error instanceof ApiError && error.body.code === code;
