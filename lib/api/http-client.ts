import { create, type AxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import axiosRetry, { exponentialDelay } from 'axios-retry';

const REQUEST_TIMEOUT_MS = 15_000;
const RETRY_COUNT = 2;
const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

function isServerErrorOrTimeout(error: AxiosError): boolean {
  if (error.response) return error.response.status >= 500;
  return TIMEOUT_CODES.includes(error.code ?? '');
}

/** Settings for a POST that is safe to send again, because its id was made on the phone. */
export const IDEMPOTENT_REQUEST: AxiosRequestConfig = {
  'axios-retry': { retryCondition: isServerErrorOrTimeout },
};

/** Returns a client that retries a 5xx or a timeout twice, unless that could repeat a POST. */
export function createHttpClient(baseUrl: string): AxiosInstance {
  const httpClient = create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });
  axiosRetry(httpClient, {
    retries: RETRY_COUNT,
    retryDelay: exponentialDelay,
    shouldResetTimeout: true,
    retryCondition: (error) => error.config?.method !== 'post' && isServerErrorOrTimeout(error),
  });
  return httpClient;
}
