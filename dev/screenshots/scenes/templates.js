import { TEMPLATES } from '../../../src/domain/templates/templates';

const account = { hasSampleData: false };

function openTemplates({ tap, getButton }) {
  return tap(getButton('Start from a template'));
}

export default [
  { name: 'templates-sheet', account, prepare: openTemplates },
  ...TEMPLATES.map(({ id, name }) => ({
    name: `templates-${id}`,
    account,
    prepare: async (phone) => {
      await openTemplates(phone);
      await phone.tap(phone.getByText(name));
      await phone.tap(phone.getButton(/^Fit/));
    },
  })),
];
