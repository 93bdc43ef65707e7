import { create } from 'axios';

import { SECOND } from '../../../rules/time/index.js';

const TIMEOUT = 30 * SECOND;

/** Carries no part of the request, so that it is safe to report. */
export class ApiError extends Error {
  constructor({ code, status, retryAfter }) {
    super(`The request failed: ${code}`);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    /** For how many milliseconds the server has asked to be left alone, if it has. */
    this.retryAfter = retryAfter;
  }
}

const toApiError = ({ response }) => {
  if (!response) return new ApiError({ code: 'unreachable' });

  return new ApiError({
    code: response.data?.code ?? 'unexpected',
    status: response.status,
    retryAfter: Number(response.headers?.['retry-after']) * SECOND || undefined,
  });
};

/** An axios instance whose calls resolve to the reply's body, or reject with an ApiError. */
export const createApiClient = ({ apiUrl, getToken, onUnauthorised }) => {
  const client = create({ baseURL: apiUrl, timeout: TIMEOUT });
  const currentHeader = () => `Bearer ${getToken()}`;

  client.interceptors.request.use((request) => {
    if (getToken()) request.headers.Authorization = currentHeader();
    return request;
  });

  client.interceptors.response.use(
    (response) => response.data,
    (error) => {
      // A late refusal of an earlier token must not end the session that followed it.
      const usedCurrentToken = error.config?.headers.Authorization === currentHeader();
      const refusal = toApiError(error);
      if (refusal.status === 401 && usedCurrentToken) onUnauthorised(getToken(), refusal.code);
      throw refusal;
    },
  );

  return client;
};
