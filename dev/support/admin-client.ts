import type {
  Basemap,
  DeviceSummary,
  EntryPage,
  Member,
  PublishTrialInput,
  PublishTrialResponse,
  Revision,
  SampleStatus,
  SampleStatusResponse,
  Trial,
  TrialDetail,
  UpdateMemberRequest,
} from '@plotside/core';
import type { AxiosAdapter } from 'axios';
import { createRequestSender } from './http-client.ts';

/** A client of the `/admin` routes, for Node and the browser. */
export interface AdminClient {
  listDevices(): Promise<DeviceSummary[]>;
  approveDevice(code: string): Promise<DeviceSummary>;
  denyDevice(code: string): Promise<DeviceSummary>;
  revokeDevice(deviceId: string): Promise<DeviceSummary>;
  listMembers(): Promise<Member[]>;
  createMember(member: { displayName: string; active?: boolean }): Promise<Member>;
  updateMember(memberId: string, changes: UpdateMemberRequest): Promise<Member>;
  listTrials(): Promise<Trial[]>;
  getTrial(trialId: string): Promise<TrialDetail>;
  publishTrial(trialId: string, trial: PublishTrialInput): Promise<PublishTrialResponse>;
  uploadBasemap(trialId: string, mbtiles: Uint8Array): Promise<Basemap>;
  /** Every page of the trial's current, undeleted revisions. */
  listEntries(trialId: string): Promise<Revision[]>;
  listRevisions(entryId: string): Promise<Revision[]>;
  getMedia(mediaId: string): Promise<Uint8Array>;
  setSampleStatus(entryId: string, status: SampleStatus): Promise<SampleStatusResponse>;
}

function getTrialPath(trialId: string): string {
  return `/admin/trials/${encodeURIComponent(trialId)}`;
}

export interface AdminClientOptions {
  baseUrl: string;
  apiKey: string;
  /** Replaces the network, as for calls to the stand-in backend in the same process. */
  adapter?: AxiosAdapter;
}

export function createAdminClient({ baseUrl, apiKey, adapter }: AdminClientOptions): AdminClient {
  const sendRequest = createRequestSender(baseUrl, apiKey, adapter);
  const getList = async <Item>(url: string, field: string): Promise<Item[]> =>
    (await sendRequest<Record<string, Item[]>>('GET', url))[field]!;

  return {
    listDevices: () => getList('/admin/devices', 'devices'),
    approveDevice: (code) => sendRequest('POST', '/admin/devices/approve', { data: { code } }),
    denyDevice: (code) => sendRequest('POST', '/admin/devices/deny', { data: { code } }),
    revokeDevice: (deviceId) =>
      sendRequest('POST', `/admin/devices/${deviceId}/revoke`, { data: {} }),
    listMembers: () => getList('/admin/members', 'members'),
    createMember: (data) => sendRequest('POST', '/admin/members', { data }),
    updateMember: (memberId, data) => sendRequest('PATCH', `/admin/members/${memberId}`, { data }),
    listTrials: () => getList('/admin/trials', 'trials'),
    getTrial: (trialId) => sendRequest('GET', getTrialPath(trialId)),
    publishTrial: (trialId, data) => sendRequest('PUT', getTrialPath(trialId), { data }),
    uploadBasemap: (trialId, data) =>
      sendRequest('PUT', `${getTrialPath(trialId)}/basemap`, {
        data,
        headers: { 'Content-Type': 'application/octet-stream' },
      }),
    async listEntries(trialId) {
      const pages: EntryPage[] = [];
      do {
        const params = { cursor: pages.at(-1)?.cursor };
        pages.push(await sendRequest('GET', `${getTrialPath(trialId)}/entries`, { params }));
      } while (pages.at(-1)?.hasMore);
      return pages.flatMap((page) => page.entries);
    },
    listRevisions: (entryId) => getList(`/admin/entries/${entryId}/revisions`, 'revisions'),
    getMedia: async (mediaId) =>
      new Uint8Array(
        await sendRequest<ArrayBuffer>('GET', `/admin/media/${mediaId}`, {
          responseType: 'arraybuffer',
        }),
      ),
    setSampleStatus: (entryId, status) =>
      sendRequest('PATCH', `/admin/samples/${entryId}`, { data: { status } }),
  };
}
