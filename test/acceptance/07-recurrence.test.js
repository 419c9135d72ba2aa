import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../helpers/interactions';
import { renderTaskDetail } from '../helpers/taskDetail';

test('completing a weekly task that is due on Monday leaves it open and due the next Monday', async () => {
  const { navigationRef, taskId, getTask } = await renderTaskDetail({
    tasks: ['Water the plants'],
  });
  await pressButton('Repeat');
  await pressButton('Save');
  expect(screen.getByText('Every week on Monday')).toBeOnTheScreen();
  expect(screen.getByText('Today 18:00')).toBeOnTheScreen();

  await pressButton('Mark as done');

  expect(await screen.findByText('Done. Next due Mon 18 Jan.')).toBeOnTheScreen();
  expect(getTask()).toMatchObject({ status: 'open', dueAt: '2027-01-18T17:00:00.000Z' });
  await act(async () => navigationRef.navigate('TaskDetail', { taskId }));
  expect(screen.getByRole('button', { name: 'Due' })).toHaveTextContent(/18 Jan 18:00/);
});
