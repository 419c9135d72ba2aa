import concurrently from 'concurrently';
import { execFile, spawn } from 'node:child_process';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

import { createDevApi } from '../sampleData/devApi';
import { readDevSettings } from './devSettings';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const SERVER_DIRECTORY = path.join(PROJECT_ROOT, 'server');
const SERVER_BINARY = path.join(SERVER_DIRECTORY, 'bin', 'dev');
const HEALTH_POLL_INTERVAL_MS = 100;
const EXPO_ENV = { BROWSER: 'none', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

// The development server creates this account.
const TEST_LOGIN = { email: 'demo@thenly.example', password: 'first-this-then-that' };

const shutdown = new AbortController();
const { signal } = shutdown;

async function startServer({ apiPort, previewUrl }) {
  console.log('Building the server. The first build takes a minute or two.');
  await promisify(execFile)('go', ['build', '-o', SERVER_BINARY, './dev'], {
    cwd: SERVER_DIRECTORY,
    signal,
  });
  const env = {
    CORS_ORIGINS: previewUrl,
    REDIRECT_URIS: `app.thenly.dev:/auth,${previewUrl}/auth.html`,
    ...process.env,
    PORT: apiPort,
  };
  // The server prints its own reason when it cannot run, such as PostgreSQL being down.
  spawn(SERVER_BINARY, { env, signal, stdio: ['ignore', 'inherit', 'inherit'] })
    .on('error', reportError)
    .on('exit', (exitCode) => {
      if (exitCode !== 0 && !signal.aborted) process.exitCode = 1;
      shutdown.abort();
    });
}

async function seedTestLogin(apiUrl) {
  const api = createDevApi(apiUrl);
  while (!(await api.isHealthy())) await sleep(HEALTH_POLL_INTERVAL_MS, undefined, { signal });
  await api.seedSampleData(await api.createSession(TEST_LOGIN.email), Date.now());
}

function printAddresses({ apiUrl, metroUrl, previewUrl, isOpenToLan }) {
  const phoneHint = isOpenToLan
    ? 'A phone on this network reaches Metro and the server.'
    : 'For a physical phone, run: HOST=0.0.0.0 npm run dev';
  console.log(`
  Browser preview    ${previewUrl}
  Development build  ${metroUrl}
  Server             ${apiUrl}
  Test login         ${TEST_LOGIN.email} / ${TEST_LOGIN.password}

  ${phoneHint}
  Ctrl-C stops everything.
`);
}

async function runBundlers({ apiUrl, phoneApiUrl, metroPort, previewPort, isOpenToLan }) {
  const { commands, result } = concurrently(
    [
      {
        name: 'metro',
        command: `expo start --dev-client --host ${isOpenToLan ? 'lan' : 'localhost'} --port ${metroPort}`,
        env: { ...EXPO_ENV, API_URL: process.env.API_URL ?? phoneApiUrl },
      },
      {
        name: 'preview',
        command: `expo start dev --web --localhost --port ${previewPort}`,
        env: { ...EXPO_ENV, EXPO_PUBLIC_API_URL: apiUrl },
      },
    ],
    { cwd: PROJECT_ROOT, killOthersOn: ['failure', 'success'], prefix: 'name' },
  );
  signal.addEventListener('abort', () => commands.forEach((command) => command.kill()));
  await result.catch(() => {
    throw new Error('Metro or the preview stopped; its output is above.');
  });
}

function reportError(error) {
  if (signal.aborted) return;
  console.error(error.message);
  process.exitCode = 1;
}

async function startDevelopment() {
  const settings = await readDevSettings(process.env);
  await startServer(settings);
  await seedTestLogin(settings.apiUrl);
  signal.throwIfAborted();
  printAddresses(settings);
  await runBundlers(settings);
}

for (const name of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(name, () => shutdown.abort());

startDevelopment()
  .catch(reportError)
  .finally(() => shutdown.abort());
