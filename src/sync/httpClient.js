import { create as createAxios } from 'axios';

import { ApiError, NetworkError } from './errors';

const REQUEST_TIMEOUT = 15_000;

/**
 * @param {{ url: string, httpAdapter: import('axios').AxiosRequestConfig['adapter'] }} server
 * @param {AbortSignal} [signal]
 * @returns A function that sends an axios request and resolves to the response body.
 */
export function createHttpClient(server, signal) {
  const client = createAxios({
    baseURL: server.url,
    adapter: server.httpAdapter,
    timeout: REQUEST_TIMEOUT,
    validateStatus: null,
    signal,
  });

  return async function sendRequest(request) {
    const { status, data } = await client.request(request).catch((error) => {
      throw new NetworkError(error);
    });
    if (status >= 300) throw new ApiError({ ...request, status, body: data });
    return data;
  };
}
