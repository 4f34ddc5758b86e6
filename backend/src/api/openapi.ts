import { BRAND } from '@aaiye/rules/brand';
import { type Access, API_PREFIX, type Endpoint } from '@aaiye/schemas/endpoint';
import { errorBody } from '@aaiye/schemas/error';
import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiContentObject,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
} from 'zod-openapi';

import { idempotencyKey } from './route';

const AUDIENCES: Record<Access, Pick<ZodOpenApiOperationObject, 'description' | 'security'>> = {
  public: { description: 'For anyone.', security: [] },
  optional: {
    description: 'For anyone; a token makes it personal.',
    security: [{}, { token: [] }],
  },
  user: { description: 'For anyone signed in.', security: [{ token: [] }] },
  staff: { description: 'For the staff concerned, and admins.', security: [{ token: [] }] },
  admin: { description: 'For admins.', security: [{ token: [] }] },
};

function contentOf(schema: z.ZodType): ZodOpenApiContentObject {
  return { [schema instanceof z.ZodFile ? '*/*' : 'application/json']: { schema } };
}

function operationOf(endpoint: Endpoint): ZodOpenApiOperationObject {
  const { summary, access, params, query, body, response, creates, idempotent } = endpoint;
  const conflicts = [
    ...(endpoint.conflicts ?? []),
    ...(idempotent ? ['idempotency_key_reused'] : []),
  ];
  const error = contentOf(errorBody);
  return {
    summary,
    ...AUDIENCES[access],
    tags: endpoint.path.split('/').slice(1, 2),
    requestParams: {
      ...(params && { path: params }),
      ...(query && { query }),
      ...(idempotent && { header: z.object({ 'Idempotency-Key': idempotencyKey }) }),
    },
    ...(body && { requestBody: { required: true, content: contentOf(body) } }),
    responses: {
      [creates ? 201 : 200]: { description: 'Done', content: contentOf(response) },
      ...(conflicts.length > 0 && { 409: { description: conflicts.join(', '), content: error } }),
      default: { description: 'Refused or failed', content: error },
    },
  };
}

export function describeApi(endpoints: Endpoint[]): object {
  const paths: ZodOpenApiPathsObject = {};
  for (const endpoint of endpoints) {
    const path = API_PREFIX + endpoint.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [endpoint.method]: operationOf(endpoint) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: `${BRAND.name} API`, version: '1' },
    components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    paths,
  });
}
