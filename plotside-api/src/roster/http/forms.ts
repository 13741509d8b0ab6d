import { createParamDecorator, HttpStatus, type ExecutionContext } from '@nestjs/common';
import { MAX_NAME_LENGTH, nameSchema } from '@plotside/core';
import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';

export type FormValues = Partial<Record<string, string>>;

/** A refusal whose `message` is shown to the administrator beside the field `fieldName`. */
export class FieldError extends Error {
  constructor(
    readonly fieldName: string,
    message: string,
    readonly status = HttpStatus.BAD_REQUEST,
  ) {
    super(message);
  }
}

/** Keeps the text fields of a parsed body or query. */
export function readFormValues(input: unknown): FormValues {
  if (typeof input !== 'object' || input === null) return {};
  return Object.fromEntries(Object.entries(input).filter(([, value]) => typeof value === 'string'));
}

/** Injects the `FormValues` of the body or, for a GET request, of the query. */
export const SubmittedValues = createParamDecorator((_data: unknown, context: ExecutionContext) => {
  const { method, body, query } = context.switchToHttp().getRequest<FastifyRequest>();
  return readFormValues(method === 'POST' ? body : query);
});

export function parseField<Output>(
  values: FormValues,
  fieldName: string,
  schema: z.ZodType<Output>,
  message: string,
): Output {
  const result = schema.safeParse(values[fieldName]);
  if (!result.success) throw new FieldError(fieldName, message);
  return result.data;
}

function normaliseName(name: string): string {
  return name.normalize().replace(/\s+/g, ' ').toLowerCase();
}

/** Refuses a name that differs from one of `takenNames` only in letter case or spacing. */
export function parseName(values: FormValues, takenNames: string[] = []): string {
  const message = values.name?.trim()
    ? `Use at most ${MAX_NAME_LENGTH} printable characters.`
    : 'Enter a name.';
  const name = parseField(values, 'name', nameSchema, message);
  if (takenNames.map(normaliseName).includes(normaliseName(name))) {
    throw new FieldError(
      'name',
      'That name is already in the list. Add something to tell them apart.',
    );
  }
  return name;
}
