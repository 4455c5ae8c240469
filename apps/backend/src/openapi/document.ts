import {
  OpenAPIRegistry,
  OpenApiGeneratorV31,
  type RouteConfig,
  type ZodContentObject,
} from '@asteasolutions/zod-to-openapi';
import type { z } from 'zod';
import { errorResponseSchema } from '../validators/error.validator.js';
import { operations, type Operation } from './operations.js';

function buildJsonContent(schema: z.ZodType): ZodContentObject {
  return { 'application/json': { schema } };
}

function buildRouteConfig(operationId: string, operation: Operation): RouteConfig {
  const { method, path, isPublic, params, query, body, multipartBody, response } = operation;
  const content = multipartBody
    ? { 'multipart/form-data': { schema: multipartBody } }
    : body && buildJsonContent(body);
  const successResponse: RouteConfig['responses'] = response
    ? { 200: { description: 'Success', content: buildJsonContent(response) } }
    : { 204: { description: 'Success' } };

  return {
    operationId,
    method,
    path,
    security: isPublic ? [] : [{ sessionToken: [] }],
    request: { params, query, body: content && { required: true, content } },
    responses: {
      ...successResponse,
      default: { description: 'Error', content: buildJsonContent(errorResponseSchema) },
    },
  };
}

export function buildOpenApiDocument(): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'sessionToken', { type: 'http', scheme: 'bearer' });
  for (const [operationId, operation] of Object.entries(operations)) {
    registry.registerPath(buildRouteConfig(operationId, operation));
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: {
      title: 'Moonlap API',
      version: '1.0.0',
      description: 'String lengths count graphemes, after trimming.',
    },
  });
}
