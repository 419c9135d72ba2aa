/** The server answered with an error status. `code` is the API's error code, when it sent one. */
export class ApiError extends Error {
  constructor({ method, url, status, body }) {
    super(`${method.toUpperCase()} ${url} answered ${status} ${body?.code ?? ''}`.trim());
    this.name = 'ApiError';
    this.status = status;
    this.code = body?.code;
    this.body = body;
  }
}

/** No answer arrived: the device is offline, or the request timed out or was aborted. */
export class NetworkError extends Error {
  constructor(cause) {
    super(`Request failed without a response: ${cause.message}`, { cause });
    this.name = 'NetworkError';
  }
}

/** The stored tokens are missing, belong to another account, or can no longer be refreshed. */
export class SessionEndedError extends Error {
  constructor() {
    super('The session has ended');
    this.name = 'SessionEndedError';
  }
}

/** True for failures that are expected to pass by themselves, and so are not reported. */
export function isTransientError(error) {
  if (error instanceof NetworkError) return true;
  return error instanceof ApiError && (error.status === 429 || error.status >= 500);
}
