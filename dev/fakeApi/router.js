import { Buffer } from 'node:buffer';
import { ApiError } from './apiError';
import { matchesSchema } from './openApi';
import { ROUTES } from './routes';

const MAX_BODY_BYTES = 1024 * 1024;

function authenticateRequest(state, headers) {
  const accessToken = /^Bearer (.+)$/.exec(headers.authorization)?.[1];
  const session = state.sessions.findSession(accessToken);
  if (!session) throw new ApiError('unauthorized', 'The access token is missing or not valid.');
  return session.account;
}

function parseBody(schemaName, input) {
  const json = JSON.stringify(input ?? null);
  if (Buffer.byteLength(json) > MAX_BODY_BYTES) {
    throw new ApiError('request_too_large', 'The request body can be at most 1 MiB.');
  }
  const body = JSON.parse(json);
  if (!matchesSchema(schemaName, body)) {
    throw new ApiError('invalid_request', `The body does not match the ${schemaName} schema.`);
  }
  return body;
}

/** Runs the request's route. Bodies pass through JSON, so callers share no object with the fake. */
export function routeRequest(state, { method, path, query, headers, body }) {
  try {
    const routeKey = `${method.toUpperCase()} ${path}`;
    const route = ROUTES[routeKey];
    if (!route) throw new ApiError('not_found', `There is no route ${routeKey}.`);
    const response = route.handle({
      state,
      query: query ?? {},
      account: route.isPublic ? null : authenticateRequest(state, headers ?? {}),
      body: route.schema && parseBody(route.schema, body),
    });
    return JSON.parse(JSON.stringify(response));
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { status: error.status, body: { code: error.code, message: error.message } };
  }
}
