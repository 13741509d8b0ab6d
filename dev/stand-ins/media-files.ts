import type { AxiosInstance } from 'axios';
import type { MediaFiles } from '@plotside/mobile/src/adapters/media-files';
import { assertFreeSpace, type SimulatedPhone } from './simulated-phone.ts';

/** Keeps the document directory in the browser's Cache API. */
export function createBrowserMediaFiles(phone: SimulatedPhone, http: AxiosInstance): MediaFiles {
  const openDirectory = (): Promise<Cache> => caches.open('documents');

  async function readFile(path: string): Promise<Blob | undefined> {
    const response = await (await openDirectory()).match(`/${path}`);
    return response?.blob();
  }

  async function writeFile(path: string, content: Blob): Promise<void> {
    assertFreeSpace(phone);
    await (await openDirectory()).put(`/${path}`, new Response(content));
  }

  return {
    importFile: async (sourceUri, path) => {
      const content = await (await fetch(sourceUri)).blob();
      await writeFile(path, content);
      return content.size;
    },
    getFileUri: async (path) => {
      const content = await readFile(path);
      return content ? URL.createObjectURL(content) : null;
    },
    deleteFile: async (path) => {
      await (await openDirectory()).delete(`/${path}`);
    },
    getFreeBytes: async () => phone.getState().freeBytes,
    uploadFile: async ({ path, url, headers, signal, onProgress }) => {
      const content = await readFile(path);
      if (!content) throw new Error(`No file at path ${path}`);
      const { status, data } = await http.put<string>(url, content, {
        headers,
        signal,
        responseType: 'text',
        validateStatus: null,
        onUploadProgress: ({ loaded }) => onProgress(loaded),
      });
      return { status, body: data };
    },
    downloadFile: async ({ path, url, headers, signal, onProgress }) => {
      const { data } = await http.get<Blob>(url, {
        headers,
        signal,
        responseType: 'blob',
        onDownloadProgress: ({ loaded }) => onProgress(loaded),
      });
      await writeFile(path, data);
    },
  };
}
