import { EventEmitter } from 'node:events';
import { WebSocket } from 'ws';
import { createFakeApi } from '../../dev/fakeApi/createFakeApi';
import { startGoServer } from '../helpers/goServer';

function startFake() {
  let clockOffsetMs = 0;
  const api = createFakeApi({ now: () => Date.now() + clockOffsetMs });
  return {
    sendRequest: async (request) => api.handleRequest(request),
    createAccount: async (account) => api.createAccount(account),
    createSession: async (email) => api.createSession(email),
    setClockOffset: async (offsetMs) => (clockOffsetMs = offsetMs),
    openSocket(accessToken) {
      const events = new EventEmitter();
      const onMessage = (signal) => events.emit('signal', signal);
      api.openSocket({ accessToken, onMessage, onClose: () => events.emit('close') });
      return events;
    },
    stop() {},
  };
}

async function startGo() {
  const server = await startGoServer();

  async function sendRequest({ method, path, query, headers, body }) {
    const response = await fetch(`${server.url}${path}?${new URLSearchParams(query)}`, {
      method,
      headers: { 'content-type': 'application/json', ...headers },
      body: JSON.stringify(body),
    });
    return { status: response.status, body: JSON.parse((await response.text()) || 'null') };
  }

  async function callDevRoute(name, body) {
    const response = await sendRequest({ method: 'POST', path: `/dev/${name}`, body });
    if (response.status !== 200) throw new Error(`POST /dev/${name}: ${response.body.message}`);
    return response.body;
  }

  return {
    sendRequest,
    createAccount: (account) => callDevRoute('accounts', { password: 'test-password', ...account }),
    createSession: (email) => callDevRoute('sessions', { email }),
    setClockOffset: (offsetMs) => callDevRoute('clock', { offsetMs }),
    openSocket(accessToken) {
      const events = new EventEmitter();
      new WebSocket(`${server.url}/sync/events`, ['bearer', accessToken])
        .on('message', (data) => events.emit('signal', JSON.parse(data)))
        // A refused handshake emits `error` and then `close`.
        .on('error', () => {})
        .on('close', () => events.emit('close'));
      return events;
    },
    stop: server.stop,
  };
}

export const BACKENDS = [
  ['the fake', startFake],
  ['the Go server', startGo],
];

/** Runs a backend around the tests of the enclosing `describe`. The result is filled in by then. */
export function setUpBackend(startBackend) {
  const backend = {};
  beforeAll(async () => Object.assign(backend, await startBackend()));
  afterEach(() => backend.setClockOffset(0));
  afterAll(() => backend.stop());
  return backend;
}
