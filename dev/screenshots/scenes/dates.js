import { openTask } from '../openTask';

async function openSheet(phone, title, rowLabel) {
  await openTask(phone, title);
  await phone.tap(phone.getButton(rowLabel));
}

function tapControl({ tap, page }, role, name) {
  return tap(page.getByRole(role, { name, exact: true }));
}

export default [
  { name: 'dates-due-new', prepare: (phone) => openSheet(phone, 'Clear the cupboards', 'Due') },
  { name: 'dates-due', prepare: (phone) => openSheet(phone, 'Water the plants', 'Due') },
  {
    name: 'dates-hide-until',
    prepare: (phone) => openSheet(phone, 'Pick up paint samples', 'Hide until'),
  },
  {
    name: 'dates-repeat',
    async prepare(phone) {
      await openSheet(phone, 'Water the plants', 'Repeat');
      await tapControl(phone, 'checkbox', 'Thursday');
      await tapControl(phone, 'button', 'Increase the interval');
    },
  },
  {
    name: 'dates-repeat-no-weekday',
    async prepare(phone) {
      await openSheet(phone, 'Water the plants', 'Repeat');
      await tapControl(phone, 'checkbox', 'Monday');
    },
  },
  {
    name: 'dates-repeat-end',
    async prepare(phone) {
      await openSheet(phone, 'Clear the cupboards', 'Repeat');
      await tapControl(phone, 'button', 'Monthly');
      await tapControl(phone, 'switch', 'End on a date');
    },
  },
];
