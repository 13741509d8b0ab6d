import { HttpException, HttpStatus } from '@nestjs/common';
import type { ContractError } from '@plotside/core';
import type { FastifyError, FastifyReply } from 'fastify';
import { CircleAlert } from 'lucide';
import { convertToContractError, sendContractError } from '../../http/errors.ts';
import { MessageCard } from '../ui/content.tsx';
import { PlainLayout } from '../ui/layout.tsx';
import { createPath, ROSTER_PATH } from './paths.ts';
import { HTML_CONTENT_TYPE, renderDocument } from './responses.tsx';

type ErrorText = [title: string, advice: string];

const EXPIRED_FORM_TEXT: ErrorText = [
  'This form has expired',
  'Nothing was changed. Open the page again, with cookies allowed, and send the form once more.',
];

function describeError({ code, status }: ContractError, requestId: string): ErrorText {
  if (code === 'rate_limited') return ['Too many attempts', 'Wait a minute, then try again.'];
  if (status === HttpStatus.NOT_FOUND) {
    return ['Page not found', 'It may have been removed, or belong to another organisation.'];
  }
  if (status < HttpStatus.INTERNAL_SERVER_ERROR) {
    return ['That request was refused', 'Nothing was changed. Open the page again and retry.'];
  }
  return [
    'The server has a problem',
    `Try again in a moment. If it goes on, give this reference to whoever runs the server: ${requestId}`,
  ];
}

function renderErrorPage(reply: FastifyReply, [title, advice]: ErrorText): string {
  return renderDocument(
    reply,
    <PlainLayout title={title}>
      <MessageCard icon={CircleAlert} title={title} headingTag="h1" text={advice}>
        <a class="button secondary" href={ROSTER_PATH}>
          Back to the roster
        </a>
      </MessageCard>
    </PlainLayout>,
  );
}

function redirectToSignIn(reply: FastifyReply): void {
  const { method, url } = reply.request;
  const query = method === 'GET' && url !== ROSTER_PATH ? `?next=${encodeURIComponent(url)}` : '';
  reply.redirect(createPath('sign-in') + query, HttpStatus.SEE_OTHER);
}

/** Takes what a handler throws, and what Fastify's body parsers and the CSRF check raise. */
export function sendErrorPage(reply: FastifyReply, thrownValue: unknown): void {
  const { statusCode, message } = thrownValue as FastifyError;
  if (statusCode === HttpStatus.FORBIDDEN) {
    reply
      .status(statusCode)
      .type(HTML_CONTENT_TYPE)
      .send(renderErrorPage(reply, EXPIRED_FORM_TEXT));
    return;
  }
  const cause = statusCode ? new HttpException(message, statusCode) : thrownValue;
  const error = convertToContractError(cause, reply.request);
  if (error.code === 'invalid_credential') return redirectToSignIn(reply);
  const body = renderErrorPage(reply, describeError(error, reply.request.id));
  sendContractError(reply, error, body, HTML_CONTENT_TYPE);
}
