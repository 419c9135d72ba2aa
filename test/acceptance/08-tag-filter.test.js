import { act, fireEvent, screen } from '@testing-library/react-native';

import { DIMMED_OPACITY } from '../../src/domain/flowchart/nodeStyle';
import { createDevice } from '../helpers/device';
import { getNodeAppearance, layOutCanvas } from '../helpers/flowchart';
import { enterText, pressButton } from '../helpers/interactions';
import { createPlan } from '../helpers/plan';
import { renderApp } from '../helpers/renderApp';
import { createTags } from '../helpers/tags';

const TITLES = ['Only X', 'Only Y', 'Untagged'];

function listDimmedTitles() {
  return TITLES.filter((title) => getNodeAppearance(title).opacity === DIMMED_OPACITY);
}

async function createTagOnTask(title, tagName) {
  await act(async () => fireEvent.press(screen.getByText(title)));
  await pressButton(/^Tags/);
  await enterText('Find or create a tag', tagName);
  await pressButton(`Create “${tagName}”`);
  await pressButton('Done');
  await pressButton('Back');
}

async function openTaggedFlowchart() {
  const device = await createDevice();
  const [xId, yId] = createTags(device, ['X', 'Y']);
  const { projectId } = createPlan(device, {
    tasks: [{ title: 'Only X', tagIds: [xId] }, { title: 'Only Y', tagIds: [yId] }, 'Untagged'],
  });
  await renderApp(device, 'Project', { projectId });
  await layOutCanvas();
}

test('with X and Y applied to different tasks, selecting X dims the Y-only nodes', async () => {
  const device = await createDevice();
  const { projectId } = createPlan(device, { tasks: TITLES });
  await renderApp(device, 'Project', { projectId });
  await pressButton('List view');
  await createTagOnTask('Only X', 'X');
  await createTagOnTask('Only Y', 'Y');
  await pressButton('Flowchart view');
  await layOutCanvas();

  await pressButton('X');

  expect(listDimmedTitles()).toEqual(['Only Y', 'Untagged']);
});

test('several selected tags match any of them', async () => {
  await openTaggedFlowchart();

  await pressButton('X');
  await pressButton('Y');

  expect(listDimmedTitles()).toEqual(['Untagged']);
});

test('All clears the filter', async () => {
  await openTaggedFlowchart();
  await pressButton('X');

  await pressButton('All');

  expect(listDimmedTitles()).toEqual([]);
});
