import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

import { i18n } from '../../src/locales/index.js';

const SOURCE = new URL('../../src/', import.meta.url);

// t('a.key'), and both keys of t(condition ? 'a.key' : 'another.key').
const LITERAL_KEYS = /\bt\(\s*(?:[^(),`?]+\?\s*'([\w.]+)'\s*:\s*)?'([\w.]+)'/g;

const keysIn = (file) =>
  [...readFileSync(new URL(file, SOURCE), 'utf8').matchAll(LITERAL_KEYS)]
    .flatMap(([, ...keys]) => keys.filter(Boolean))
    .map((key) => ({ key, file }));

const textsOf = (node, path = []) =>
  typeof node === 'string'
    ? { key: path.join('.'), text: node }
    : Object.entries(node).flatMap(([name, child]) => textsOf(child, [...path, name]));

const texts = textsOf(i18n.getResourceBundle('en', 'translation'));

// A key may go on with a plural form or a context, or stand for a list.
const hasText = (used) =>
  texts.some(({ key }) => key === used || key.startsWith(`${used}_`) || key === `${used}.0`);

test('every key that the app names has a text', () => {
  const files = readdirSync(SOURCE, { recursive: true }).filter((file) => file.endsWith('.js'));
  const uses = files.flatMap(keysIn);

  assert.ok(uses.some(({ key }) => key === 'common.save'));
  assert.deepEqual(
    uses.filter(({ key }) => !hasText(key)),
    [],
  );
});

test('no text scolds, shouts or has typewriter quotes', () => {
  assert.deepEqual(
    texts.filter(({ text }) => /\b(overdue|late|missed)\b|[!'"]/i.test(text)),
    [],
  );
});
