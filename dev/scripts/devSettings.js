import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import which from 'which';

const LOOPBACK_ADDRESS = '127.0.0.1';
const DEFAULT_PORTS = { API_PORT: 8080, METRO_PORT: 8081, PREVIEW_PORT: 8082 };

async function readFreePort(env, name) {
  const port = Number(env[name] || DEFAULT_PORTS[name]);
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    throw new Error(`${name} must be a port number, got "${env[name]}".`);
  }
  const listener = createServer().listen(port);
  try {
    await once(listener, 'listening');
  } catch (error) {
    throw new Error(`Port ${port} is not free (${error.code}). Free it, or set ${name}.`);
  }
  await once(listener.close(), 'close');
  return port;
}

function findLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

/** Returns the addresses for `npm run dev`, and throws when a prerequisite is missing. */
export async function readDevSettings(env) {
  if (!which.sync('go', { nothrow: true })) {
    throw new Error('Go is not on PATH. Install Go 1.26 or later from https://go.dev/dl.');
  }
  const host = env.HOST || LOOPBACK_ADDRESS;
  if (![LOOPBACK_ADDRESS, '0.0.0.0'].includes(host)) {
    throw new Error(`HOST must be ${LOOPBACK_ADDRESS} or 0.0.0.0, got "${host}".`);
  }
  const isOpenToLan = host !== LOOPBACK_ADDRESS;
  const phoneHost = (isOpenToLan && findLanAddress()) || LOOPBACK_ADDRESS;
  const apiPort = await readFreePort(env, 'API_PORT');
  const metroPort = await readFreePort(env, 'METRO_PORT');
  const previewPort = await readFreePort(env, 'PREVIEW_PORT');
  return {
    isOpenToLan,
    apiPort,
    metroPort,
    previewPort,
    apiUrl: `http://${LOOPBACK_ADDRESS}:${apiPort}`,
    // On the default port, the app finds the server on the host that it reached Metro at.
    phoneApiUrl: apiPort === DEFAULT_PORTS.API_PORT ? undefined : `http://${phoneHost}:${apiPort}`,
    metroUrl: `http://${isOpenToLan ? phoneHost : 'localhost'}:${metroPort}`,
    previewUrl: `http://localhost:${previewPort}`,
  };
}
