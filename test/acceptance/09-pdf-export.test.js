import { act, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns';

import { DIMMED_OPACITY } from '../../src/domain/flowchart/nodeStyle';
import { createDevice, START_TIME } from '../helpers/device';
import { pressButton } from '../helpers/interactions';
import { createPlan } from '../helpers/plan';
import { chooseMenuItem } from '../helpers/projectMenu';
import { renderApp } from '../helpers/renderApp';
import { createTags } from '../helpers/tags';

const TITLES = ['Set budget', 'Measure', 'Order units', 'Paint walls'];

function createKitchen(device) {
  const tagIds = createTags(device, ['Weekend']);
  return createPlan(device, {
    tasks: [
      { title: 'Set budget', status: 'done', completedAt: new Date(START_TIME).toISOString() },
      'Measure',
      'Order units',
      { title: 'Paint walls', tagIds },
    ],
    links: [['Measure', 'Order units']],
  });
}

async function openKitchen() {
  const device = await createDevice();
  const { projectId } = createKitchen(device);
  await renderApp(device, 'Project', { projectId });
  return device.services;
}

function listPrintedTitles({ html }) {
  return TITLES.filter((title) => html.includes(`>${title}<`));
}

/** Makes `createPdf` wait, and returns the function that lets it finish. */
function delayPdfCreation(printer) {
  const { createPdf } = printer;
  let finish;
  printer.createPdf = (document) =>
    new Promise((resolve) => {
      finish = () => resolve(createPdf(document));
    });
  return () => act(async () => finish());
}

test('Export PDF opens the share sheet with a PDF that shows every visible node', async () => {
  const { printer } = await openKitchen();

  await chooseMenuItem('Export PDF');

  const [document] = printer.sharedDocuments;
  expect(document).toMatchObject({ fileName: 'Kitchen.pdf', width: 842, height: 595 });
  expect(listPrintedTitles(document)).toEqual(TITLES);
});

test('hidden completed tasks are left out', async () => {
  const { printer } = await openKitchen();
  await chooseMenuItem('Hide completed');

  await chooseMenuItem('Export PDF');

  expect(listPrintedTitles(printer.sharedDocuments[0])).toEqual(TITLES.slice(1));
});

test('the tag filter dims nodes in the PDF', async () => {
  const { printer } = await openKitchen();
  await chooseMenuItem('Export PDF');
  await pressButton('Weekend');

  await chooseMenuItem('Export PDF');

  const hasDimmedNodes = ({ html }) => html.includes(`opacity="${DIMMED_OPACITY}"`);
  expect(printer.sharedDocuments.map(hasDimmedNodes)).toEqual([false, true]);
});

test('Print in the List view prints the list in portrait', async () => {
  const { printer } = await openKitchen();
  await pressButton('List view');

  await chooseMenuItem('Print');

  expect(printer.printedDocuments).toMatchObject([{ width: 595, height: 842 }]);
});

test('exporting works after the trial', async () => {
  const device = await createDevice();
  const { projectId } = createKitchen(device);
  await device.sync();
  device.backend.clock.setTime(addDays(START_TIME, 15));
  await renderApp(device, 'Project', { projectId });

  await chooseMenuItem('Export PDF');

  expect(screen.getByText(/Your plans are read-only/)).toBeOnTheScreen();
  expect(device.services.printer.sharedDocuments).toHaveLength(1);
});

test('progress shows until the PDF is ready', async () => {
  const { printer } = await openKitchen();
  const finishCreation = delayPdfCreation(printer);

  await chooseMenuItem('Export PDF');
  expect(screen.getByText('Preparing the pages…')).toBeOnTheScreen();

  await finishCreation();
  expect(screen.queryByText('Preparing the pages…')).not.toBeOnTheScreen();
});

test('cancelling opens no share sheet and shows no message', async () => {
  const { printer } = await openKitchen();
  const finishCreation = delayPdfCreation(printer);
  await chooseMenuItem('Export PDF');

  await pressButton('Cancel');
  await finishCreation();

  expect(printer.sharedDocuments).toEqual([]);
  expect(screen.queryByText(/could not be/)).not.toBeOnTheScreen();
});

test('a failure shows a message and is reported', async () => {
  const { printer, crashReporter } = await openKitchen();
  const error = new Error('Error occurred while saving the PDF');
  printer.createPdf = () => Promise.reject(error);

  await chooseMenuItem('Export PDF');

  expect(await screen.findByText(/The PDF could not be exported/)).toBeOnTheScreen();
  expect(crashReporter.errors).toEqual([error]);
});
