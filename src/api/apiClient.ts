import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';

const REQUEST_TIMEOUT_MS = 10_000;

export interface ApiClient {
  /** Resolves for every HTTP status; rejects on a network error or a timeout. */
  sendRequest(request: AxiosRequestConfig): Promise<AxiosResponse<unknown>>;
}

export function createApiClient(serverUrl: string): ApiClient {
  const client = axios.create({ baseURL: serverUrl, validateStatus: null });

  return {
    async sendRequest(request) {
      // On iOS, axios's `timeout` restarts with each received chunk. Aborting
      // bounds the whole request.
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
      try {
        return await client.request({ ...request, signal: controller.signal });
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
