import {subscribe} from 'node:diagnostics_channel';

/** Returns a list that fills with the routes of the servers that start later. Unlike the OpenAPI document, it has hidden routes. */
export function recordRoutes() {
  const routes = [];
  subscribe('fastify.initialization', ({fastify}) =>
    fastify.addHook('onRoute', route => {
      const methods = [route.method].flat().filter(name => name !== 'HEAD');
      routes.push(...methods.map(method => ({...route, method})));
    }),
  );
  return routes;
}
