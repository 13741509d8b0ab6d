import { formatCount } from '@plotside/core';
import { hash } from 'node:crypto';
import { HttpStatus, Injectable } from '@nestjs/common';
import { minutes } from '@nestjs/throttler';
import { AdministratorsService } from '../../auth/administrators.service.ts';
import { Database } from '../../database/database.ts';
import { RateLimitStorage } from '../../rate-limit/rate-limit.storage.ts';
import { FieldError } from '../http/forms.ts';

const MAX_ATTEMPT_COUNT = 10;
const ATTEMPT_WINDOW_MS = minutes(15);

interface PasswordAttempt {
  email: string;
  password: string;
  clientAddress: string;
}

/** Limits guesses per account and client address, so that a stranger cannot lock an account. */
@Injectable()
export class PasswordVerifier {
  private readonly counters: RateLimitStorage;

  constructor(
    private readonly administrators: AdministratorsService,
    database: Database,
  ) {
    this.counters = new RateLimitStorage(database);
  }

  /** Returns the administrator's id, or throws a `FieldError` for the `password` field. */
  async verifyAttempt(
    { email, password, clientAddress }: PasswordAttempt,
    mismatchMessage: string,
  ): Promise<string> {
    const key = `password:${hash('sha256', `${clientAddress} ${email}`)}`;
    const counter = await this.counters.increment(key, ATTEMPT_WINDOW_MS, MAX_ATTEMPT_COUNT);
    if (counter.isBlocked) {
      const delay = formatCount(Math.ceil(counter.timeToExpire / 60), 'minute');
      const message = `Too many wrong passwords. Try again in ${delay}.`;
      throw new FieldError('password', message, HttpStatus.TOO_MANY_REQUESTS);
    }
    const administratorId = await this.administrators.verifyPassword(email, password);
    if (!administratorId) throw new FieldError('password', mismatchMessage);
    await this.counters.resetCounter(key);
    return administratorId;
  }
}
