import type {} from '@fastify/cookie';
import { Injectable } from '@nestjs/common';
import { ContractError } from '@plotside/core';
import type { FastifyRequest } from 'fastify';
import { ApiKeysService } from './api-keys.service.ts';
import { DeviceCredentialsService } from './device-credentials.service.ts';
import type { Principal } from './principal.ts';
import { SECRET_PREFIXES } from './secrets.ts';
import { SESSION_COOKIE_NAME, SessionsService } from './sessions.service.ts';

export function createCredentialError(): ContractError {
  return new ContractError(
    'invalid_credential',
    'Authorization: The credential is missing, unknown, revoked or of the wrong kind for this route',
  );
}

/** Resolves a request's credential, and stores the result in `request.principal`. */
@Injectable()
export class Authenticator {
  constructor(
    private readonly apiKeys: ApiKeysService,
    private readonly deviceCredentials: DeviceCredentialsService,
    private readonly sessions: SessionsService,
  ) {}

  async identifyBearer(request: FastifyRequest): Promise<Principal | undefined> {
    const secret = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (secret) request.principal ??= await this.verifySecret(secret);
    return request.principal;
  }

  async identifySession(request: FastifyRequest): Promise<Principal | undefined> {
    const token = request.cookies[SESSION_COOKIE_NAME];
    if (token) request.principal = await this.sessions.verifyToken(token);
    return request.principal;
  }

  private verifySecret(secret: string): Promise<Principal | undefined> | undefined {
    switch (secret.slice(0, secret.indexOf('_') + 1)) {
      case SECRET_PREFIXES.deviceToken:
        return this.deviceCredentials.verifyToken(secret);
      case SECRET_PREFIXES.enrolmentSecret:
        return this.deviceCredentials.verifyEnrolmentSecret(secret);
      case SECRET_PREFIXES.apiKey:
        return this.apiKeys.verifyKey(secret);
      default:
        return undefined;
    }
  }
}
