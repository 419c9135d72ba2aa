import { readFile } from 'node:fs/promises';

async function importFile({ page, tap, getButton }, buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tap(getButton('Import a backup')),
  ]);
  await chooser.setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
}

async function exportFile({ page, tap, getButton }) {
  await tap(page.getByLabel('Settings tab'));
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tap(getButton('Export my data')),
  ]);
  return readFile(await download.path());
}

export default [
  { name: 'backup-summary', prepare: async (phone) => importFile(phone, await exportFile(phone)) },
  {
    name: 'backup-damaged',
    prepare: async (phone) => importFile(phone, (await exportFile(phone)).subarray(0, 500)),
  },
];
