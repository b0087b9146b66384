import type {ErrorBody, ErrorCode} from '@credit-book/core';
import {isAxiosError} from 'axios';

export type FailureCode = ErrorCode | 'network';

/** A request that failed. Without a status, no answer came, and it may still have been carried out. */
export class ApiError extends Error {
  constructor(
    readonly code: FailureCode,
    readonly status: number | null = null,
    readonly details: Pick<ErrorBody['error'], 'fields' | 'link'> = {},
  ) {
    super(code);
  }

  /** Whether sending the same request later may succeed. */
  get retryable(): boolean {
    return (
      this.status === null ||
      this.status >= 500 ||
      [408, 429].includes(this.status)
    );
  }
}

/** Drops the request from the error, since its headers hold a token. */
export function toApiError(error: unknown): unknown {
  if (!isAxiosError<Partial<ErrorBody> | null>(error)) return error;
  const {response} = error;
  if (!response) return new ApiError('network');
  const body = response.data?.error;
  if (body?.code) return new ApiError(body.code, response.status, body);
  // A picture's error is a blob. Any other answer without our body is a proxy's or a Wi-Fi portal's.
  return response.config.responseType === 'blob'
    ? new ApiError(
        response.status === 401 ? 'unauthorized' : 'internal',
        response.status,
      )
    : new ApiError(
        response.status === 413 ? 'too_large' : 'network',
        response.status === 413 ? 413 : null,
      );
}

export function failedWith(
  error: unknown,
  ...codes: FailureCode[]
): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}
