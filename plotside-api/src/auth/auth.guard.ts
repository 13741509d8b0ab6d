import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { FastifyRequest } from 'fastify';
import { ACCESS_RULE_KEY, type AccessRule } from './auth.decorators.ts';
import { Authenticator, createCredentialError } from './authenticator.ts';

/** The global guard. It denies access unless the route's access rule admits the credential. */
@Injectable()
export class AuthGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly authenticator: Authenticator,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const targets = [context.getHandler(), context.getClass()];
    const rule =
      this.reflector.getAllAndOverride<AccessRule | undefined>(ACCESS_RULE_KEY, targets) ?? [];
    if (rule === 'public') return true;
    const request = context.switchToHttp().getRequest<FastifyRequest>();
    const principal = rule.includes('session')
      ? await this.authenticator.identifySession(request)
      : await this.authenticator.identifyBearer(request);
    if (!principal || !rule.includes(principal.kind)) throw createCredentialError();
    return true;
  }
}
