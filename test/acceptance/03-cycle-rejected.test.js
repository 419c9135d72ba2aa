import { screen } from '@testing-library/react-native';

import { longPressAndDrag, renderFlowchart } from '../helpers/flowchart';

test('with A → B and B → C, dragging from C to A shows the loop message and adds no link', async () => {
  const { listLinks } = await renderFlowchart({ tasks: ['A', 'B', 'C'] });
  await longPressAndDrag('A', 'B');
  await longPressAndDrag('B', 'C');

  await longPressAndDrag('C', 'A');

  expect(await screen.findByText('This link would create a loop.')).toBeOnTheScreen();
  expect(listLinks()).toEqual([
    ['A', 'B'],
    ['B', 'C'],
  ]);
});
