import { createRequire } from 'node:module';
import type { Content, ContentText, TFontDictionary, TFontFamilyTypes } from 'pdfmake/interfaces';

/** Unicode scripts that need shaping, each of which has a Noto font of the same name. */
const RIGHT_TO_LEFT_SCRIPTS = ['Arabic', 'Hebrew'];
const NOTO_SCRIPTS = [...RIGHT_TO_LEFT_SCRIPTS, 'Bengali', 'Devanagari', 'Tamil', 'Thai'];

/** Latin, Greek and Cyrillic with their punctuation and symbols. */
const INTER_RANGES = '\\u0000-\\u052F\\u1D00-\\u22FF';
/** The characters that every brand font has. */
const BASIC_TEXT = /^[\s\u0020-\u00FF\u2013\u2014\u2018-\u201D\u2026]*$/;

function buildWordPattern(script: string): string {
  return `\\p{Script=${script}}[\\p{Script_Extensions=${script}}\\u200C\\u200D\\u00A0]*`;
}

/** Matches one run of text. The name of the group that matched is the run's font. */
const RUN_PATTERN = new RegExp(
  [
    ...NOTO_SCRIPTS.map((script) => `(?<${script}>${buildWordPattern(script)})`),
    `(?<Inter>[${INTER_RANGES}]+)`,
    '(?<Unifont>.)',
  ].join('|'),
  'gsu',
);

const RIGHT_TO_LEFT_LETTER = `[${RIGHT_TO_LEFT_SCRIPTS.map((script) => `\\p{Script=${script}}`).join('')}]\\p{Mark}*`;
/** Captures right-to-left letters together with the spaces, digits and punctuation between them. */
const RIGHT_TO_LEFT_PHRASE = new RegExp(
  `(${RIGHT_TO_LEFT_LETTER}(?:[ \\d.,&/'"\\u0640\\u200C-]*${RIGHT_TO_LEFT_LETTER})*)`,
  'u',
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

function splitByFont(text: string): ContentText[] {
  return [...text.matchAll(RUN_PATTERN)].map(({ 0: run, groups = {} }) => ({
    text: run,
    font: Object.keys(groups).find((name) => groups[name] !== undefined),
  }));
}

/**
 * Returns the runs of `text` in visual order. pdfmake lays out words left to right, so the words of
 * a right-to-left phrase are joined with no-break spaces, and the shaper then reverses them as one.
 */
function splitIntoRuns(text: string): ContentText[] {
  return text
    .normalize('NFC')
    .split(RIGHT_TO_LEFT_PHRASE)
    .flatMap((part) =>
      RIGHT_TO_LEFT_PHRASE.test(part)
        ? splitByFont(part.replaceAll(' ', '\u00A0')).reverse()
        : splitByFont(part),
    );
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
