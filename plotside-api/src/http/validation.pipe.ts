import type { ArgumentMetadata, PipeTransform } from '@nestjs/common';
import { idSchema, parseInput } from '@plotside/core';
import type { z } from 'zod';

/** Parses each argument with the zod `schema` of its decorator. A path parameter defaults to an id. */
export class SchemaValidationPipe implements PipeTransform {
  transform(value: unknown, { type, data, schema }: ArgumentMetadata): unknown {
    if (schema) return parseInput(schema as z.ZodType, value, data ?? type);
    return type === 'param' && data ? parseInput(idSchema, value, data) : value;
  }
}
