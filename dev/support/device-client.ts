import type {
  BatchResponse,
  DeviceStatus,
  EnrolmentResponse,
  MediaResponse,
  RevisionInput,
} from '@plotside/core';
import { MAX_BATCH_SIZE } from '@plotside/core';
import type { AdminClient } from './admin-client.ts';
import { createRequestSender } from './http-client.ts';

/** An approved device without the app, such as a colleague's phone. */
export interface DeviceClient {
  deviceId: string;
  token: string;
  /** Uploads any number of revisions, and rejects if the server refuses one. */
  uploadRevisions(revisions: RevisionInput[]): Promise<void>;
  uploadMedia(mediaId: string, jpegBytes: Uint8Array): Promise<MediaResponse>;
}

/** Enrols a device called `name` and approves it through `adminClient`. */
export async function enrolDevice(
  baseUrl: string,
  adminClient: AdminClient,
  name: string,
): Promise<DeviceClient> {
  const { id, code, enrolmentSecret } = await createRequestSender(baseUrl)<EnrolmentResponse>(
    'POST',
    '/devices',
    { data: { name, platform: 'android' } },
  );
  await adminClient.approveDevice(code);
  const status = await createRequestSender(baseUrl, enrolmentSecret)<DeviceStatus>(
    'GET',
    `/devices/${id}`,
  );
  if (status.state !== 'approved' || !status.token) {
    throw new Error(`Device ${id} has no token after approval (state: ${status.state})`);
  }

  const sendRequest = createRequestSender(baseUrl, status.token);
  return {
    deviceId: id,
    token: status.token,
    async uploadRevisions(revisions) {
      for (let startIndex = 0; startIndex < revisions.length; startIndex += MAX_BATCH_SIZE) {
        const data = { entries: revisions.slice(startIndex, startIndex + MAX_BATCH_SIZE) };
        const { results } = await sendRequest<BatchResponse>('POST', '/entries/batch', { data });
        const rejection = results.find((result) => result.status === 'rejected');
        if (rejection) throw new Error(`Entry ${rejection.id} was rejected: ${rejection.message}`);
      }
    },
    uploadMedia: (mediaId, data) =>
      sendRequest('PUT', `/media/${mediaId}`, { data, headers: { 'Content-Type': 'image/jpeg' } }),
  };
}
