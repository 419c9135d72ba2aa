import * as fc from 'fast-check';

import { measureText, splitGraphemes } from './textWidth';
import { truncateNodeStatus, wrapNodeTitle, wrapText } from './textWrap';

const FONT = { fontSize: 13, fontWeight: 700 };
const titleArbitrary = fc.oneof(
  fc.lorem({ maxCount: 20 }),
  fc.string({ unit: 'grapheme', maxLength: 60, size: 'max' }),
);

describe('splitGraphemes', () => {
  test.each([
    ['a family emoji', '👩‍👩‍👧‍👦'],
    ['a skin tone', '👍🏽'],
    ['a flag', '🇩🇪'],
    ['a keycap', '1️⃣'],
    ['a combining accent', 'e\u0301'],
  ])('keeps %s whole', (_, grapheme) => {
    expect(splitGraphemes(grapheme.repeat(3))).toEqual([grapheme, grapheme, grapheme]);
  });
});

test('an accented letter is as wide as its base letter', () => {
  expect(measureText('éüñe\u0301', FONT)).toBe(measureText('eune', FONT));
});

describe('wrapNodeTitle', () => {
  test.each([
    ['keeps a short title on one line', 'Measure the walls', ['Measure the walls']],
    ['breaks between words', 'Pick up paint samples', ['Pick up paint', 'samples']],
    ['breaks after a hyphen', 'Buy weather-resistant oil', ['Buy weather-', 'resistant oil']],
    ['breaks inside a long word', 'W'.repeat(12), ['W'.repeat(9), 'WWW']],
    [
      'breaks between CJK characters',
      'Buy 日本語のタイトルを書く',
      ['Buy 日本語のタイト', 'ルを書く'],
    ],
    ['ends a long title with an ellipsis', 'W'.repeat(40), ['W'.repeat(9), `${'W'.repeat(8)}…`]],
  ])('%s', (_, title, expected) => {
    expect(wrapNodeTitle(title, 700)).toEqual(expected);
  });

  test('returns at most two lines that fit the node', () => {
    fc.assert(
      fc.property(titleArbitrary, (title) => {
        const lines = wrapNodeTitle(title, 700);
        expect(lines.length).toBeLessThanOrEqual(2);
        expect(lines.filter((line) => measureText(line, FONT) > 124.001)).toEqual([]);
      }),
      { seed: 32, numRuns: 500 },
    );
  });
});

test('wrapText loses only spaces', () => {
  fc.assert(
    fc.property(titleArbitrary, (title) => {
      const { lines } = wrapText(title, { ...FONT, width: 60 });
      expect(lines.join('').replace(/\s/g, '')).toBe(title.replace(/\s/g, ''));
    }),
    { seed: 33, numRuns: 500 },
  );
});

test('truncateNodeStatus abbreviates a long label', () => {
  expect(truncateNodeStatus('The electrician from across the street')).toMatch(
    /^The electrician.{0,4}…$/,
  );
});
