import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** Runs the Expo CLI without a network, and rejects with its output when it fails. */
export function runExpoCli(cliArguments, { cwd, env }) {
  return promisify(execFile)(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd,
    // Jest sets NODE_ENV to "test", which would change how Babel compiles a bundle.
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...env,
    },
  });
}
