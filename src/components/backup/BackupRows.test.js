import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import { createDevice, START_TIME } from '../../../test/helpers/device';
import { openTab, pressButton } from '../../../test/helpers/interactions';
import { createPlan } from '../../../test/helpers/plan';
import { renderApp } from '../../../test/helpers/renderApp';
import releasedBackup from '../../domain/backup/version1.fixture.json';
import { selectProjects } from '../../store/selectors/recordSelectors';

async function openSettings(device) {
  device.services.files.pickedText = JSON.stringify(releasedBackup);
  await renderApp(device);
  await openTab('Settings');
  return device;
}

test('export works in read-only mode', async () => {
  const device = await createDevice();
  createPlan(device, { tasks: ['Measure'] });
  device.services.clock.setTime(addDays(START_TIME, 15));
  await openSettings(device);

  await pressButton('Export my data');

  expect(device.services.files.sharedFiles).toEqual([
    { fileName: 'Thenly backup 2027-01-26.json', text: expect.stringContaining('Measure') },
  ]);
});

test('import shows a summary before it changes anything', async () => {
  const device = await openSettings(await createDevice());

  await pressButton('Import a backup');

  expect(screen.getByText(/holds 3 tasks and 2 links/)).toBeOnTheScreen();
  expect(device.select(selectProjects)).toEqual([]);
});

test('a confirmed import adds the projects', async () => {
  const device = await openSettings(await createDevice());
  await pressButton('Import a backup');

  await pressButton('Import');

  expect(device.select(selectProjects)).toMatchObject([{ name: 'Kitchen' }]);
});
