import * as fc from 'fast-check';

import { parseSearchTerms } from './search';
import { buildExcerpt, splitByMatches } from './searchExcerpt';

function formatSegments(segments) {
  return segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');
}

describe('splitByMatches', () => {
  test.each([
    ['Paint the wall', 'wall paint', '[Paint] the [wall]'],
    ['Große Straße 5', 'strasse', 'Große [Straße] 5'],
    ['Maß', 'mas', '[Maß]'],
    ['Cafe\u0301 Luna', 'café', '[Cafe\u0301] Luna'],
    ['😀 party', 'party', '😀 [party]'],
    ['painting', 'paint inti', '[painti]ng'],
    ['a (b) c', '(b)', 'a [(b)] c'],
    ['Paint', 'wall', 'Paint'],
  ])('marks %j for %j as %j', (text, query, expected) => {
    expect(formatSegments(splitByMatches(text, parseSearchTerms(query)))).toBe(expected);
  });

  test('the segments join to the original text', () => {
    const textArbitrary = fc.string({ unit: 'grapheme' });
    fc.assert(
      fc.property(textArbitrary, textArbitrary, (prefix, query) => {
        const segments = splitByMatches(prefix + query, parseSearchTerms(query));
        return segments.map(({ text }) => text).join('') === prefix + query;
      }),
      { seed: 1 },
    );
  });
});

describe('buildExcerpt', () => {
  test('starts at a word shortly before the first match', () => {
    const excerpt = buildExcerpt('Measure everything twice and call the plumber first', [
      'plumber',
    ]);

    expect(formatSegments(excerpt)).toBe('…and call the [plumber] first');
  });

  test('shortens text that has no spaces', () => {
    const excerpt = buildExcerpt(`${'壁'.repeat(40)}台所`, ['台所']);

    expect(formatSegments(excerpt)).toBe(`…${'壁'.repeat(16)}[台所]`);
  });

  test('joins lines', () => {
    expect(formatSegments(buildExcerpt('Buy:\n\nsage', ['sage']))).toBe('Buy: [sage]');
  });

  test.each(['', 'Other words'])('is null for %j, which has no match', (text) => {
    expect(buildExcerpt(text, ['sage'])).toBeNull();
  });
});
