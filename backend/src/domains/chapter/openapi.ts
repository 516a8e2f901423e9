import { type Endpoint, endpoints, refusal } from '@event-companion/contract';
import { API_PREFIX } from '@event-companion/contract/shared/paths';
import { z } from 'zod';

type Schema = z.core.JSONSchema.JSONSchema;

const BINARY: Schema = { type: 'string', format: 'binary' };

function schemaOf(schema: z.ZodType, io: 'input' | 'output'): Schema {
  const { $schema: _dialect, ...json } = z.toJSONSchema(schema, { io, unrepresentable: 'any' });
  return json;
}

function requestBody({ body, uploadLimit }: Endpoint): object | undefined {
  const schema = body && schemaOf(body, 'input');
  if (!uploadLimit) return schema && { content: { 'application/json': { schema } } };
  const form = { type: 'object', properties: { file: BINARY, ...schema?.properties }, required: ['file'] };
  return { required: true, content: { 'multipart/form-data': { schema: form } } };
}

function success({ output, status }: Endpoint): object {
  if (output === 'redirect') return { 302: { description: 'A redirect' } };
  const content =
    output === 'file' ? { '*/*': { schema: BINARY } } : { 'application/json': { schema: schemaOf(output, 'output') } };
  return { [status ?? 200]: { description: 'Success', content } };
}

function operation(path: string, endpoint: Endpoint): object {
  const query = endpoint.query && schemaOf(endpoint.query, 'input');
  return {
    summary: endpoint.summary,
    description: `Access: ${endpoint.access}.`,
    security: endpoint.access === 'public' ? [] : [{ authToken: [] }],
    parameters: [
      ...[...path.matchAll(/:(\w+)/g)].map(([, name]) => ({
        name,
        in: 'path',
        required: true,
        schema: { type: 'string' },
      })),
      ...Object.entries(query?.properties ?? {}).map(([name, schema]) => ({
        name,
        in: 'query',
        required: query?.required?.includes(name) ?? false,
        schema,
      })),
    ],
    requestBody: requestBody(endpoint),
    responses: {
      ...success(endpoint),
      default: { $ref: '#/components/responses/refusal' },
    },
  };
}

export function openApiDocument(): Record<string, unknown> {
  const paths: Record<string, Record<string, object>> = {};
  for (const [route, endpoint] of Object.entries<Endpoint>(endpoints)) {
    const [method = '', path = ''] = route.split(' ');
    (paths[path.replace(/:(\w+)/g, '{$1}')] ??= {})[method.toLowerCase()] = operation(path, endpoint);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Event Companion', version: '1' },
    servers: [{ url: API_PREFIX }],
    paths,
    components: {
      securitySchemes: { authToken: { type: 'http', scheme: 'bearer' } },
      responses: {
        refusal: { description: 'A refusal', content: { 'application/json': { schema: schemaOf(refusal, 'output') } } },
      },
    },
  };
}
