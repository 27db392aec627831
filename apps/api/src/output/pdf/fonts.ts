import { createRequire } from 'node:module';
import type { Content, ContentText, TFontDictionary, TFontFamilyTypes } from 'pdfmake/interfaces';

/** Unicode scripts that need shaping, each of which has a Noto font of the same name. */
const RIGHT_TO_LEFT_SCRIPTS = ['Arabic', 'Hebrew'];
const NOTO_SCRIPTS = [...RIGHT_TO_LEFT_SCRIPTS, 'Bengali', 'Devanagari', 'Tamil', 'Thai'];

/** Latin, Greek and Cyrillic with their punctuation and symbols. */
const INTER_RANGES = '\\u0000-\\u052F\\u1D00-\\u22FF';
/** The characters that every brand font has. */
const BASIC_TEXT = /^[\s\u0020-\u00FF\u2013\u2014\u2018-\u201D\u2026]*$/;

/** Matches one run of text. The name of the group that matched is the run's font. */
const RUN_PATTERN = new RegExp(
  [
    ...NOTO_SCRIPTS.map((script) => {
      const word = `\\p{Script=${script}}[\\p{Script_Extensions=${script}}\\u200C\\u200D]*`;
      return `(?<${script}>${word}(?:[ .'"-]+${word})*)`;
    }),
    `(?<Inter>[${INTER_RANGES}]+)`,
    '(?<Unifont>.)',
  ].join('|'),
  'gsu',
);

/** The properties of a pdfmake node that contain text or other nodes. */
const CONTENT_KEYS = new Set(['text', 'stack', 'columns', 'table', 'body', 'ul', 'ol']);

export function resolveFonts(): TFontDictionary {
  const { resolve } = createRequire(__filename);
  const resolveFamily = (normal: string, bold: string = normal): TFontFamilyTypes => ({
    normal: resolve(normal),
    bold: resolve(bold),
  });
  const notoFamilies = NOTO_SCRIPTS.map((script) => {
    const name = script.toLowerCase();
    const prefix = `@fontsource/noto-sans-${name}/files/noto-sans-${name}-${name}`;
    return [script, resolveFamily(`${prefix}-400-normal.woff`, `${prefix}-600-normal.woff`)];
  });
  return {
    ...Object.fromEntries(notoFamilies),
    Inter: resolveFamily(
      '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
      '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
    ),
    Sora: resolveFamily('@expo-google-fonts/sora/600SemiBold/Sora_600SemiBold.ttf'),
    Mono: resolveFamily('@expo-google-fonts/jetbrains-mono/500Medium/JetBrainsMono_500Medium.ttf'),
    // Despite its name, this file covers the whole Basic Multilingual Plane, CJK included.
    Unifont: resolveFamily('@fontsource/unifont/files/unifont-latin-400-normal.woff'),
  };
}

function splitIntoRuns(text: string): ContentText[] {
  return [...text.normalize('NFC').matchAll(RUN_PATTERN)].map(({ 0: run, groups = {} }) => {
    const font = Object.keys(groups).find((name) => groups[name] !== undefined);
    // pdfmake orders words left to right. With no-break spaces, the shaper gets the whole run.
    const isRightToLeft = RIGHT_TO_LEFT_SCRIPTS.some((script) => script === font);
    return { text: isRightToLeft ? run.replaceAll(' ', '\u00A0') : run, font };
  });
}

function replaceStrings(node: unknown): unknown {
  if (typeof node === 'string') return BASIC_TEXT.test(node) ? node : { text: splitIntoRuns(node) };
  if (Array.isArray(node)) return node.map(replaceStrings);
  if (typeof node !== 'object' || node === null) return node;
  return Object.fromEntries(
    Object.entries(node).map(([key, value]) => [
      key,
      CONTENT_KEYS.has(key) ? replaceStrings(value) : value,
    ]),
  );
}

/** pdfmake has no font fallback. Returns `content` with each run of text in a font that has its glyphs. */
export function applyFontFallback(content: Content): Content {
  return replaceStrings(content) as Content;
}
