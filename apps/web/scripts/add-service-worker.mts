// Runs after `expo export`. The dev server has no service worker, so an edit shows at once.
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import { injectManifest } from 'workbox-build';

const root = path.join(import.meta.dirname, '..');
const dist = path.join(root, 'dist');
const page = path.join(dist, 'index.html');
const worker = path.join(dist, 'service-worker.js');

await build({
  absWorkingDir: root,
  entryPoints: ['offline/register.ts', 'offline/service-worker.ts'],
  outdir: dist,
  bundle: true,
  minify: true,
  target: 'es2022',
});

const html = await readFile(page, 'utf8');
await writeFile(page, html.replace('</body>', '<script src="/register.js" defer></script></body>'));

const { warnings } = await injectManifest({
  swSrc: worker,
  swDest: worker,
  globDirectory: dist,
  globPatterns: [
    '{index.html,register.js,manifest.webmanifest}',
    '{_expo,assets,icons}/**',
    'pdfjs/**/*.{mjs,wasm,icc}',
    'pdfjs/**/Foxit{Symbol,Dingbats}.pfb',
  ],
  // The default would leave out the fonts, which Expo puts under assets/…/node_modules.
  globIgnores: ['**/*.map'],
  dontCacheBustURLsMatching: /^(_expo|assets|pdfjs)\//,
  maximumFileSizeToCacheInBytes: 10 * 2 ** 20,
});
if (warnings.length > 0) throw new Error(`The app would not open offline:\n${warnings.join('\n')}`);
