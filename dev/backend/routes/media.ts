import {
  ContractError,
  MAX_MEDIA_BYTES,
  parseInput,
  quoteValue,
  uuidSchema,
  type MediaResponse,
} from '@plotside/core';
import {
  authenticateAdmin,
  authenticateDevice,
  BinaryBody,
  throwNotFound,
  type Route,
  type RouteContext,
} from '../route.ts';
import type { StoredOrganisation } from '../state.ts';

const JPEG_CONTENT_TYPE = 'image/jpeg';
const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

function readJpeg({ body, contentType }: RouteContext): Uint8Array {
  const isJpeg =
    contentType === JPEG_CONTENT_TYPE &&
    body instanceof Uint8Array &&
    JPEG_SIGNATURE.every((byte, index) => body[index] === byte);
  if (isJpeg) return body;
  throw new ContractError('invalid_media', `body: Expected ${JPEG_CONTENT_TYPE} bytes`);
}

function storeMedia(context: RouteContext, pathId: string): MediaResponse {
  const { organisation } = authenticateDevice(context);
  const id = parseInput(uuidSchema, pathId, 'id');
  const bytes = readJpeg(context);
  const storedBytes = organisation.media.get(id);
  if (storedBytes && Buffer.compare(storedBytes, bytes) !== 0) {
    throw new ContractError(
      'media_conflict',
      `id: Stored with other bytes (value: ${quoteValue(id)})`,
    );
  }
  organisation.media.set(id, new Uint8Array(bytes));
  return { id, bytes: bytes.length, remoteKey: `${organisation.id}/${id}.jpg` };
}

function getMedia({ media }: StoredOrganisation, pathId: string): BinaryBody {
  const id = parseInput(uuidSchema, pathId, 'id');
  return new BinaryBody(JPEG_CONTENT_TYPE, media.get(id) ?? throwNotFound('id', 'media', id));
}

export const MEDIA_ROUTES: Route[] = [
  { method: 'PUT', path: '/media/{id}', maxBodyBytes: MAX_MEDIA_BYTES, handle: storeMedia },
  {
    method: 'GET',
    path: '/media/{id}',
    handle: (context, id) => getMedia(authenticateDevice(context).organisation, id),
  },
  {
    method: 'GET',
    path: '/admin/media/{id}',
    handle: (context, id) => getMedia(authenticateAdmin(context), id),
  },
];
