import { openAsBlob } from 'node:fs';
import { access, readFile } from 'node:fs/promises';
import path from 'node:path';
import {
  errorResponseSchema,
  idSchema,
  parseInput,
  type Basemap,
  type PublishTrialResponse,
} from '@plotside/core';
import { z } from 'zod';
import { parseEnvironment } from '../config/config.ts';
import { parseJsonBytes } from '../http/json.ts';

export interface PublishTrialOptions {
  trial: string;
  layout: string;
  basemap?: string;
  id?: string;
}

const clientEnvironmentSchema = z.object({
  PLOTSIDE_URL: z.url({ protocol: /^https?$/ }).default('http://localhost:3000'),
  PLOTSIDE_API_KEY: z.string('Required').trim(),
});
type ClientEnvironment = z.output<typeof clientEnvironmentSchema>;

/** The server validates the other fields. */
const trialFileSchema = z.looseObject({
  id: z.union([idSchema, z.int().transform(String)]).optional(),
});

/** npm runs scripts in the repository root, and sets `INIT_CWD` to the user's directory. */
function resolveUserPath(filePath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', filePath);
}

async function readJsonFile(filePath: string): Promise<unknown> {
  return parseJsonBytes(await readFile(resolveUserPath(filePath)), filePath);
}

async function putResource<Result>(
  environment: ClientEnvironment,
  resourcePath: string,
  body: Blob,
): Promise<Result> {
  const url = environment.PLOTSIDE_URL.replace(/\/$/, '') + resourcePath;
  const response = await fetch(url, {
    method: 'PUT',
    headers: { authorization: `Bearer ${environment.PLOTSIDE_API_KEY}` },
    body,
    // To be able to follow a redirect, fetch would keep the whole body in memory.
    redirect: 'error',
  }).catch((error: Error) => {
    const { code, message } = (error.cause ?? error) as NodeJS.ErrnoException;
    throw new Error(`PLOTSIDE_URL: PUT ${url} failed (${code ?? message})`);
  });
  const result: unknown = await response.json().catch(() => undefined);
  if (response.ok && result) return result as Result;
  const message = errorResponseSchema.safeParse(result).data?.message;
  throw new Error(
    message ?? `PLOTSIDE_URL: PUT ${url} returned ${response.status} without an API response`,
  );
}

/** Sends the files through the HTTP API, so it needs no access to the database. */
export async function publishTrial(
  options: PublishTrialOptions,
): Promise<PublishTrialResponse & { basemap?: Basemap }> {
  const environment = parseEnvironment(clientEnvironmentSchema, process.env);
  const { id, ...fields } = parseInput(
    trialFileSchema,
    await readJsonFile(options.trial),
    options.trial,
  );
  const trialId = options.id ?? id;
  if (!trialId) throw new Error(`${options.trial}: No "id" field, and --id was not given`);
  const layout = await readJsonFile(options.layout);
  // A mistyped base map path fails here, before anything is published.
  const basemapPath = options.basemap && resolveUserPath(options.basemap);
  if (basemapPath) await access(basemapPath);

  const trialPath = `/admin/trials/${encodeURIComponent(trialId)}`;
  const result = await putResource<PublishTrialResponse>(
    environment,
    trialPath,
    new Blob([JSON.stringify({ ...fields, layout })], { type: 'application/json' }),
  );
  if (!basemapPath) return result;
  const basemap = await putResource<Basemap>(
    environment,
    `${trialPath}/basemap`,
    await openAsBlob(basemapPath, { type: 'application/octet-stream' }),
  ).catch((error: Error) => {
    throw new Error(`The trial was published, but its base map was not: ${error.message}`);
  });
  return { ...result, basemap };
}
