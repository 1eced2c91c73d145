import { expect } from 'vitest';
import type { z } from 'zod';
import type { ZodOpenApiPathItemObject, ZodOpenApiResponseObject } from 'zod-openapi';

import { guardPaths } from '../../src/openapi/guard-paths.js';
import { integrationPaths } from '../../src/openapi/integration-paths.js';
import { monitoringPaths } from '../../src/openapi/monitoring-paths.js';

const METHODS = ['get', 'post', 'put', 'patch', 'delete'] as const;
const PATHS: Record<string, ZodOpenApiPathItemObject> = {
  ...guardPaths,
  ...integrationPaths,
  ...monitoringPaths,
};

export const OPERATIONS = Object.entries(PATHS).flatMap(([pathTemplate, pathItem]) =>
  METHODS.flatMap((method) => {
    const operation = pathItem[method];
    if (!operation) {
      return [];
    }
    return {
      method: method.toUpperCase(),
      pathTemplate,
      pathPattern: new RegExp(`^${fillPath(pathTemplate, '[^/]+')}(\\?|$)`),
      credential: Object.keys(operation.security?.[0] ?? {})[0],
      responses: operation.responses as Record<number, ZodOpenApiResponseObject | undefined>,
    };
  })
);

export function fillPath(pathTemplate: string, id: string) {
  return pathTemplate.replace(/\{\w+\}/, id);
}

/** Fails unless the contract lists the response's status, media type and exact fields. */
export function assertMatchesContract(
  method: string,
  path: string,
  response: Response,
  body: unknown
) {
  const operation = OPERATIONS.find(
    (item) => item.method === method && item.pathPattern.test(path)
  );
  if (!operation) {
    return;
  }
  const description = `${method} ${path} ${response.status}`;
  const documented = operation.responses[response.status];
  expect(documented, description).toBeDefined();

  const [mediaType = ''] = response.headers.get('Content-Type')?.split(';') ?? [];
  const schema = documented?.content?.[mediaType]?.schema as z.ZodType | undefined;
  expect(body, description).toStrictEqual(schema?.parse(body));
}
