// Builds dist/: the web app, ready compressed and with its service worker, and the server. Skipped while the source is unchanged.
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

import { fingerprint, holds, run } from './run.mjs';

const WEB = 'dist/web';
const STAMP = 'dist/.source';
const SOURCE = ['app', 'assets', 'components', 'constants', 'public', 'server', 'src', 'scripts/build.mjs'];
const CONFIGURATION = [
  'app.json',
  'babel.config.js',
  'global.css',
  'metro.config.js',
  'package.json',
  'tailwind.config.js',
];

/** @type {(pattern: RegExp) => string[]} */
const webFiles = (pattern) =>
  readdirSync(WEB, { recursive: true })
    .map((name) => String(name).replaceAll(path.sep, '/'))
    .filter((name) => pattern.test(name));

/** Without this the fonts would be asked for only once the script has run. */
function preloadFonts() {
  const links = webFiles(/\.(woff2|ttf)$/).map((font) => `<link rel="preload" as="font" href="/${font}" crossorigin>`);
  const page = readFileSync(`${WEB}/index.html`, 'utf8');
  writeFileSync(`${WEB}/index.html`, page.replace('</head>', `${links.join('')}</head>`));
}

async function addServiceWorker() {
  const { generateSW } = await import('workbox-build');
  await generateSW({
    swDest: `${WEB}/service-worker.js`,
    globDirectory: WEB,
    globPatterns: ['**/*'],
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 10_000_000,
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(auth|sync|farm|health)\b/],
    // No skipWaiting: an update waits until every tab is closed, so it interrupts no form and takes no file from an open tab.
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
}

function compress() {
  const packers = { br: promisify(zlib.brotliCompress), gz: promisify(zlib.gzip) };
  const jobs = webFiles(/\.(js|css|html|json|svg|ttf)$/).flatMap((name) =>
    Object.entries(packers).map(async ([ending, pack]) =>
      writeFileSync(`${WEB}/${name}.${ending}`, await pack(readFileSync(`${WEB}/${name}`), { level: 9 })),
    ),
  );
  return Promise.all(jobs);
}

const source = fingerprint([...SOURCE, ...CONFIGURATION]) + fingerprint(['package-lock.json']);
if (!holds(STAMP, source)) {
  rmSync('dist', { recursive: true, force: true });
  await run(`npx expo export --platform web --output-dir ${WEB}`);
  rmSync(`${WEB}/metadata.json`);
  preloadFonts();
  await addServiceWorker();
  await compress();
  await run(
    'npx esbuild server/main.ts --bundle --platform=node --target=node20 --external:better-sqlite3 --external:hono --external:@hono/node-server --outfile=dist/server.js --log-level=warning',
  );
  writeFileSync(STAMP, source);
}
