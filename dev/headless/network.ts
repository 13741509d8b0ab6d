import axios, { type AxiosAdapter } from 'axios';
import type { BackendResponse } from '../backend/route.ts';

/** No HTTP client supports this scheme, so a request cannot reach a socket by mistake. */
export const HEADLESS_BASE_URL = 'headless://server';

export interface HeadlessRequest {
  method: string;
  /** The path with its query. */
  url: string;
  headers: Record<string, string>;
  body?: string | Uint8Array<ArrayBuffer>;
  reportProgress?(transferredBytes: number): void;
}

export type RequestHandler = (request: HeadlessRequest) => Promise<BackendResponse>;

/** Stands between a phone and the server, to delay, drop, repeat or answer requests. */
export type Interceptor = (
  request: HeadlessRequest,
  forwardRequest: RequestHandler,
) => Promise<BackendResponse>;

export function serialiseBody({ body }: BackendResponse): string {
  return typeof body === 'string' ? body : JSON.stringify(body);
}

/** Passes axios requests to `handleRequest` instead of a socket. */
export function createAxiosAdapter(handleRequest: RequestHandler): AxiosAdapter {
  return async (config) => {
    const response = await handleRequest({
      method: config.method!.toUpperCase(),
      url: axios.getUri({ url: config.url, params: config.params }),
      headers: config.headers.toJSON(true) as Record<string, string>,
      body: config.data,
    });
    const data = response.body instanceof Uint8Array ? response.body : serialiseBody(response);
    const { status, headers } = response;
    if (config.validateStatus?.(status) === false) throw new Error(`HTTP ${status}: ${data}`);
    return { status, statusText: '', headers, data, config };
  };
}

/** Passes requests to the API process at `baseUrl`. */
export function createHttpHandler(baseUrl: string): RequestHandler {
  return async ({ method, url, headers, body }) => {
    const response = await axios.request<Buffer>({
      method,
      url: baseUrl + url,
      headers,
      data: body,
      responseType: 'arraybuffer',
      validateStatus: () => true,
      proxy: false,
    });
    const isJson = String(response.headers['content-type']).includes('json');
    return {
      status: response.status,
      // The Date header is omitted, because the process does not run on the virtual clock.
      headers: {},
      body: isJson ? JSON.parse(response.data.toString()) : new Uint8Array(response.data),
    };
  };
}
