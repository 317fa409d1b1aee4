import { expect, test } from 'vitest';

import { de } from '@/src/constants/strings/de/catalog';
import { en } from '@/src/constants/strings/en/catalog';
import { es } from '@/src/constants/strings/es/catalog';
import { fr } from '@/src/constants/strings/fr/catalog';
import { ja } from '@/src/constants/strings/ja/catalog';
import { zh } from '@/src/constants/strings/zh/catalog';

function flattenCatalog(catalog: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(catalog).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenCatalog(value, `${prefix}${key}.`)
  );
}

function listPlaceholders(text: string) {
  return [...new Set(text.match(/\{\{.*?\}\}/g))].sort();
}

const englishTexts = new Map(flattenCatalog(en));

test.each(Object.entries({ es, de, fr, ja, zh }))('%s has the same placeholders as English', (_language, catalog) => {
  const texts = flattenCatalog(catalog);

  const placeholders = texts.map(([key, text]) => [key, listPlaceholders(text)]);

  expect(placeholders).toEqual(texts.map(([key]) => [key, listPlaceholders(englishTexts.get(key))]));
});

test.each(Object.entries({ en, es, de, fr, ja, zh }))('%s has no empty text', (_language, catalog) => {
  expect(flattenCatalog(catalog).filter(([, text]) => text.trim() === '')).toEqual([]);
});
