import { act, fireEvent, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns';

import { createDevice, START_TIME } from '../../../test/helpers/device';
import { enterText, pressButton } from '../../../test/helpers/interactions';
import { createPlan } from '../../../test/helpers/plan';
import { renderApp } from '../../../test/helpers/renderApp';
import { createTags, listTaskTagNames } from '../../../test/helpers/tags';
import { PALETTE } from '../../domain/colors';
import { MAX_TAGS_PER_TASK } from '../../domain/limits';
import { selectTags } from '../../store/selectors/recordSelectors';

const PICKER_FIELD = 'Find or create a tag';

/** An account with one task, which has the tags `appliedNames` and not the tags `otherNames`. */
async function createTaggedTask(appliedNames, otherNames = []) {
  const device = await createDevice();
  const tagIds = createTags(device, appliedNames);
  createTags(device, otherNames);
  const { taskIds } = createPlan(device, { tasks: [{ title: 'Sand', tagIds }] });
  return { device, taskId: taskIds.Sand };
}

function pressOption(role, name) {
  return act(async () => fireEvent.press(screen.getByRole(role, { name })));
}

describe('the Tags screen', () => {
  async function openTags(...tagNames) {
    const { device } = await createTaggedTask(...tagNames);
    await renderApp(device, 'Tags');
    return device;
  }

  test('creates the first tag from the empty state', async () => {
    await openTags([]);
    await pressButton('New tag');

    await enterText('Name', '  Errands ');
    await pressButton('Create tag');

    expect(await screen.findByLabelText('Errands, No tasks')).toBeOnTheScreen();
  });

  test('renames and recolours a tag', async () => {
    const device = await openTags(['Paint']);
    await pressButton('Paint, 1 task');

    await enterText('Name', 'Varnish');
    await pressOption('radio', PALETTE[3].name);
    await pressButton('Save');

    expect(device.select(selectTags)).toMatchObject([{ name: 'Varnish', color: PALETTE[3].value }]);
  });

  test('refuses a name that differs only in case and accents, and keeps the text', async () => {
    const device = await openTags(['Café']);
    await pressButton('New tag');

    await enterText('Name', 'CAFE');
    await pressButton('Create tag');

    expect(await screen.findByText('You already have “Café”.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('CAFE');
    expect(device.select(selectTags)).toHaveLength(1);
  });

  test('deletes a tag that is in use after saying how many tasks have it', async () => {
    const device = await openTags(['Paint']);
    await pressButton('Paint, 1 task');

    await pressButton('Delete tag');
    expect(screen.getByText(/removed from 1 task/)).toBeOnTheScreen();

    await pressButton('Delete');
    expect(device.select(selectTags)).toEqual([]);
  });

  test('deletes an unused tag without asking', async () => {
    await openTags([], ['Paint']);
    await pressButton('Paint, No tasks');

    await pressButton('Delete tag');

    expect(screen.getByText('No tags yet')).toBeOnTheScreen();
  });

  test('in read-only mode, a tag opens the Paywall', async () => {
    const { device } = await createTaggedTask(['Paint']);
    await device.sync();
    device.backend.clock.setTime(addDays(START_TIME, 15));
    const navigation = await renderApp(device, 'Tags');

    await pressButton('Paint, 1 task');

    expect(navigation.getCurrentRoute().name).toBe('Paywall');
  });
});

describe('the tag picker', () => {
  async function openPicker(...tagNames) {
    const { device, taskId } = await createTaggedTask(...tagNames);
    await renderApp(device, 'TaskDetail', { taskId });
    await pressButton(/^Tags/);
    return { device, listNames: () => listTaskTagNames(device, taskId) };
  }

  function submitField() {
    return act(async () => fireEvent(screen.getByLabelText(PICKER_FIELD), 'submitEditing'));
  }

  test('a press adds a tag that the task lacks, and removes one that it has', async () => {
    const { listNames } = await openPicker(['Paint'], ['Weekend']);

    await pressOption('checkbox', 'Weekend');
    await pressOption('checkbox', 'Paint');

    expect(listNames()).toEqual(['Weekend']);
  });

  test('typing filters the tags', async () => {
    await openPicker(['Paint'], ['Café']);

    await enterText(PICKER_FIELD, 'cafe');

    expect(screen.getByRole('checkbox')).toHaveAccessibleName('Café');
  });

  test('creates a tag for the task, and clears the field', async () => {
    const { listNames } = await openPicker([]);

    await enterText(PICKER_FIELD, 'Errands');
    await pressButton('Create “Errands”');

    expect(listNames()).toEqual(['Errands']);
    expect(screen.getByLabelText(PICKER_FIELD)).toHaveDisplayValue('');
  });

  test('the return key adds an existing tag instead of creating a duplicate', async () => {
    const { device, listNames } = await openPicker([], ['Café']);

    await enterText(PICKER_FIELD, 'CAFE');
    await submitField();

    expect(listNames()).toEqual(['Café']);
    expect(device.select(selectTags)).toHaveLength(1);
  });

  test('refuses a name that is too long at the field', async () => {
    const { listNames } = await openPicker([]);

    await enterText(PICKER_FIELD, 'a'.repeat(31));
    await submitField();

    expect(screen.getByText('Use at most 30 characters. This has 31.')).toBeOnTheScreen();
    expect(listNames()).toEqual([]);
  });

  test('at the limit, it names the limit and disables the other tags', async () => {
    const names = Array.from({ length: MAX_TAGS_PER_TASK }, (_, index) => `Tag ${index}`);

    await openPicker(names, ['Weekend']);

    expect(screen.getByText('A task can have up to 100 tags.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Weekend')).toBeDisabled();
  });

  test('Done asks before it discards a typed name', async () => {
    await openPicker([]);
    await enterText(PICKER_FIELD, 'Errands');

    await pressButton('Done');

    expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
  });
});
