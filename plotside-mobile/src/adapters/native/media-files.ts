import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import type { MediaFiles } from '../media-files';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function prepareDestination(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export function createNativeMediaFiles(): MediaFiles {
  return {
    importFile: async (sourceUri, path) => {
      await new File(sourceUri).move(prepareDestination(path), { overwrite: true });
      return getFile(path).size;
    },
    getFileUri: async (path) => {
      const file = getFile(path);
      return file.exists ? file.uri : null;
    },
    deleteFile: async (path) => {
      const file = getFile(path);
      if (file.exists) file.delete();
    },
    getFreeBytes: async () => Paths.availableDiskSpace,
    uploadFile: ({ path, url, headers, signal, onProgress }) =>
      getFile(path).upload(url, {
        httpMethod: 'PUT',
        // An iOS background session waits for connectivity instead of failing.
        sessionType: 'foreground',
        headers,
        signal,
        onProgress: ({ bytesSent }) => onProgress(bytesSent),
      }),
    downloadFile: async ({ path, url, headers, signal, onProgress }) => {
      // Android streams into the destination, so a failed download would leave a partial file.
      const download = await File.downloadFileAsync(url, new File(Paths.cache, randomUUID()), {
        headers,
        signal,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
      await download.move(prepareDestination(path), { overwrite: true });
    },
  };
}
