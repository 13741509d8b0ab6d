/** Who acts for an organisation. `actorName` is what the audit columns record. */
export interface Actor {
  orgId: string;
  actorName: string;
}

export interface ApiKeyPrincipal extends Actor {
  kind: 'apiKey';
}

/** A signed-in administrator, whose `actorName` is their email address. */
export interface SessionPrincipal extends Actor {
  kind: 'session';
  administratorId: string;
  orgName: string;
}

/** An approved device that presented its token. */
export interface DevicePrincipal {
  kind: 'device';
  orgId: string;
  deviceId: string;
}

/** An enrolment secret, or the token of a device that is not approved. It only reads its state. */
export interface EnrolmentPrincipal {
  kind: 'enrolment';
  deviceId: string;
  /** The device token, if the credential is the enrolment secret. */
  token?: string;
}

export type Principal = ApiKeyPrincipal | SessionPrincipal | DevicePrincipal | EnrolmentPrincipal;

declare module 'fastify' {
  interface FastifyRequest {
    principal?: Principal;
  }
}
