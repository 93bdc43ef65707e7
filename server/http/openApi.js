import swagger from '@fastify/swagger';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { REFUSALS } from './errors.js';

export const noContent = { 204: z.undefined().describe('Done') };

const refusalSchema = z
  .object({ code: z.enum(Object.keys(REFUSALS)), message: z.string() })
  .meta({ id: 'Refusal' });

const describeRoute = ({ schema, route, ...rest }) =>
  jsonSchemaTransform({
    ...rest,
    schema: {
      ...schema,
      ...route.config?.describedAs,
      security: route.config?.access === 'anyone' ? [] : [{ bearer: [] }],
      response: { ...schema?.response, default: refusalSchema },
    },
  });

/** Lets `app.swagger()` describe the API from the schemas that check it. */
export const describeApi = (app) =>
  app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Lullwren API', version: '1.0.0' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: describeRoute,
    transformObject: jsonSchemaTransformObject,
  });
