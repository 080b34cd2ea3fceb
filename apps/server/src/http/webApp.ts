import { sep } from 'node:path';

import serveStatic from '@fastify/static';

import { Refusal } from '../refusal';
import { type Api } from './api';

/** The export names these files after their content, so they never change. */
function isFingerprinted(path: string): boolean {
  return path.includes(`${sep}_expo${sep}static${sep}`) || /\.[\da-f]{32}\.[\w.]+$/.test(path);
}

/** Serves the web build. Its routes live in the browser, so any page gets index.html. */
export async function registerWebApp(app: Api, webDir: string | null): Promise<void> {
  if (webDir) {
    await app.register(serveStatic, {
      root: webDir,
      cacheControl: false,
      // The build puts .br and .gz copies beside the large files.
      preCompressed: true,
      setHeaders(response, path) {
        const policy = isFingerprinted(path) ? 'public, max-age=31536000, immutable' : 'no-cache';
        response.setHeader('cache-control', policy);
        response.setHeader('vary', 'accept-encoding');
      },
    });
  }
  app.setNotFoundHandler((request, reply) => {
    const wantsPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (!webDir || !wantsPage) throw new Refusal('not_found');
    return reply.sendFile('index.html');
  });
}
