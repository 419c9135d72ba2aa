const OUTLINE = `- Hold the party
    - Send the invitations
        - Fix the date
        - Write the guest list
    - Bake the cake
        - Buy the ingredients
- Send thank-you notes`;

async function typeTitle({ tap, getButton, page }, text) {
  await tap(getButton('Add a task'));
  await page.getByLabel('Task title').fill(text);
}

export default [
  { name: 'quick-add-empty', prepare: (phone) => typeTitle(phone, '') },
  {
    name: 'quick-add-chips',
    prepare: (phone) => typeTitle(phone, 'Call plumber tomorrow 9am #house'),
  },
  {
    name: 'quick-add-added',
    prepare: async (phone) => {
      await typeTitle(phone, 'Buy a spirit level');
      await phone.tap(phone.page.getByLabel('Chain each after the last'));
      await phone.tap(phone.getButton('Add task'));
    },
  },
  {
    name: 'quick-add-too-long',
    prepare: (phone) => typeTitle(phone, 'Sand the floor. '.repeat(14)),
  },
  { name: 'quick-add-outline', prepare: (phone) => typeTitle(phone, OUTLINE) },
  {
    name: 'quick-add-discard',
    prepare: async (phone) => {
      await typeTitle(phone, 'Buy a spirit level');
      await phone.tap(phone.getButton('Done'));
    },
  },
];
