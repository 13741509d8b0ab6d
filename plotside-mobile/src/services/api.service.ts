import {
  batchResponseSchema,
  deviceStatusSchema,
  enrolmentResponseSchema,
  entrySyncPageSchema,
  getRevisionKey,
  mediaResponseSchema,
  revisionIdentitySchema,
  trialSyncPageSchema,
  type BatchResult,
  type DeviceStatus,
  type EnrolmentResponse,
  type EntrySyncPage,
  type EntrySyncQuery,
  type MediaResponse,
  type Revision,
  type RevisionIdentity,
  type TrialSyncPage,
  type TrialSyncQuery,
} from '@plotside/core';
import type { AxiosRequestConfig } from 'axios';
import memoizeOne from 'memoize-one';
import { z } from 'zod';
import { createHttpTransport, type ApiResult } from './http-transport';
import type { AppContext } from './service-context';

const DEVICE_TIMEOUT_MS = 10_000;
const SYNC_TIMEOUT_MS = 30_000;

// Without a JIT, a compiled schema parses a page several times faster. Each is compiled on first use.
const getTrialPageSchema = memoizeOne(() => z.compile(trialSyncPageSchema));
const getEntryPageSchema = memoizeOne(() => z.compile(entrySyncPageSchema));

interface MediaFile {
  id: string;
  path: string;
}

/** The phone's routes. An upload succeeds only if the response echoes what was sent. */
export interface ApiService {
  requestEnrolment(previousToken: string | undefined): Promise<ApiResult<EnrolmentResponse>>;
  fetchDeviceStatus(credential: string, deviceId: string): Promise<ApiResult<DeviceStatus>>;
  fetchTrials(token: string, query: TrialSyncQuery): Promise<ApiResult<TrialSyncPage>>;
  fetchEntries(token: string, query: EntrySyncQuery): Promise<ApiResult<EntrySyncPage>>;
  /** Returns one result per revision, in order. */
  uploadRevisions(token: string, revisions: Revision[]): Promise<ApiResult<BatchResult[]>>;
  uploadMedia(
    token: string,
    file: MediaFile & { bytes: number },
    onProgress: (transferredBytes: number) => void,
  ): Promise<ApiResult<MediaResponse>>;
  downloadMedia(token: string, file: MediaFile): Promise<ApiResult<unknown>>;
  abortRequests(): void;
}

function createHeaders(credential: string | undefined): Record<string, string> {
  return credential ? { Authorization: `Bearer ${credential}` } : {};
}

function parseJsonBody(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

function isEcho(identity: RevisionIdentity, revision: Revision): boolean {
  return getRevisionKey(identity) === getRevisionKey(revision);
}

export function createApiService(context: AppContext): ApiService {
  const { http, mediaFiles, deviceInfo } = context;
  const { runCall, abortRequests } = createHttpTransport(context);
  const getMediaUrl = (mediaId: string): string => http.getUri({ url: `/media/${mediaId}` });

  function requestJson<Data>(
    credential: string | undefined,
    config: AxiosRequestConfig,
    schema: z.ZodType<Data>,
    timeoutMs = SYNC_TIMEOUT_MS,
  ): Promise<ApiResult<Data>> {
    return runCall({
      queryKey: config.method === 'POST' ? undefined : [config.url, config.params],
      schema,
      timeoutMs,
      sendRequest: async (signal, onProgress) => {
        const { status, data, headers } = await http.request({
          ...config,
          headers: createHeaders(credential),
          signal,
          onUploadProgress: onProgress,
          onDownloadProgress: onProgress,
          validateStatus: () => true,
        });
        return { status, body: data, dateHeader: headers.date };
      },
    });
  }

  return {
    abortRequests,
    requestEnrolment: (previousToken) =>
      requestJson(
        previousToken,
        { method: 'POST', url: '/devices', data: deviceInfo },
        enrolmentResponseSchema,
        DEVICE_TIMEOUT_MS,
      ),
    fetchDeviceStatus: (credential, deviceId) =>
      requestJson(
        credential,
        { url: `/devices/${encodeURIComponent(deviceId)}` },
        deviceStatusSchema,
        DEVICE_TIMEOUT_MS,
      ),
    fetchTrials: (token, params) =>
      requestJson(token, { url: '/sync/trials', params }, getTrialPageSchema()),
    fetchEntries: (token, params) =>
      requestJson(token, { url: '/sync/entries', params }, getEntryPageSchema()),
    uploadRevisions: (token, entries) => {
      if (entries.length === 1) {
        const schema = revisionIdentitySchema
          .refine((identity) => isEcho(identity, entries[0]!))
          .transform((identity): BatchResult[] => [{ ...identity, status: 'stored' }]);
        return requestJson(token, { method: 'POST', url: '/entries', data: entries[0] }, schema);
      }
      const schema = batchResponseSchema
        .refine(
          ({ results }) =>
            results.length === entries.length &&
            results.every(
              (result, index) => result.status === 'rejected' || isEcho(result, entries[index]!),
            ),
        )
        .transform(({ results }) => results);
      return requestJson(
        token,
        { method: 'POST', url: '/entries/batch', data: { entries } },
        schema,
      );
    },
    uploadMedia: (token, { id, path, bytes }, onProgress) =>
      runCall({
        schema: mediaResponseSchema.refine((media) => media.id === id && media.bytes === bytes),
        timeoutMs: SYNC_TIMEOUT_MS,
        sendRequest: async (signal, restartTimeout) => {
          const { status, body } = await mediaFiles.uploadFile({
            path,
            url: getMediaUrl(id),
            headers: { ...createHeaders(token), 'Content-Type': 'image/jpeg' },
            signal,
            onProgress: (transferredBytes) => {
              restartTimeout();
              onProgress(transferredBytes);
            },
          });
          return { status, body: parseJsonBody(body) };
        },
      }),
    downloadMedia: (token, { id, path }) =>
      runCall({
        schema: z.unknown(),
        timeoutMs: SYNC_TIMEOUT_MS,
        sendRequest: async (signal, onProgress) => {
          const headers = createHeaders(token);
          await mediaFiles.downloadFile({
            path,
            url: getMediaUrl(id),
            headers,
            signal,
            onProgress,
          });
          return { status: 200, body: null };
        },
      }),
  };
}
