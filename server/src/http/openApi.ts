import {errorReply} from '@credit-book/core';
import Fastify, {type RouteOptions} from 'fastify';
import * as z from 'zod';
import manifest from '../../package.json' with {type: 'json'};
import type {Api} from './api';

/** On an instance of its own, so that a server that is never asked loads none of this. */
async function describe(routes: readonly RouteOptions[]): Promise<string> {
  const {default: swagger} = await import('@fastify/swagger');
  const {jsonSchemaTransform} = await import('fastify-type-provider-zod');
  const scribe = Fastify({exposeHeadRoutes: false});
  scribe.setValidatorCompiler(() => () => true);
  scribe.setSerializerCompiler(() => String);
  await scribe.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Credit Book', version: manifest.version},
      components: {securitySchemes: {bearer: {type: 'http', scheme: 'bearer'}}},
    },
    transform: jsonSchemaTransform,
  });
  for (const {method, url, schema, config, handler} of routes) {
    const response = {
      ...(schema?.response ?? {200: z.unknown()}),
      default: errorReply,
    };
    const security = config?.action === 'public' ? [] : [{bearer: []}];
    scribe.route({
      method,
      url,
      handler,
      schema: {...schema, response, security},
    });
  }
  await scribe.ready();
  return JSON.stringify(scribe.swagger());
}

/** Describes every route added after it that has a summary. */
export function openApiRoute(api: Api): void {
  const routes: RouteOptions[] = [];
  api.addHook('onRoute', route => {
    if (route.schema?.summary && route.method !== 'HEAD') routes.push(route);
  });
  let document: Promise<string> | undefined;
  api.get(
    '/openapi.json',
    {config: {action: 'public'}, schema: {summary: 'This description'}},
    (_request, reply) => {
      reply.type('application/json');
      return (document ??= describe(routes));
    },
  );
}
