import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createApplication } from '../../../../plotside-api/dist/application.js';
import {
  SESSION_COOKIE_NAME,
  SessionsService,
} from '../../../../plotside-api/dist/auth/sessions.service.js';
import { parseServerConfig } from '../../../../plotside-api/dist/config/config.js';
import { createTemporaryDatabase } from '../../../support/temporary-database.ts';

/** The credential that a route should take, by its URL and independently of its decorators. */
export function getExpectedCredentialKind({ url }) {
  if (url.startsWith('/roster')) return 'session';
  return /^\/(admin|brapi)\//.test(url) ? 'apiKey' : 'device';
}

export function createBearerCredential(secret) {
  return { headers: { authorization: `Bearer ${secret}` } };
}

/** Starts the API in this process, and records every route that reaches Fastify's router. */
export async function startInventoriedApi() {
  const database = await createTemporaryDatabase();
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'plotside-storage-'));
  const routes = [];
  const recordRoutes = ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url }) => {
      // HEAD runs the GET handler, and OPTIONS is the CORS preflight.
      if (method !== 'HEAD' && method !== 'OPTIONS')
        routes.push({ method, url, name: `${method} ${url}` });
    });
  subscribe('fastify.initialization', recordRoutes);
  const application = await createApplication(
    parseServerConfig({
      DATABASE_URL: database.url,
      STORAGE_DIR: storageDirectory,
      LOG_LEVEL: 'error',
    }),
  );
  unsubscribe('fastify.initialization', recordRoutes);
  await application.listen(0, '127.0.0.1');
  const url = await application.getUrl();

  /** Signs in the administrator, and collects the cookies and CSRF field that a browser would. */
  async function createSessionCredential(orgId) {
    const [{ id }] = await database.queryRows('SELECT id FROM administrators WHERE org_id = $1', [
      orgId,
    ]);
    const token = await application.get(SessionsService).createSession(id);
    const cookie = `${SESSION_COOKIE_NAME}=${token}`;
    const page = await fetch(`${url}/roster/account`, { headers: { cookie } });
    const cookies = page.headers.getSetCookie().map((header) => header.split(';')[0]);
    const csrfToken = /name="_csrf" value="([^"]*)"/.exec(await page.text())?.[1];
    return {
      token,
      headers: { cookie: [cookie, ...cookies].join('; ') },
      fields: { _csrf: csrfToken },
    };
  }

  /** `getParameter` maps a path parameter's name to its URL-encoded value. `body` is fields or bytes. */
  async function callRoute(route, credential, { getParameter, query = '', body, contentType }) {
    const isForm = getExpectedCredentialKind(route) === 'session';
    const serialiseFields = (fields) =>
      isForm ? String(new URLSearchParams(fields)) : JSON.stringify(fields);
    const urlPath = route.url.replace(/:(\w+)|\*/g, (_match, name) => getParameter(name));
    const hasBody = route.method !== 'GET';
    const response = await fetch(`${url}${urlPath}?${query}`, {
      method: route.method,
      redirect: 'manual',
      headers: {
        ...credential.headers,
        'content-type':
          contentType ?? (isForm ? 'application/x-www-form-urlencoded' : 'application/json'),
      },
      ...(hasBody && {
        body:
          body instanceof Uint8Array ? body : serialiseFields({ ...body, ...credential.fields }),
      }),
    });
    return {
      status: response.status,
      location: response.headers.get('location'),
      text: await response.text(),
    };
  }

  async function dispose() {
    await application.close();
    await database.drop();
    await rm(storageDirectory, { recursive: true });
  }

  return { url, database, routes, createSessionCredential, callRoute, dispose };
}
