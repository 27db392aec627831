import { describe, expect, test } from 'vitest';
import {
  filterCandidates,
  findMentionQuery,
  findTypedMentions,
  formatMentionText,
  insertMention,
  splitMentions,
} from '..';

const rigger = { userId: '1', displayName: 'Rigger' };
const riggerLead = { userId: '2', displayName: 'Rigger Lead' };

describe('splitMentions', () => {
  test.each([
    ['prefers the longer name', '@Rigger Lead, ask @Rigger', ['@Rigger Lead', '@Rigger']],
    ['ignores letter case', 'ask @rigger.', ['@rigger']],
    ['skips an e-mail address', 'office@Rigger.example', []],
    ['skips a longer word', '@Riggers', []],
    ['needs no spaces in Chinese text', '请@Rigger检查', ['@Rigger']],
  ])('%s', (_, body, expected) => {
    const mentions = splitMentions(body, [rigger, riggerLead]).filter(({ isMention }) => isMention);
    expect(mentions.map(({ text }) => text)).toEqual(expected);
  });

  test('preserves the whole text', () => {
    const body = '@@Rigger 🏗\n@Rigger Lead@';
    const segments = splitMentions(body, [rigger, riggerLead]);
    expect(segments.map(({ text }) => text).join('')).toBe(body);
  });
});

describe('findMentionQuery', () => {
  test.each([
    ['@', ''],
    ['ask @Site Su', 'Site Su'],
    ['no mention', undefined],
    ['office@north', undefined],
    ['meet @ noon', undefined],
    ['@Rigger ', undefined],
  ])('at the end of %j returns %j', (body, expected) => {
    expect(findMentionQuery(body, body.length, [rigger])?.text).toBe(expected);
  });
});

test('inserting a mention keeps the text after the caret', () => {
  const result = insertMention('ask @ri today', { start: 4, end: 7, text: 'ri' }, 'Rigger');
  expect(result).toEqual({ body: 'ask @Rigger today', caretIndex: 12 });
});

test('suggestions ignore accents and list the earliest match first', () => {
  const leader = { userId: '3', displayName: 'Léader' };
  expect(filterCandidates([rigger, riggerLead, leader], 'lea')).toEqual([leader, riggerLead]);
});

test('a typed name that two people share mentions neither', () => {
  expect(findTypedMentions('@Rigger', [rigger, { ...rigger, userId: '3' }])).toEqual([]);
});

test('a long body is truncated between code points', () => {
  const text = formatMentionText({
    authorName: 'Rigger',
    location: '#general',
    body: '🏗'.repeat(200),
  });
  expect(text).toBe(`Rigger mentioned you in #general: ${'🏗'.repeat(140)}…`);
});
