import * as fc from 'fast-check';

import { darkColors, lightColors } from '../../ui/theme';
import { PALETTE } from '../colors';
import { getContrastRatio } from './contrast';
import { getNodeStyle } from './nodeStyle';

const STATES = ['actionable', 'blocked', 'delegated', 'deferred', 'away', 'done'];
const color = '#8DB4FF';

function listStatesWith(property) {
  return STATES.filter((state) => getNodeStyle({ state, color }, lightColors)[property]);
}

test('getContrastRatio agrees with the WCAG reference values', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(getContrastRatio('#FFFFFF', '#767676')).toBeCloseTo(4.54);
});

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('text reaches 4.5:1 on any colour in the %s theme', (_, colors) => {
  const colorArbitrary = fc.oneof(
    fc.constantFrom(...PALETTE.map(({ value }) => value)),
    fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`),
  );
  fc.assert(
    fc.property(fc.record({ state: fc.constantFrom(...STATES), color: colorArbitrary }), (view) => {
      const { textColor, fill } = getNodeStyle(view, colors);
      expect(getContrastRatio(textColor, fill)).toBeGreaterThanOrEqual(4.5);
    }),
    { seed: 31, numRuns: 2000 },
  );
});

test('an actionable node is bold on its full colour, also in the dark theme', () => {
  expect(getNodeStyle({ state: 'actionable', color }, darkColors)).toMatchObject({
    fill: color,
    fontWeight: 700,
    textColor: darkColors.onTaskColor,
  });
});

test('a blocked node has a 20% tint', () => {
  expect(getNodeStyle({ state: 'blocked', color }, lightColors).fill).toBe('#E8F0FF');
});

test('only a delegated node is dashed', () => {
  expect(listStatesWith('strokeDasharray')).toEqual(['delegated']);
});

test('only a done node is struck through', () => {
  expect(listStatesWith('isStruckThrough')).toEqual(['done']);
});
