import fastifyCsrfProtection from '@fastify/csrf-protection';
import fastifyHelmet, { type FastifyHelmetOptions } from '@fastify/helmet';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { sendErrorPage } from './error-page.tsx';
import { readFormValues } from './forms.ts';
import { ROSTER_PATH } from './paths.ts';

const HELMET_OPTIONS = {
  // Without Helmet's `upgrade-insecure-requests`, which would break the pages over plain HTTP.
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'none'"],
      baseUri: ["'none'"],
      frameAncestors: ["'none'"],
      formAction: ["'self'"],
      fontSrc: ["'self'"],
      imgSrc: ["'self'"],
      styleSrc: ["'self'"],
    },
  },
  strictTransportSecurity: { includeSubDomains: false },
} satisfies FastifyHelmetOptions;

/** A sibling subdomain can plant a matching cookie, so its forms count as having no token. */
function getCsrfToken({ body, headers }: FastifyRequest): string | undefined {
  return headers['sec-fetch-site']?.endsWith('-site') ? undefined : readFormValues(body)._csrf;
}

/** Gives every roster route security headers and HTML errors, and every form a CSRF check. */
export async function registerRosterSecurity(server: FastifyInstance): Promise<void> {
  server.addHook('onRoute', (route) => {
    if (!route.url.startsWith(ROSTER_PATH)) return;
    route.config = { ...route.config, bodyFormat: 'form' };
    route.helmet = HELMET_OPTIONS;
    route.errorHandler = (error, _request, reply) => sendErrorPage(reply, error);
    if (route.method === 'POST') route.preHandler = server.csrfProtection;
  });
  await server.register(fastifyHelmet, { global: false });
  await server.register(fastifyCsrfProtection, {
    cookieKey: 'plotside_csrf',
    getToken: getCsrfToken,
  });
}
