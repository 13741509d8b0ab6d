import { Get, Post, Res } from '@nestjs/common';
import { minutes } from '@nestjs/throttler';
import type { FastifyReply } from 'fastify';
import type { VNode } from 'preact';
import { z } from 'zod';
import { AdministratorsService, emailSchema } from '../../auth/administrators.service.ts';
import { AllowPublic, CurrentPrincipal } from '../../auth/auth.decorators.ts';
import type { Actor } from '../../auth/principal.ts';
import { SESSION_COOKIE_NAME, SessionsService } from '../../auth/sessions.service.ts';
import { LimitRate } from '../../rate-limit/rate-limit.decorators.ts';
import { getCookieOptions } from '../http/cookies.ts';
import { parseField, SubmittedValues, type FormValues } from '../http/forms.ts';
import { createPath, resolveReturnPath } from '../http/paths.ts';
import { handleForm, redirectTo, type RosterResponse } from '../http/responses.tsx';
import { RosterController } from '../http/roster.decorators.ts';
import { AccountPage, MIN_PASSWORD_LENGTH, SignInPage } from './account.pages.tsx';
import { PasswordVerifier } from './password-verifier.ts';

/** Pasting adds spaces, and keyboards differ in how they compose accents. */
const passwordSchema = z.string().trim().normalize().min(1);

@RosterController()
export class AccountController {
  constructor(
    private readonly administrators: AdministratorsService,
    private readonly passwordVerifier: PasswordVerifier,
    private readonly sessions: SessionsService,
  ) {}

  @Get('sign-in')
  @AllowPublic()
  showSignIn(@SubmittedValues() values: FormValues): VNode {
    return <SignInPage returnPath={resolveReturnPath(values.next)} />;
  }

  @Post('sign-in')
  @AllowPublic()
  @LimitRate({ name: 'sign-in', limit: 60, windowMs: minutes(1) })
  signIn(
    @SubmittedValues() values: FormValues,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<RosterResponse> {
    return handleForm(
      values,
      () => this.showSignIn(values),
      async () => {
        const email = parseField(values, 'email', emailSchema, 'Enter your email address.');
        const password = parseField(values, 'password', passwordSchema, 'Enter your password.');
        const administratorId = await this.passwordVerifier.verifyAttempt(
          { email, password, clientAddress: reply.request.ip },
          'That email address and password don’t match.',
        );
        await this.startSession(reply, administratorId);
        return redirectTo(resolveReturnPath(values.next));
      },
    );
  }

  @Post('sign-out')
  async signOut(@Res({ passthrough: true }) reply: FastifyReply): Promise<RosterResponse> {
    await this.sessions.deleteSession(reply.request.cookies[SESSION_COOKIE_NAME] ?? '');
    reply.clearCookie(SESSION_COOKIE_NAME, getCookieOptions(reply.request));
    return redirectTo(createPath('sign-in'), 'signedOut');
  }

  @Get('account')
  showAccount(@CurrentPrincipal() { actorName }: Actor): VNode {
    return <AccountPage email={actorName} />;
  }

  @Post('account')
  changePassword(
    @CurrentPrincipal() actor: Actor,
    @SubmittedValues() values: FormValues,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<RosterResponse> {
    return handleForm(
      values,
      () => this.showAccount(actor),
      async () => {
        const password = parseField(
          values,
          'password',
          passwordSchema,
          'Enter your current password.',
        );
        const newPassword = parseField(
          values,
          'newPassword',
          passwordSchema.min(MIN_PASSWORD_LENGTH),
          `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
        );
        parseField(
          values,
          'repeatedPassword',
          passwordSchema.pipe(z.literal(newPassword)),
          'The two new passwords differ.',
        );
        const administratorId = await this.passwordVerifier.verifyAttempt(
          { email: actor.actorName, password, clientAddress: reply.request.ip },
          'That isn’t your current password.',
        );
        await this.administrators.setPassword(actor.actorName, newPassword);
        await this.startSession(reply, administratorId);
        return redirectTo(createPath('account'), 'passwordChanged');
      },
    );
  }

  private async startSession(reply: FastifyReply, administratorId: string): Promise<void> {
    const token = await this.sessions.createSession(administratorId);
    reply.setCookie(SESSION_COOKIE_NAME, token, getCookieOptions(reply.request));
  }
}
