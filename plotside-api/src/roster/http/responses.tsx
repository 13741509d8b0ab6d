import { HttpStatus } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import type { VNode } from 'preact';
import { render } from 'preact-render-to-string';
import { PageContext, type RefusedForm } from '../ui/page-context.ts';
import { getCookieOptions } from './cookies.ts';
import { FieldError, type FormValues } from './forms.ts';

export const HTML_CONTENT_TYPE = 'text/html; charset=utf-8';
const CONFIRMATION_COOKIE_NAME = 'plotside_confirmation';

/** Shown once, after a redirect. The cookie holds only the key. */
const CONFIRMATIONS = {
  signedOut: 'You have signed out.',
  passwordChanged: 'Password changed. You are signed out everywhere else.',
  deviceApproved: 'Device approved. The phone moves on within a few seconds.',
  deviceDenied: 'Device denied. The phone now shows “Device not approved”.',
  deviceDecided: 'That code has already been dealt with. This is its device.',
  deviceRevoked: 'Device revoked. The app locks when the phone next has signal.',
  renamed: 'Name saved.',
  memberAdded: 'Member added. Phones list them after their next sync.',
  memberDeactivated: 'Member deactivated. Their entries are kept.',
  memberReactivated: 'Member reactivated.',
  administratorRemoved: 'Administrator removed and signed out.',
  keyRevoked: 'API key revoked.',
};

interface Redirect {
  location: string;
  confirmation?: keyof typeof CONFIRMATIONS;
}

export type RosterResponse = VNode | Redirect | { page: VNode; refusedForm: RefusedForm };

export function redirectTo(location: string, confirmation?: Redirect['confirmation']): Redirect {
  return { location, confirmation };
}

/** If `submit` throws a `FieldError`, shows `createFormPage` with the error and the typed text. */
export async function handleForm(
  values: FormValues,
  createFormPage: () => VNode | Promise<VNode>,
  submit: () => Promise<RosterResponse>,
): Promise<RosterResponse> {
  try {
    return await submit();
  } catch (error) {
    if (!(error instanceof FieldError)) throw error;
    return { page: await createFormPage(), refusedForm: { values, error } };
  }
}

export function renderDocument(
  reply: FastifyReply,
  page: VNode,
  refusedForm?: RefusedForm,
): string {
  const { request } = reply;
  const cookieOptions = getCookieOptions(request);
  const confirmationKey = request.cookies[CONFIRMATION_COOKIE_NAME];
  if (confirmationKey) reply.clearCookie(CONFIRMATION_COOKIE_NAME, cookieOptions);
  const context = {
    session: request.principal?.kind === 'session' ? request.principal : undefined,
    csrfToken: reply.generateCsrf(cookieOptions),
    confirmation: Object.entries(CONFIRMATIONS).find(([key]) => key === confirmationKey)?.[1],
    refusedForm,
  };
  return `<!doctype html>${render(<PageContext.Provider value={context}>{page}</PageContext.Provider>)}`;
}

/** Sets the status and headers of `response` on `reply`, and returns its body. */
export function applyResponse(reply: FastifyReply, response: RosterResponse): string {
  if ('location' in response) {
    if (response.confirmation) {
      const options = { ...getCookieOptions(reply.request), maxAge: 60 };
      reply.setCookie(CONFIRMATION_COOKIE_NAME, response.confirmation, options);
    }
    reply.status(HttpStatus.SEE_OTHER).header('location', response.location);
    return '';
  }
  const { page, refusedForm } = 'page' in response ? response : { page: response };
  reply.status(refusedForm?.error.status ?? HttpStatus.OK).type(HTML_CONTENT_TYPE);
  return renderDocument(reply, page, refusedForm);
}
