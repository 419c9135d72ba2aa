import { once } from 'node:events';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';
import serveStatic from 'serve-static';

import { PROJECT_ROOT, runExpoCli } from '../expoCli';

const PREVIEW_ROOT = path.join(PROJECT_ROOT, 'dev');
const EXPORT_ARGUMENTS = ['export', '--platform', 'web', '--no-minify'];

/** Exports the preview and serves it on a free loopback port. */
export async function startStaticPreview() {
  // The Expo CLI only exports into its project root.
  const exportsDirectory = path.join(PREVIEW_ROOT, 'dist');
  await mkdir(exportsDirectory, { recursive: true });
  const outputDirectory = await mkdtemp(path.join(exportsDirectory, 'preview-'));
  try {
    await runExpoCli([...EXPORT_ARGUMENTS, '--output-dir', outputDirectory], { cwd: PREVIEW_ROOT });
  } catch (error) {
    await rm(outputDirectory, { recursive: true, force: true });
    throw error;
  }

  const serveFile = serveStatic(outputDirectory);
  const server = createServer((request, response) => {
    serveFile(request, response, () => response.writeHead(404).end());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    async stop() {
      server.closeAllConnections();
      await once(server.close(), 'close');
      await rm(outputDirectory, { recursive: true });
    },
  };
}
