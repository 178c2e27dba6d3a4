import { existsSync } from 'node:fs';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { PUBLIC_UNMETERED } from './access';
import type { WithParams } from './params';
import { HASHED_NAME } from './webBuild';

/** Serves the web build, if there is one. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  if (!existsSync(root)) return;
  await app.register(fastifyStatic, {
    root,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    // These go by a file's size and time, which two packaged releases can share.
    etag: false,
    lastModified: false,
    dotfiles: 'ignore',
  });

  for (const page of ['/', '/app', '/app/*']) {
    app.get(page, PUBLIC_UNMETERED, (_request, reply) =>
      reply.header('cache-control', 'no-cache').sendFile('index.html'),
    );
  }

  app.get<WithParams<'*'>>('/*', PUBLIC_UNMETERED, ({ params }, reply) => {
    const lifetime = HASHED_NAME.test(params['*']) ? 'public, max-age=31536000, immutable' : 'no-cache';
    return reply.header('cache-control', lifetime).sendFile(params['*']);
  });
}
