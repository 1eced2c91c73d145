import { createDocument } from 'zod-openapi';

import { clientMessageSchema } from '../realtime/schemas.js';
import { guardPaths } from './guard-paths.js';
import { integrationPaths } from './integration-paths.js';
import { monitoringPaths } from './monitoring-paths.js';

export function createOpenApiDocument(): ReturnType<typeof createDocument> {
  return createDocument(
    {
      openapi: '3.1.0',
      info: {
        title: 'Watchpost API',
        version: '1.0.0',
        description:
          "The guard API serves the Watchpost app, and the integration API the main app's backend.",
      },
      paths: { ...guardPaths, ...integrationPaths, ...monitoringPaths },
      components: {
        schemas: { ClientMessage: clientMessageSchema },
        securitySchemes: {
          sessionToken: { type: 'http', scheme: 'bearer', description: 'From `POST /sessions`.' },
          integrationApiKey: {
            type: 'http',
            scheme: 'bearer',
            description: 'The value of `INTEGRATION_API_KEY`.',
          },
        },
      },
    },
    {
      // zod repeats each standard `format` as a long regular expression.
      override: ({ jsonSchema }) => {
        if (jsonSchema.format === 'uuid' || jsonSchema.format === 'date-time') {
          delete jsonSchema.pattern;
        }
      },
    }
  );
}
