import type { AxiosInstance, AxiosRequestConfig } from 'axios';

import { toApiError } from './api-error';
import {
  buildRequest,
  type ApiPath,
  type ApiRequest,
  type HttpMethod,
  type RequestArguments,
  type SuccessReply,
} from './api-request';
import type { paths } from './schema.generated';

type Authentication = { token: string; onUnauthorized?: () => void };

/** Calls the Buvard API, as one account or anonymously. Every failure is an `ApiError`. */
export class ApiClient {
  constructor(
    private readonly httpClient: AxiosInstance,
    private readonly authentication?: Authentication,
  ) {}

  request<Method extends HttpMethod, Path extends ApiPath<Method>>(
    method: Method,
    pathTemplate: Path,
    ...options: RequestArguments<paths[Path][Method]>
  ): Promise<SuccessReply<paths[Path][Method]>> {
    return this.sendRequest(buildRequest(method, pathTemplate, ...options));
  }

  /** `config` holds transport settings, such as an abort signal or a longer timeout. */
  async sendRequest<Reply>(
    { method, url, query, body }: ApiRequest<Reply>,
    config: AxiosRequestConfig = {},
  ): Promise<Reply> {
    try {
      const response = await this.httpClient.request<Reply>({
        ...config,
        method,
        url,
        params: query,
        data: body,
        headers: { ...config.headers, ...this.getAuthorizationHeaders() },
      });
      return response.data;
    } catch (error) {
      const apiError = toApiError(error);
      if (apiError.status === 401) this.authentication?.onUnauthorized?.();
      throw apiError;
    }
  }

  /** Returns an expo-image source for one of the server's relative media URLs. */
  getMediaSource(mediaUrl: string): { uri: string; headers: Record<string, string> } {
    return {
      uri: this.httpClient.getUri({ url: mediaUrl, allowAbsoluteUrls: false }),
      headers: this.getAuthorizationHeaders(),
    };
  }

  private getAuthorizationHeaders(): Record<string, string> {
    return this.authentication ? { Authorization: `Bearer ${this.authentication.token}` } : {};
  }
}
