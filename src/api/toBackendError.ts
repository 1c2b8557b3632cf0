import {isAxiosError} from 'axios';

import {apiErrorSchema} from '@gilnoon/domain';

import {BackendError, type BackendErrorCode} from './BackendApi';

const TOO_MANY_REQUESTS = 429;
const SERVER_FAULT_STATUSES = [500, 502, 503, 504];

/** A proxy in front of the server can send these statuses without our error body. Any other status comes from a third party, such as a captive portal. */
function getCodeForStatus(status: number): BackendErrorCode {
  if (status === TOO_MANY_REQUESTS) {
    return 'rate_limited';
  }
  return SERVER_FAULT_STATUSES.includes(status) ? 'unavailable' : 'offline';
}

/** Classifies a failed request. The message never contains the URL, which holds a position. */
export function toBackendError(error: unknown): BackendError {
  if (!isAxiosError(error) || !error.response) {
    return new BackendError('offline', 'No valid response was received.');
  }
  const {status, data} = error.response;
  const body = apiErrorSchema.safeParse(data);
  return body.success
    ? new BackendError(body.data.code, body.data.message)
    : new BackendError(
        getCodeForStatus(status),
        `HTTP status ${status} without a valid error body.`,
      );
}
