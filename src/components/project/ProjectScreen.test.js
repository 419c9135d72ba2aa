import { act, fireEvent, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns';

import { createDevice, START_TIME } from '../../../test/helpers/device';
import { layOutCanvas, queryNode } from '../../../test/helpers/flowchart';
import { enterText, pressButton } from '../../../test/helpers/interactions';
import { createPlan, listActionableTitles } from '../../../test/helpers/plan';
import { chooseMenuItem } from '../../../test/helpers/projectMenu';
import { renderApp } from '../../../test/helpers/renderApp';
import { createTags } from '../../../test/helpers/tags';
import { deleteProject } from '../../store/actions/projectActions';
import { updateTask } from '../../store/actions/taskActions';
import { selectProjects, selectTask } from '../../store/selectors/recordSelectors';

const CHAIN = { tasks: ['Paint', 'Sand'], links: [['Sand', 'Paint']] };
const DIMMED_HINT = 'Has none of the selected tags';

async function openProject(plan, existingDevice) {
  const device = existingDevice ?? (await createDevice());
  const { projectId, taskIds } = createPlan(device, plan);
  const navigation = await renderApp(device, 'Project', { projectId });
  return { device, navigation, projectId, taskIds };
}

async function openList(plan, existingDevice) {
  const context = await openProject(plan, existingDevice);
  await pressButton('List view');
  return context;
}

async function openReadOnlyList() {
  const device = await createDevice();
  const { projectId } = createPlan(device, CHAIN);
  await device.sync();
  device.backend.clock.setTime(addDays(START_TIME, 15));
  const navigation = await renderApp(device, 'Project', { projectId });
  await pressButton('List view');
  return navigation;
}

function getRow(title) {
  return screen.getByRole('button', { name: title });
}

function performRowAction(title, actionName) {
  const event = { nativeEvent: { actionName } };
  return act(async () => fireEvent(getRow(title), 'accessibilityAction', event));
}

async function submitQuickAdd(title) {
  await enterText('Task title', title);
  await act(async () => fireEvent(screen.getByLabelText('Task title'), 'submitEditing'));
}

describe('the screen', () => {
  test('opens on the flowchart', async () => {
    await openProject(CHAIN);

    expect(screen.getByLabelText('Flowchart view')).toBeSelected();
  });

  test('opens on the List view when a screen reader is on', async () => {
    const services = { screenReader: { isEnabled: () => true } };

    await openProject(CHAIN, await createDevice({ services }));

    expect(screen.getByLabelText('List view')).toBeSelected();
  });

  test('keeps quick add open when the first task replaces the empty state', async () => {
    await openProject({ tasks: [] });
    await pressButton('Add a task');

    await submitQuickAdd('Sand');

    expect(screen.queryByText('What comes first?')).not.toBeOnTheScreen();
    expect(screen.getByLabelText('Task title')).toBeOnTheScreen();
  });

  test('Show in flowchart leaves the List view and reveals the task', async () => {
    await openList(CHAIN);
    await pressButton('Sand');

    await pressButton('Show in flowchart');
    await layOutCanvas();

    expect(queryNode('Sand')).toBeOnTheScreen();
  });

  test('keeps its view after a visit to Task Detail', async () => {
    await openList(CHAIN);
    await pressButton('Sand');

    await pressButton('Back');

    expect(screen.getByLabelText('List view')).toBeSelected();
  });

  test('says so when the project is deleted while it shows', async () => {
    const { device, projectId } = await openProject(CHAIN);

    await act(async () => device.dispatch(deleteProject(projectId)));

    expect(screen.getByText('This project was deleted')).toBeOnTheScreen();
  });
});

describe('the menu', () => {
  test('Hide completed removes done nodes', async () => {
    await openProject({ tasks: [{ title: 'Sand', status: 'done' }, 'Paint'] });
    await layOutCanvas();

    await chooseMenuItem('Hide completed');

    expect(['Sand', 'Paint'].filter(queryNode)).toEqual(['Paint']);
  });

  test('with every task done and hidden, the screen offers to show them', async () => {
    await openList({ tasks: [{ title: 'Sand', status: 'done' }] });
    await chooseMenuItem('Hide completed');

    await pressButton('Show them');

    expect(getRow('Sand')).toBeOnTheScreen();
  });

  test('Tidy up clears stored positions', async () => {
    const tasks = [{ title: 'Sand', position: { x: 10, y: 20 } }];
    const { device, taskIds } = await openProject({ tasks });

    await chooseMenuItem('Tidy up');

    expect(device.select(selectTask, taskIds.Sand).position).toBeNull();
  });

  test('Tidy up is absent while no task was moved', async () => {
    await openProject(CHAIN);

    await pressButton('Project menu');

    expect(screen.queryByText('Tidy up')).not.toBeOnTheScreen();
  });

  test('Edit project renames it', async () => {
    await openProject(CHAIN);
    await chooseMenuItem('Edit project');

    await enterText('Name', 'Bathroom');
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Bathroom' })).toBeOnTheScreen();
  });

  test('Duplicate opens the copy', async () => {
    const { device, navigation } = await openProject(CHAIN);

    await chooseMenuItem('Duplicate');

    const [, copy] = device.select(selectProjects);
    expect(navigation.getCurrentRoute().params).toEqual({ projectId: copy.id });
  });
});

describe('the tag filter', () => {
  async function openTaggedList() {
    const device = await createDevice();
    const [usedTagId] = createTags(device, ['Weekend', 'Unused']);
    return openList({ tasks: [{ title: 'Sand', tagIds: [usedTagId] }, 'Paint'] }, device);
  }

  test('offers only the tags of this project', async () => {
    await openTaggedList();

    expect(screen.getByText('Weekend')).toBeOnTheScreen();
    expect(screen.queryByText('Unused')).not.toBeOnTheScreen();
  });

  test('dims the rows that do not match', async () => {
    await openTaggedList();

    await pressButton('Weekend');

    expect(screen.getByHintText(DIMMED_HINT)).toBe(getRow('Paint'));
  });

  test('drops a selected tag that no task has any more', async () => {
    const { device, taskIds } = await openTaggedList();
    await pressButton('Weekend');

    await act(async () => device.dispatch(updateTask(taskIds.Sand, { tagIds: [] })));

    expect(screen.queryAllByHintText(DIMMED_HINT)).toEqual([]);
  });
});

describe('the List view', () => {
  test('lists a task below its prerequisite', async () => {
    await openList(CHAIN);

    const titles = screen.getAllByText(/^(Sand|Paint)$/).map(({ children }) => children[0]);

    expect(titles).toEqual(['Sand', 'Paint']);
  });

  test('completing a row unblocks the next', async () => {
    const { device } = await openList(CHAIN);

    await pressButton('Complete Sand');

    expect(listActionableTitles(device)).toEqual(['Paint']);
  });

  test('Add before, from the long-press menu, makes the task wait for the new one', async () => {
    await openList(CHAIN);
    await act(async () => fireEvent(getRow('Sand'), 'longPress'));

    await pressButton('Add before');
    await submitQuickAdd('Buy paper');

    expect(screen.getByText('Waits for Buy paper', { hidden: true })).toBeOnTheScreen();
  });

  test('the accessibility action Add after makes the new task wait', async () => {
    await openList(CHAIN);

    await performRowAction('Paint', 'Add after');
    await submitQuickAdd('Varnish');

    expect(screen.getByText('Waits for Paint', { hidden: true })).toBeOnTheScreen();
  });

  test('the accessibility action Delete removes the row', async () => {
    await openList(CHAIN);

    await performRowAction('Paint', 'Delete');

    expect(screen.queryByLabelText('Complete Paint')).not.toBeOnTheScreen();
  });
});

describe('in read-only mode', () => {
  test.each(['Edit project', 'Duplicate'])('%s opens the Paywall', async (label) => {
    const navigation = await openReadOnlyList();

    await chooseMenuItem(label);

    expect(navigation.getCurrentRoute().name).toBe('Paywall');
  });

  test('a row action opens the Paywall', async () => {
    const navigation = await openReadOnlyList();

    await performRowAction('Sand', 'Add after');

    expect(navigation.getCurrentRoute().name).toBe('Paywall');
  });
});
