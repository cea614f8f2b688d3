import { resolve } from 'node:path';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { isApiAddress } from './createHttp';

/** Expo puts a hash of the content in the names of scripts and assets. */
const HASHED_NAME = /[.-][\da-f]{32}(@[\d.]+x)?\.\w+$/;
const ASSET_ADDRESS = /^\/(_expo|assets)\/|^[^?]*\.\w+(\?|$)/;

/** Serves the built web app. Every screen's address gets index.html, so that links and reload work. */
export async function serveWebApp(http: FastifyInstance, directory: string): Promise<void> {
  await http.register(staticFiles, {
    root: resolve(directory),
    serve: false,
    dotfiles: 'ignore',
    cacheControl: false,
    setHeaders(response, path) {
      response.setHeader(
        'cache-control',
        HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });

  http.get<{ Params: { '*': string } }>('/*', (request, reply) => {
    if (isApiAddress(request.url)) reply.callNotFound();
    else reply.sendFile(ASSET_ADDRESS.test(request.url) ? request.params['*'] : 'index.html');
  });
}
