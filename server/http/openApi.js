import swagger from '@fastify/swagger';
import {toJsonSchema} from '@valibot/to-json-schema';
import {version} from '../version.js';
import {replies} from './replies.js';

function convert(schema) {
  // Checks written as functions, such as "the end is after the start", have no JSON Schema form.
  const converted = toJsonSchema(schema, {errorMode: 'ignore'});
  delete converted.$schema;
  return converted;
}

function describeRoute({schema, url, route}) {
  if (!schema?.summary) {
    return {url, schema: {hide: true}};
  }
  const {summary, body, querystring} = schema;
  const {reply, status, signedIn} = route.config;
  return {
    url,
    schema: {
      summary,
      security: signedIn ? [{token: []}] : [],
      ...(body && {body: convert(body)}),
      ...(querystring && {querystring: convert(querystring)}),
      response: {
        [status]: {
          description: 'Done',
          ...(reply ? convert(reply) : {type: 'null'}),
        },
        default: {description: 'Refused', ...convert(replies.error)},
      },
    },
  };
}

/** Serves /openapi.json, made from the schemas of the routes that are declared after this. */
async function serveOpenApi(app) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Virtual Buzzer', version},
      components: {securitySchemes: {token: {type: 'http', scheme: 'bearer'}}},
    },
    transform: describeRoute,
  });
  app.get('/openapi.json', async () => app.swagger());
}

export {serveOpenApi};
