import type {ApiErrorCode} from '@gilnoon/domain';

const STATUS_BY_CODE: Record<ApiErrorCode, number> = {
  invalid_request: 400,
  not_found: 404,
  outside_service_area: 422,
  no_route: 422,
  rate_limited: 429,
  unavailable: 503,
};

/** An expected refusal, sent to the client as `{code, message}`. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly statusCode: number;

  constructor(code: ApiErrorCode, message: string) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.statusCode = STATUS_BY_CODE[code];
  }
}
