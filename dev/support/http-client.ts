import { ContractError, errorResponseSchema, isErrorCode } from '@plotside/core';
import axios, {
  isAxiosError,
  type AxiosAdapter,
  type AxiosRequestConfig,
  type Method,
} from 'axios';

export type SendRequest = <Body>(
  method: Method,
  url: string,
  config?: AxiosRequestConfig,
) => Promise<Body>;

/** The function resolves to the response body, and rejects API errors as `ContractError`. */
export function createRequestSender(
  baseUrl: string,
  credential?: string,
  adapter?: AxiosAdapter,
): SendRequest {
  const client = axios.create({
    baseURL: baseUrl,
    adapter,
    headers: credential ? { Authorization: `Bearer ${credential}` } : {},
    // Dev servers are local, so `HTTP_PROXY` must not apply.
    proxy: false,
  });
  return async (method, url, config) => {
    try {
      return (await client.request({ method, url, ...config })).data;
    } catch (error) {
      const { data } = errorResponseSchema.safeParse(isAxiosError(error) && error.response?.data);
      throw data && isErrorCode(data.code) ? new ContractError(data.code, data.message) : error;
    }
  };
}
