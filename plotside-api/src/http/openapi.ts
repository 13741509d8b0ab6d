import { applyDecorators, HttpCode, HttpStatus, type INestApplication } from '@nestjs/common';
import {
  ApiBody,
  ApiConsumes,
  ApiOperation,
  ApiResponse,
  DocumentBuilder,
  SwaggerModule,
} from '@nestjs/swagger';
import { errorResponseSchema } from '@plotside/core';
import { z } from 'zod';

const BINARY_SCHEMA = { type: 'string', format: 'binary' };

function describeOperation(summary: string): MethodDecorator {
  return applyDecorators(
    ApiOperation({ summary }),
    ApiResponse({ status: 'default', description: 'Error', standardSchema: errorResponseSchema }),
  );
}

/** Sets a JSON route's success status, and documents it with its response. */
export function DescribeRoute(
  summary: string,
  responseSchema: z.ZodType,
  status = HttpStatus.OK,
): MethodDecorator {
  return applyDecorators(
    HttpCode(status),
    describeOperation(summary),
    ApiResponse({ status, description: 'Success', standardSchema: responseSchema }),
  );
}

export function DescribeBinaryRoute(summary: string, contentType: string): MethodDecorator {
  const content = { [contentType]: { schema: BINARY_SCHEMA } };
  return applyDecorators(
    describeOperation(summary),
    ApiResponse({ status: HttpStatus.OK, description: 'Success', content }),
  );
}

export function DescribeBinaryBody(contentType: string): MethodDecorator {
  return applyDecorators(ApiConsumes(contentType), ApiBody({ schema: BINARY_SCHEMA }));
}

/** Serves the document at `/openapi.json`. It is generated on the first request. */
export function registerOpenApi(application: INestApplication): void {
  const bearerScheme = { type: 'http', scheme: 'bearer' } as const;
  const config = new DocumentBuilder()
    .setTitle('Plotside API')
    .setVersion('1')
    .addSecurity('apiKey', bearerScheme)
    .addSecurity('deviceToken', bearerScheme)
    .addSecurity('enrolmentSecret', bearerScheme)
    .build();
  SwaggerModule.setup(
    'openapi',
    application,
    () =>
      SwaggerModule.createDocument(application, config, {
        // Clients parse responses with the same schemas, so the wire format is always their input.
        standardSchemaConverter: (schema) => ({
          schema: z.toJSONSchema(schema as z.ZodType, { io: 'input', target: 'openapi-3.0' }),
        }),
      }),
    { ui: false, raw: ['json'], jsonDocumentUrl: 'openapi.json' },
  );
}
