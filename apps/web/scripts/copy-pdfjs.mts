// pdf.js fetches its worker, decoders and fonts at run time, so they are served as they are.
import { cp, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

const PARTS = ['legacy/build/pdf.worker.min.mjs', 'cmaps', 'iccs', 'standard_fonts', 'wasm'];

const require = createRequire(import.meta.url);
const manifest = require.resolve('pdfjs-dist/package.json');
const { version } = require(manifest) as { version: string };
const target = path.join(import.meta.dirname, '../public/pdfjs');

await rm(target, { recursive: true, force: true });
for (const part of PARTS) {
  const source = path.join(path.dirname(manifest), part);
  await cp(source, path.join(target, version, path.basename(part)), { recursive: true });
}
