import { startPreviewDriver } from '../helpers/preview';

let driver;
beforeAll(async () => {
  driver = await startPreviewDriver();
});
afterEach(() => driver.closePhones());
afterAll(() => driver.stop());

function expectVisible(locator) {
  return locator.waitFor();
}

async function signInOnNewPhone({ email, password }) {
  const phone = await driver.openPhone();
  const hostedPage = await phone.openSignInPage();
  await hostedPage.getByLabel('Email').fill(email);
  await hostedPage.getByLabel('Password').fill(password);
  await hostedPage.getByRole('button', { name: 'Sign in' }).tap();
  await phone.page.getByLabel('Actual tab').waitFor();
  return phone;
}

async function createProject({ page, tap, getButton }, name) {
  await tap(getButton('Create a project'));
  await page.getByLabel('Name', { exact: true }).fill(name);
  await tap(getButton('Create project'));
  await page.getByText('New project').waitFor({ state: 'detached' });
}

async function addTasks({ page, tap, getButton, getByText }, titles) {
  await tap(getButton('Add a task'));
  const titleField = page.getByLabel('Task title');
  for (const title of titles) {
    await titleField.fill(title);
    await tap(getButton('Add task'));
    await getByText(`Added “${title}”. What comes next?`).waitFor();
  }
  await tap(getButton('Done'));
  await titleField.waitFor({ state: 'detached' });
}

function getNode({ page }, title) {
  return page.getByTestId(`node:${title}`);
}

async function openProject({ page, tap, getButton }, name) {
  await tap(page.getByLabel('Projects tab'));
  await tap(getButton(new RegExp(`^${name}`)));
}

test('a plan that is made on one phone, partly offline, continues on a second', async () => {
  const account = await driver.createAccount();
  const firstPhone = await signInOnNewPhone(account);
  await createProject(firstPhone, 'Kitchen');
  await addTasks(firstPhone, ['Measure', 'Order']);
  await firstPhone.longPressAndDrag(getNode(firstPhone, 'Measure'), getNode(firstPhone, 'Order'));
  await expectVisible(getNode(firstPhone, 'Order').getByText('Waits for 1'));

  await firstPhone.tap(firstPhone.getButton('Back'));
  await expectVisible(firstPhone.getByText('1 you can do now · 1 waiting'));
  await firstPhone.swipe(firstPhone.getByText('Measure'), { dx: 200 });
  await expectVisible(firstPhone.getButton('Complete Order'));

  const secondPhone = await signInOnNewPhone(account);
  await expectVisible(secondPhone.getButton('Complete Order'));

  await firstPhone.setOffline(true);
  await addTasks(firstPhone, ['Paint']);
  await firstPhone.restartApp();
  await expectVisible(firstPhone.getButton('Complete Paint'));
  expect(await secondPhone.getButton('Complete Paint').count()).toBe(0);

  await firstPhone.setOffline(false);
  await expectVisible(secondPhone.getButton('Complete Paint'));
  await openProject(secondPhone, 'Kitchen');
  await expectVisible(getNode(secondPhone, 'Measure').getByText('Done'));
}, 300_000);

test('a pasted outline of 30 lines becomes the same flowchart on a second phone', async () => {
  const rooms = ['Hall', 'Kitchen', 'Study', 'Bedroom', 'Attic', 'Cellar'];
  const outline = rooms.flatMap((room, index) => [
    `${index + 1}. Finish ${room}`,
    `\t• Paint ${room}`,
    `\t\t- [ ] Sand ${room}`,
    `\t\t- [ ] Mask ${room}`,
    `\t• Light ${room}`,
  ]);
  const expectedLinks = rooms.flatMap((room) => [
    `Paint ${room} → Finish ${room}`,
    `Sand ${room} → Paint ${room}`,
    `Mask ${room} → Paint ${room}`,
    `Light ${room} → Finish ${room}`,
  ]);
  const account = await driver.createAccount();
  const firstPhone = await driver.openPhone({ account });
  await createProject(firstPhone, 'House');

  await firstPhone.tap(firstPhone.getButton('Add a task'));
  await firstPhone.page.getByLabel('Task title').fill(outline.join('\r\n'));
  await firstPhone.tap(firstPhone.getButton('Add 30 tasks'));

  const secondPhone = await driver.openPhone({ account });
  await expectVisible(secondPhone.getByText('18 you can do now · 12 waiting'));
  await openProject(secondPhone, 'House');
  await expectVisible(getNode(secondPhone, 'Paint Hall').getByText('Waits for 2'));

  const session = await driver.api.createSession(account.email);
  const { tasks, dependencies } = await driver.api.pullChanges(session);
  const getTitle = (taskId) => tasks.find(({ id }) => id === taskId).title;
  const links = dependencies.map(
    (link) => `${getTitle(link.fromTaskId)} → ${getTitle(link.toTaskId)}`,
  );
  expect(links.sort()).toEqual(expectedLinks.sort());
}, 300_000);
