import { isAxiosError } from 'axios';

/** The code of a request that got no reply: no network, or a timeout. */
const OFFLINE_CODE = 'offline';

/** The code of a failure that the server did not describe. */
const UNEXPECTED_CODE = 'unexpected';

/** A failed request. `code` selects the French text; `message` is for developers. */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    /** The HTTP status, or null when no reply came. */
    readonly status: number | null,
    message: string,
    /** The request field that the server refused, if it named one. */
    readonly field?: string,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isAxiosError<{ code?: string; message?: string; field?: string } | undefined>(error)) {
    return new ApiError(UNEXPECTED_CODE, null, String(error));
  }
  if (!error.response) return new ApiError(OFFLINE_CODE, null, error.message);
  const { status, data } = error.response;
  return new ApiError(
    data?.code ?? UNEXPECTED_CODE,
    status,
    data?.message ?? error.message,
    data?.field,
  );
}

export function isOfflineError(error: unknown): boolean {
  return toApiError(error).code === OFFLINE_CODE;
}
