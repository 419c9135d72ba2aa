import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { createDevice } from '../../../test/helpers/device';
import { enterText, pressButton } from '../../../test/helpers/interactions';
import { createPlan } from '../../../test/helpers/plan';
import { renderApp } from '../../../test/helpers/renderApp';
import { createDatedTask } from '../../../test/helpers/schedule';
import { pressControl, renderTaskDetail } from '../../../test/helpers/taskDetail';
import { PALETTE } from '../../domain/colors';
import { readClock } from '../../store/actions/appActions';
import { deleteTask, updateTask } from '../../store/actions/taskActions';
import { selectTaskView } from '../../store/selectors/viewSelectors';
import { appBackgrounded } from '../../store/slices/environmentSlice';

const PAINT = { tasks: ['Paint'] };

async function blurField(label) {
  await act(async () => fireEvent(screen.getByLabelText(label), 'blur'));
}

async function syncFromOtherDevice(device, action) {
  const otherDevice = await createDevice({ backend: device.backend });
  await act(async () => {
    otherDevice.dispatch(action);
    // Closes the Undo notice, which holds a deletion back.
    otherDevice.dispatch(appBackgrounded());
    await otherDevice.sync();
    await device.sync();
  });
}

function endTrial(device) {
  device.backend.clock.advance(15 * millisecondsInDay);
  act(() => device.dispatch(readClock()));
}

describe('saving text', () => {
  test('a keystroke writes nothing until a pause', async () => {
    const { getTask } = await renderTaskDetail(PAINT);

    fireEvent.changeText(screen.getByLabelText('Title'), 'Paint the hall');

    expect(getTask().title).toBe('Paint');
    await waitFor(() => expect(getTask().title).toBe('Paint the hall'));
  });

  test('a save keeps the space that was just typed', async () => {
    const { getTask } = await renderTaskDetail(PAINT);

    await enterText('Title', 'Paint the ');
    await waitFor(() => expect(getTask().title).toBe('Paint the'));

    expect(screen.getByLabelText('Title').props.value).toBe('Paint the ');
  });

  test.each([
    ['blur', () => fireEvent(screen.getByLabelText('Notes'), 'blur')],
    ['leaving', ({ navigationRef }) => navigationRef.goBack()],
    ['backgrounding', ({ device }) => device.services.lifecycle.setForeground(false)],
  ])('%s saves at once', async (_description, interrupt) => {
    const context = await renderTaskDetail(PAINT);
    fireEvent.changeText(screen.getByLabelText('Notes'), 'Two coats');

    await act(async () => interrupt(context));

    expect(context.getTask().notes).toBe('Two coats');
  });

  test('a synced change leaves the text that is being typed', async () => {
    const { device, taskId } = await renderTaskDetail(PAINT);
    await enterText('Title', 'Paint the hall');

    await syncFromOtherDevice(device, updateTask(taskId, { title: 'Paint the door' }));

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Paint the hall');
  });

  test('an untouched field shows a synced change and does not overwrite it', async () => {
    const { device, taskId, getTask } = await renderTaskDetail(PAINT);
    await enterText('Title', 'Paint the hall');

    await syncFromOtherDevice(device, updateTask(taskId, { notes: 'Sage' }));
    await blurField('Notes');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Sage');
    expect(getTask().notes).toBe('Sage');
  });

  test.each([
    ['Title', '  ', 'Give the task a title.'],
    ['Title', 'x'.repeat(201), 'Use at most 200 characters. This has 201.'],
    ['Notes', 'x'.repeat(5001), 'Use at most 5,000 characters. This has 5,001.'],
  ])('invalid %s stays unsaved, with a message (%#)', async (label, text, message) => {
    const { getTask } = await renderTaskDetail(PAINT);

    await enterText(label, text);
    await blurField(label);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText(label).props.value).toBe(text);
    expect(getTask()).toMatchObject({ title: 'Paint', notes: '' });
  });

  test.each([
    ['Keep editing', 'TaskDetail'],
    ['Discard', 'Actual'],
  ])('leaving with invalid text asks, and %s ends on %s', async (answer, expectedRouteName) => {
    const { navigationRef } = await renderTaskDetail(PAINT);
    await enterText('Title', '');
    await enterText('Notes', 'x'.repeat(5001));

    await pressButton('Back');
    await pressButton(answer);

    expect(navigationRef.getCurrentRoute().name).toBe(expectedRouteName);
  });

  test('text that failed to save stays, and is saved on leaving', async () => {
    const { device, getTask } = await renderTaskDetail(PAINT);
    device.services.database.setWritable(false);
    await enterText('Notes', 'Two coats');
    await blurField('Notes');
    expect(screen.getByText('This could not be saved yet.')).toBeOnTheScreen();
    device.services.database.setWritable(true);

    await pressButton('Back');

    expect(getTask().notes).toBe('Two coats');
  });
});

describe('fields and actions', () => {
  test("a task returns to its project's colour", async () => {
    const { getTask } = await renderTaskDetail(PAINT);
    await pressControl('radio', PALETTE[3].name);
    expect(getTask().color).toBe(PALETTE[3].value);

    await pressButton('Use the project’s colour');

    expect(getTask().color).toBeNull();
  });

  test('a delegated task takes the name of its delegate', async () => {
    const { getTask } = await renderTaskDetail(PAINT);

    await pressControl('switch', 'Delegated');
    await enterText('Delegated to', ' Sam ');
    await blurField('Delegated to');

    expect(getTask()).toMatchObject({ delegated: true, delegatedTo: 'Sam' });
  });

  test('a done task reopens', async () => {
    const { getTask } = await renderTaskDetail({ tasks: [{ title: 'Paint', status: 'done' }] });

    await pressButton('Reopen');

    expect(getTask().status).toBe('open');
  });

  test('deleting closes the screen without asking about typed text', async () => {
    const { navigationRef, getTask } = await renderTaskDetail(PAINT);
    await enterText('Title', '');

    await pressButton('Delete task');

    expect(getTask()).toBeNull();
    expect(navigationRef.getCurrentRoute().name).toBe('Actual');
  });

  test('the flowchart opens on the task', async () => {
    const { navigationRef, projectId, taskId } = await renderTaskDetail(PAINT);

    await pressButton('Show in flowchart');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Project',
      params: { projectId, focusTaskId: taskId },
    });
  });
});

describe('links', () => {
  test.each([
    ['Add a task that this depends on', 'Paint'],
    ['Add a task that this unlocks', 'Sand'],
  ])('"%s" blocks %s', async (buttonName, blockedTitle) => {
    const { device, taskIds } = await renderTaskDetail({ tasks: ['Paint', 'Sand'] });

    await pressButton(buttonName);
    await pressButton('Sand');

    expect(device.select(selectTaskView, taskIds[blockedTitle]).state).toBe('blocked');
  });

  test('the filter ignores case and accents', async () => {
    await renderTaskDetail({ tasks: ['Paint', 'Sand', 'Café'] });
    await pressButton('Add a task that this depends on');

    await enterText('Find or create a task', 'CAFE');

    expect(screen.getByRole('button', { name: 'Café' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Sand' })).toBeNull();
  });

  test('the picker creates a prerequisite from a new title', async () => {
    const { device, taskId } = await renderTaskDetail(PAINT);
    await pressButton('Add a task that this depends on');

    await enterText('Find or create a task', 'Buy brushes');
    await pressButton('Create “Buy brushes”');

    expect(device.select(selectTaskView, taskId).blockingTasks).toMatchObject([
      { title: 'Buy brushes' },
    ]);
  });

  test('a task that would close a cycle is disabled, with the reason', async () => {
    await renderTaskDetail({ tasks: ['A', 'B', 'C'], links: ['AB', 'BC'] });

    await pressButton('Add a task that this depends on');

    expect(screen.getByRole('button', { name: 'C', disabled: true })).toHaveTextContent(
      /would create a loop/,
    );
  });

  test('removing a dependent unblocks it', async () => {
    const { device, taskIds } = await renderTaskDetail({ tasks: ['A', 'B'], links: ['AB'] });

    await pressButton('Remove the link to B');

    expect(device.select(selectTaskView, taskIds.B).state).toBe('actionable');
  });

  test('a prerequisite that is due later gets a warning', async () => {
    await renderTaskDetail({
      tasks: [createDatedTask('B', '2027-01-15T10:00'), createDatedTask('A', '2027-01-20T10:00')],
      links: ['AB'],
    });

    expect(screen.getByText(/^A is due after this task/)).toBeOnTheScreen();
  });
});

describe('a missing task', () => {
  test('a deletion on another device replaces the editor', async () => {
    const { device, taskId } = await renderTaskDetail(PAINT);

    await syncFromOtherDevice(device, deleteTask(taskId));

    expect(await screen.findByText('This task is no longer here')).toBeOnTheScreen();
  });

  test('a task that is not synced yet opens once the phone reconnects', async () => {
    const device = await createDevice();
    const otherDevice = await createDevice({ backend: device.backend });
    const { taskIds } = createPlan(otherDevice, PAINT);
    await otherDevice.sync();
    device.services.connectivity.setOnline(false);
    await renderApp(device, 'TaskDetail', { taskId: taskIds.Paint });
    expect(screen.getByText('This task is not on this phone')).toBeOnTheScreen();

    act(() => device.services.connectivity.setOnline(true));

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Paint');
  });
});

describe('read-only mode', () => {
  test.each(['Paint', 'Due', 'Delegated', 'Mark as done', 'Delete task'])(
    '%s opens the Paywall',
    async (buttonName) => {
      const { device, navigationRef } = await renderTaskDetail(PAINT);
      endTrial(device);

      await pressButton(buttonName);

      expect(navigationRef.getCurrentRoute().name).toBe('Paywall');
    },
  );

  test('text that the end of the trial interrupted can be discarded', async () => {
    const { device, navigationRef } = await renderTaskDetail(PAINT);
    fireEvent.changeText(screen.getByLabelText('Notes'), 'Two coats');
    endTrial(device);

    await pressButton('Back');
    await pressButton('Discard');

    expect(navigationRef.getCurrentRoute().name).toBe('Actual');
  });
});
