import type { Camera } from '@plotside/mobile/src/adapters/camera';
import type { ImageEncoder, ImageSize } from '@plotside/mobile/src/adapters/image-encoder';
import type { MediaFiles } from '@plotside/mobile/src/adapters/media-files';
import type { RandomSource } from '@plotside/mobile/src/adapters/random';
import { HEADLESS_BASE_URL, serialiseBody, type RequestHandler } from './network.ts';

type Bytes = Uint8Array<ArrayBuffer>;

export interface MemoryMedia {
  /** By path. */
  documents: Map<string, Bytes>;
  /** Temporary files, by URI. */
  cache: Map<string, Bytes>;
  documentDirectory: string;
  freeBytes: number;
  sensorSize: ImageSize;
  lastEncodedSize?: ImageSize;
  /** Runs while the camera is open. Returning false cancels the capture. */
  onCapture(photo: Bytes): boolean;
  adapters: { mediaFiles: MediaFiles; camera: Camera; imageEncoder: ImageEncoder };
}

const GRANTED = { isGranted: true, canRequest: true };

function readFile(files: Map<string, Bytes>, name: string): Bytes {
  const bytes = files.get(name);
  if (!bytes) throw new Error(`No such file: ${name}`);
  return bytes;
}

/** A camera and its files. A photo is random bytes between the JPEG markers. */
export function createMemoryMedia(random: RandomSource, sendRequest: RequestHandler): MemoryMedia {
  let lastPhotoUri: string | null = null;

  const camera: Camera = {
    getPermission: async () => GRANTED,
    requestPermission: async () => GRANTED,
    getPendingPhoto: async () => lastPhotoUri,
    takePhoto: async () => {
      const photo = Uint8Array.of(0xff, 0xd8, 0xff, ...random.getRandomBytes(24), 0xff, 0xd9);
      const uri = `cache://${random.createUuid()}`;
      media.cache.set(uri, photo);
      lastPhotoUri = media.onCapture(photo) ? uri : null;
      return lastPhotoUri;
    },
  };

  const imageEncoder: ImageEncoder = {
    encodeJpeg: async (sourceUri, { computeSize }) => {
      media.lastEncodedSize = computeSize(media.sensorSize);
      lastPhotoUri = null;
      return sourceUri;
    },
  };

  const mediaFiles: MediaFiles = {
    getFreeBytes: async () => media.freeBytes,
    getFileUri: async (path) =>
      media.documents.has(path) ? `${media.documentDirectory}/${path}` : null,
    deleteFile: async (path) => void media.documents.delete(path),
    importFile: async (sourceUri, path) => {
      const bytes = readFile(media.cache, sourceUri);
      media.documents.set(path, bytes);
      return bytes.length;
    },
    uploadFile: async ({ path, url, headers, onProgress }) => {
      const response = await sendRequest({
        method: 'PUT',
        url: url.replace(HEADLESS_BASE_URL, ''),
        headers,
        body: readFile(media.documents, path),
        reportProgress: onProgress,
      });
      return { status: response.status, body: serialiseBody(response) };
    },
    downloadFile: async ({ path, url, headers }) => {
      const { status, body } = await sendRequest({
        method: 'GET',
        url: url.replace(HEADLESS_BASE_URL, ''),
        headers,
      });
      if (status >= 300) throw new Error(`GET ${url} returned status ${status}`);
      media.documents.set(path, new Uint8Array(Buffer.from(body as Uint8Array)));
    },
  };

  const media: MemoryMedia = {
    documents: new Map(),
    cache: new Map(),
    documentDirectory: 'file:///documents',
    freeBytes: 32_000_000_000,
    sensorSize: { width: 4032, height: 3024 },
    onCapture: () => true,
    adapters: { mediaFiles, camera, imageEncoder },
  };
  return media;
}
