import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import type { TileCredentials } from '@plotside/mobile/src/adapters/map-view';

export function createTileHeaders(
  url: string,
  credentials: TileCredentials,
): Record<string, string> {
  return url.startsWith(credentials.urlPrefix)
    ? { Authorization: `Bearer ${credentials.token}` }
    : {};
}

/** Returns no bytes for a tile that the imagery lacks, which MapLibre Native does not count as an error. */
export async function fetchTile(
  http: AxiosInstance,
  url: string,
  config: AxiosRequestConfig,
): Promise<ArrayBuffer> {
  const response = await http.get<ArrayBuffer>(url, {
    ...config,
    responseType: 'arraybuffer',
    validateStatus: (status) => [200, 204, 404].includes(status),
  });
  return response.status === 200 ? response.data : new ArrayBuffer(0);
}
