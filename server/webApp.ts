import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

const NAMED_BY_CONTENT = /^\/(_expo\/static|assets)\//;
const FILE = /\.\w+$/;

/** Serves the built app. Any address that is not a file is one of its screens. */
export function createWebApp(root: string): Hono {
  const files = serveStatic({ root, precompressed: true });
  const page = serveStatic({ root, path: 'index.html', precompressed: true });
  return new Hono()
    .use(async (context, next) => {
      await next();
      const lasting = context.res.ok && NAMED_BY_CONTENT.test(context.req.path);
      context.header('cache-control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
    })
    .get('*', files)
    .get('*', (context, next) => (FILE.test(context.req.path) ? next() : page(context, next)));
}
