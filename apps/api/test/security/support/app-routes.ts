import { RequestMethod, type INestApplication } from '@nestjs/common';
import { METHOD_METADATA, PATH_METADATA } from '@nestjs/common/constants';
import { MetadataScanner, ModulesContainer } from '@nestjs/core';
import { MESSAGE_METADATA } from '@nestjs/websockets/constants';
import { API_PREFIX } from '@toeboard/contracts';
import path from 'node:path';
import type { ApiClient } from '../../support';

interface JsonSchema {
  $ref?: string;
  format?: string;
  properties?: Record<string, JsonSchema>;
  additionalProperties?: JsonSchema;
  items?: JsonSchema;
  anyOf?: JsonSchema[];
}

interface Operation {
  parameters?: { name: string; in: string; schema: JsonSchema }[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
}

interface OpenApiDocument {
  paths: Record<string, Record<string, Operation>>;
  components: { schemas: Record<string, JsonSchema> };
}

function getRouteName(owner: object, handler: object): string | undefined {
  const eventName: string | undefined = Reflect.getMetadata(MESSAGE_METADATA, handler);
  if (eventName) return `SOCKET ${eventName}`;
  const method: RequestMethod | undefined = Reflect.getMetadata(METHOD_METADATA, handler);
  if (method === undefined) return undefined;
  const segments = [owner, handler].map((target) => Reflect.getMetadata(PATH_METADATA, target));
  return `${RequestMethod[method]} ${path.posix.join('/', ...segments, '.')}`;
}

/** Lists each handler of the running `app`, as `GET /tasks/:id` or `SOCKET portal:join`. */
export function listRoutes(app: INestApplication): string[] {
  const wrappers = [...app.get(ModulesContainer).values()].flatMap((module) => [
    ...module.controllers.values(),
    ...module.providers.values(),
  ]);
  return wrappers.flatMap(({ metatype }) => {
    if (!metatype?.prototype) return [];
    const methodNames = new MetadataScanner().getAllMethodNames(metatype.prototype);
    return methodNames.flatMap((name) => getRouteName(metatype, metatype.prototype[name]) ?? []);
  });
}

function findIdFieldNames(document: OpenApiDocument, schema: JsonSchema, name: string): string[] {
  if (schema.format === 'uuid' || /Ids?$/.test(name)) return [name];
  const referenced = schema.$ref && document.components.schemas[path.posix.basename(schema.$ref)];
  const unnamed = [referenced, schema.items, schema.additionalProperties, ...(schema.anyOf ?? [])];
  return [
    ...unnamed.flatMap((child) => (child ? findIdFieldNames(document, child, name) : [])),
    ...Object.entries(schema.properties ?? {}).flatMap(([childName, child]) =>
      findIdFieldNames(document, child, childName),
    ),
  ];
}

/** Lists each id in a query or a JSON body of the server's OpenAPI document, as `GET /tasks portalId`. */
export async function listIdFields(client: ApiClient): Promise<string[]> {
  const document = await client.get<OpenApiDocument>('/openapi.json');
  return Object.entries(document.paths).flatMap(([template, operations]) =>
    Object.entries(operations).flatMap(([method, { parameters = [], requestBody }]) => {
      const routePath = template.replace(API_PREFIX, '').replace(/\{(\w+)\}/g, ':$1');
      const body = { name: '', schema: requestBody?.content['application/json']?.schema ?? {} };
      return [body, ...parameters.filter((parameter) => parameter.in === 'query')]
        .flatMap(({ name, schema }) => findIdFieldNames(document, schema, name))
        .map((name) => `${method.toUpperCase()} ${routePath} ${name}`);
    }),
  );
}
