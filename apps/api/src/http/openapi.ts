import type { INestApplication } from '@nestjs/common';
import { DocumentBuilder, SwaggerModule, type OpenAPIObject } from '@nestjs/swagger';
import { API_PREFIX, IDEMPOTENCY_HEADER, ORGANIZATION_HEADER } from '@toeboard/contracts';
import { cleanupOpenApiDoc } from 'nestjs-zod';

function buildDocument(app: INestApplication): OpenAPIObject {
  const schema = { type: 'string', format: 'uuid' };
  const config = new DocumentBuilder()
    .setTitle('Toeboard')
    .setVersion('1')
    .setOpenAPIVersion('3.1.0')
    .addBearerAuth()
    .addGlobalParameters(
      { name: ORGANIZATION_HEADER, in: 'header', required: false, schema },
      { name: IDEMPOTENCY_HEADER, in: 'header', required: false, schema },
    )
    .build();
  return cleanupOpenApiDoc(SwaggerModule.createDocument(app, config));
}

/** Serves the OpenAPI document, which is generated from the contracts on first request. */
export function serveOpenApi(app: INestApplication): void {
  SwaggerModule.setup(API_PREFIX, app, () => buildDocument(app), {
    ui: false,
    raw: ['json'],
    jsonDocumentUrl: `${API_PREFIX}/openapi.json`,
  });
}
