import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import { selectProjectView } from '../../src/store/selectors/viewSelectors';
import { startDevice } from './device';
import { createPlan } from './plan';

export const PUSH = 'POST /sync';
export const PULL = 'GET /sync';
export const REFRESH = 'POST /auth/refresh';

function getRoute({ method, path }) {
  return `${method} ${path}`;
}

/** A started device whose plan has reached the server, with an empty request log. */
export async function startSyncedDevice(plan = { tasks: ['A', 'B'] }, options) {
  const device = await startDevice(options);
  const ids = createPlan(device, plan);
  await flushMicrotasks();
  device.services.server.requests.length = 0;
  return { device, ...ids };
}

/** Resolves when the syncs that the change itself starts have ended. */
export async function setOnline(device, isOnline) {
  device.services.connectivity.setOnline(isOnline);
  await flushMicrotasks();
}

export async function restartDevice(device) {
  device.terminate();
  device.start();
  await flushMicrotasks();
}

export function listTitles(device, projectId) {
  return device.select(selectProjectView, projectId).graph.tasks.map(({ title }) => title);
}

/** Returns the titles that a newly signed-in device pulls. */
export async function listServerTitles({ backend }, projectId) {
  const device = await startDevice({ backend });
  device.stop();
  return listTitles(device, projectId);
}

export function listRequests(device, route) {
  return device.services.server.requests.filter((request) => getRoute(request) === route);
}

/** Passes the requests to `route` through `intercept`, and returns a function that ends that. */
export function interceptRoute({ services: { server } }, route, intercept) {
  const { interceptRequest } = server;
  server.interceptRequest = async (request, respond) =>
    (getRoute(request) === route ? intercept : interceptRequest)(request, respond);
  return () => Object.assign(server, { interceptRequest });
}

/** An interceptor for a request that the server handles, and whose response never arrives. */
export function loseResponse(_request, respond) {
  respond();
  throw new Error('timeout of 15000ms exceeded');
}

/** The server handles the next request to `route`. The returned function delivers its response. */
export function delayNextResponse(device, route) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const stopIntercepting = interceptRoute(device, route, async (_request, respond) => {
    stopIntercepting();
    const response = respond();
    await released;
    return response;
  });
  return async function deliverResponse() {
    release();
    await flushMicrotasks();
  };
}
