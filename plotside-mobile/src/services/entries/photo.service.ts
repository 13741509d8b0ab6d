import type { ImageSize } from '../../adapters/image-encoder';
import type { ApiService } from '../api.service';
import type { LocalQuery } from '../query-client';
import type { OrganisationContext } from '../service-context';
import { ServiceError } from '../service-error';
import type { DraftInput, DraftService } from './draft.service';

const MAX_LONG_EDGE_PX = 2048;
const JPEG_QUALITY = 0.8;

export interface PhotoService {
  /**
   * Stores the draft, opens the camera and puts the resized photo in the draft's `mediaIds`.
   * Returns the media id, or null if the recorder cancels. The caller obtains the permission.
   */
  capturePhoto(draft: DraftInput): Promise<string | null>;
  /** Yields a URI for an image view. Another phone's photo is downloaded once and kept. */
  getPhotoUriQuery(mediaId: string): LocalQuery<string>;
  /** Completes a capture during which the system killed the app. */
  recoverPendingPhoto(): Promise<void>;
}

function computePhotoSize({ width, height }: ImageSize): ImageSize {
  const scale = Math.min(MAX_LONG_EDGE_PX / Math.max(width, height), 1);
  const scaleEdge = (lengthPx: number): number => Math.max(Math.round(lengthPx * scale), 1);
  return { width: scaleEdge(width), height: scaleEdge(height) };
}

export function createPhotoService(
  {
    camera,
    imageEncoder,
    mediaFiles,
    random,
    device,
    getMediaPath,
    reportError,
  }: OrganisationContext,
  { api, drafts, onImport }: { api: ApiService; drafts: DraftService; onImport(): void },
): PhotoService {
  let isCapturing = false;

  async function importPhoto(entryId: string, sourceUri: string): Promise<string> {
    const id = random.createUuid();
    const path = getMediaPath(id);
    try {
      const jpegUri = await imageEncoder.encodeJpeg(sourceUri, {
        computeSize: computePhotoSize,
        quality: JPEG_QUALITY,
      });
      await drafts.attachPhoto(entryId, { id, bytes: await mediaFiles.importFile(jpegUri, path) });
      return id;
    } catch (error) {
      await mediaFiles.deleteFile(path).catch(reportError);
      throw error;
    } finally {
      onImport();
    }
  }

  async function receivePhoto(
    entryId: string,
    getSourceUri: () => Promise<string | null>,
  ): Promise<string | null> {
    if (isCapturing) return null;
    isCapturing = true;
    try {
      const sourceUri = await getSourceUri();
      return sourceUri === null ? null : await importPhoto(entryId, sourceUri);
    } finally {
      await drafts.setCameraDraft(null).catch(reportError);
      isCapturing = false;
    }
  }

  return {
    capturePhoto: (draft) =>
      receivePhoto(draft.entryId, async () => {
        await drafts.saveDraft(draft);
        await drafts.setCameraDraft(draft.entryId);
        return camera.takePhoto().catch((error: unknown) => {
          throw new ServiceError('camera-failed', 'Camera.takePhoto rejected', error);
        });
      }),
    recoverPendingPhoto: async () => {
      const draft = drafts.getCameraDraft();
      if (draft) await receivePhoto(draft.entryId, () => camera.getPendingPhoto());
    },
    getPhotoUriQuery: (id) => ({
      queryKey: [device.deviceId, 'photo', id],
      queryFn: async () => {
        const path = getMediaPath(id);
        const storedUri = await mediaFiles.getFileUri(path);
        if (storedUri) return storedUri;
        // A file download cannot tell a captive portal's page from a photo; a JSON route can.
        const isOk =
          (await api.fetchDeviceStatus(device.token, device.deviceId)).isOk &&
          (await api.downloadMedia(device.token, { id, path })).isOk;
        const uri = isOk && (await mediaFiles.getFileUri(path));
        if (!uri) throw new ServiceError('photo-unavailable', `Download of media ${id} failed`);
        return uri;
      },
    }),
  };
}
