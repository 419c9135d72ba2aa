import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');
const DATABASE_URL =
  process.env.TEST_DATABASE_URL ?? 'postgres://postgres@127.0.0.1:5432/postgres?sslmode=disable';
const STARTUP_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 25;

const runCommand = promisify(execFile);

function runSql(statement) {
  return runCommand('psql', ['--no-psqlrc', '--command', statement, DATABASE_URL]);
}

async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

function isRunning(child) {
  return child.exitCode === null && child.signalCode === null;
}

function isHealthy(url) {
  return fetch(`${url}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

async function stopProcess(child) {
  if (!isRunning(child)) return;
  child.kill('SIGTERM');
  await once(child, 'exit');
}

async function startProcess(binaryPath, env, url) {
  const child = spawn(binaryPath, { env, stdio: ['ignore', 'pipe', 'pipe'] });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => (output = (output + chunk).slice(-4096)));
  }
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isHealthy(url))) {
    if (!isRunning(child) || Date.now() > deadline) {
      await stopProcess(child);
      throw new Error(`The server did not start at ${url}:\n${output}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return child;
}

/**
 * Builds and starts the development server. Without `schema`, it gets a clean one. Servers given
 * the same `schema` share their data, and the first to stop drops it.
 */
export async function startGoServer({ port, schema, env } = {}) {
  const schemaName = schema ?? `test_${randomUUID().replaceAll('-', '')}`;
  const buildDirectory = await mkdtemp(path.join(tmpdir(), 'thenly-server-'));
  const binaryPath = path.join(buildDirectory, 'server');

  async function cleanUp() {
    await rm(buildDirectory, { recursive: true, force: true });
    await runSql(`DROP SCHEMA IF EXISTS "${schemaName}" CASCADE`);
  }

  try {
    await runCommand('go', ['build', '-o', binaryPath, './dev'], { cwd: SERVER_DIRECTORY });
    await runSql(`CREATE SCHEMA IF NOT EXISTS "${schemaName}"`);
    const databaseUrl = new URL(DATABASE_URL);
    databaseUrl.searchParams.set('search_path', schemaName);
    const serverPort = port ?? (await findFreePort());
    const url = `http://127.0.0.1:${serverPort}`;
    const serverEnv = { ...process.env, PORT: serverPort, DATABASE_URL: databaseUrl.href, ...env };
    let child = await startProcess(binaryPath, serverEnv, url);

    return {
      url,
      async restart() {
        await stopProcess(child);
        child = await startProcess(binaryPath, serverEnv, url);
      },
      async stop() {
        await stopProcess(child);
        await cleanUp();
      },
    };
  } catch (error) {
    await cleanUp();
    throw error;
  }
}
