import { screen, waitFor } from '@testing-library/react-native';

import { PALETTE } from '../../src/domain/colors';
import { getNodeStyle } from '../../src/domain/flowchart/nodeStyle';
import { fonts, lightColors } from '../../src/ui/theme';
import {
  getNodeAppearance,
  longPressAndDrag,
  renderFlowchart,
  tapCanvas,
} from '../helpers/flowchart';
import { pressButton } from '../helpers/interactions';

const COLOR = PALETTE[0].value;

const queryActualRow = (title) => screen.queryByRole('button', { name: `Complete ${title}` });

beforeEach(async () => {
  await renderFlowchart({ name: 'P', tasks: ['A', 'B'] });
  await longPressAndDrag('A', 'B');
});

test('with the link A → B, A is bold and B is faded in the flowchart', () => {
  expect(getNodeAppearance('A')).toMatchObject({ fill: COLOR, fontFamily: fonts.bold });
  expect(getNodeAppearance('B')).toMatchObject({
    fill: getNodeStyle({ state: 'blocked', color: COLOR }, lightColors).fill,
    fontFamily: fonts.medium,
    status: 'Waits for 1',
  });
});

test('with the link A → B, Actual Tasks shows only A', async () => {
  await pressButton('Back');

  await waitFor(() => expect(queryActualRow('A')).toBeOnTheScreen());
  expect(queryActualRow('B')).toBeNull();
});

test('marking A done makes B appear in Actual Tasks', async () => {
  await pressButton('Back');
  expect(queryActualRow('B')).toBeNull();

  await pressButton('Complete A');

  await waitFor(() => expect(queryActualRow('B')).toBeOnTheScreen());
});

test('marking A done ticks it and makes B bold in the flowchart', async () => {
  await tapCanvas('A');

  await pressButton('Done');

  expect(getNodeAppearance('A').status).toBe('Done');
  expect(getNodeAppearance('B')).toMatchObject({ fill: COLOR, fontFamily: fonts.bold });
});
