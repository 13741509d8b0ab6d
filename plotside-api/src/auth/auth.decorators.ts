import {
  applyDecorators,
  createParamDecorator,
  SetMetadata,
  type ExecutionContext,
} from '@nestjs/common';
import { ApiSecurity } from '@nestjs/swagger';
import type { FastifyRequest } from 'fastify';
import type { Principal } from './principal.ts';

export const ACCESS_RULE_KEY = 'plotside:accessRule';
export type AccessRule = 'public' | Principal['kind'][];

type AccessDecorator = ClassDecorator & MethodDecorator;

function setAccessRule(rule: AccessRule, ...securitySchemes: string[]): AccessDecorator {
  return applyDecorators(
    SetMetadata(ACCESS_RULE_KEY, rule),
    ...securitySchemes.map((scheme) => ApiSecurity(scheme)),
  );
}

// A route with none of these decorators, on its method or its controller, refuses every request.

export function AllowPublic(): AccessDecorator {
  return setAccessRule('public');
}

export function RequireApiKey(): AccessDecorator {
  return setAccessRule(['apiKey'], 'apiKey');
}

export function RequireDeviceToken(): AccessDecorator {
  return setAccessRule(['device'], 'deviceToken');
}

/** Accepts an enrolment secret, or the token of a device in any state. */
export function RequireEnrolment(): AccessDecorator {
  return setAccessRule(['enrolment', 'device'], 'enrolmentSecret', 'deviceToken');
}

/** Accepts an administrator's session cookie. */
export function RequireSession(): AccessDecorator {
  return setAccessRule(['session']);
}

/** Injects the `Principal` that the route's access rule admitted. */
export const CurrentPrincipal = createParamDecorator(
  (_data: unknown, context: ExecutionContext) =>
    context.switchToHttp().getRequest<FastifyRequest>().principal,
);
