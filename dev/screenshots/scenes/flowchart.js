import { PALETTE } from '../../../src/domain/colors';
import { generateTasks } from '../../../test/helpers/generateTasks';
import { createPlanEdits } from '../../sampleData/createSampleEdits';
import { SCENE_NOW } from '../sceneTime';
import { EXPIRED_ACCOUNT } from '../trialAccounts';

const LONG_TITLE =
  'Ask the building management whether the wall between kitchen and hall carries any load';

const getNode = ({ page }, title) => page.getByTestId(`node:${title}`);

/** A scene that opens a project, and then runs `prepare`. */
function createScene(name, prepare, { projectName = 'New kitchen', focusTitle, ...options } = {}) {
  return {
    name: `flowchart-${name}`,
    ...options,
    async prepare(phone) {
      await phone.navigate('Project', {
        projectId: phone.getEntityId(projectName),
        focusTaskId: focusTitle && phone.getEntityId(focusTitle),
      });
      await phone.page
        .getByTestId(/^node:/)
        .first()
        .waitFor();
      await prepare?.(phone);
    },
  };
}

function withTasks(tasks) {
  const projects = [{ name: 'Move house', color: PALETTE[1].value, tasks }];
  const edits = createPlanEdits({ projects }, SCENE_NOW);
  return { projectName: 'Move house', account: { hasSampleData: false, edits } };
}

function holdLink(phone, sourceTitle, target) {
  return phone.longPressAndDrag(getNode(phone, sourceTitle), target, { isHeld: true });
}

async function tapArrowAfter(phone, title) {
  await getNode(phone, title).scrollIntoViewIfNeeded();
  const { x, y, width, height } = await getNode(phone, title).boundingBox();
  await phone.tap({ x: x + width + 20, y: y + height / 2 });
}

const fitAll = ({ tap, getButton }) => tap(getButton('Fit all tasks'));

export default [
  createScene('opening'),
  createScene('selected', (phone) => phone.tap(getNode(phone, 'Rewire the sockets'))),
  createScene('arrow', (phone) => tapArrowAfter(phone, 'Pick up paint samples')),
  createScene('linking', (phone) =>
    holdLink(phone, 'Pick up paint samples', getNode(phone, 'Remove old units')),
  ),
  createScene('linking-loop', (phone) =>
    holdLink(phone, 'Rewire the sockets', getNode(phone, 'Measure the walls')),
  ),
  createScene('linking-empty', (phone) => holdLink(phone, 'Measure the walls', { x: 250, y: 210 })),
  createScene('linking-by-tap', ({ tap, getButton }) => tap(getButton('Link')), {
    focusTitle: 'Choose a colour',
  }),
  createScene(
    'moved',
    (phone) => phone.swipe(getNode(phone, 'Choose a colour'), { dx: -30, dy: 50, isHeld: true }),
    { focusTitle: 'Choose a colour' },
  ),
  createScene('tag-filter', async (phone) => {
    await phone.tap(phone.getByText('Paint'));
    await fitAll(phone);
  }),
  createScene('added', async (phone) => {
    await phone.tap(getNode(phone, 'Remove old units'));
    await phone.tap(phone.getButton('Add after'));
    await phone.page.getByLabel('Task title').fill('Take them to the tip');
    await phone.tap(phone.getButton('Add task'));
    await getNode(phone, 'Take them to the tip').waitFor();
  }),
  createScene('read-only', undefined, {
    focusTitle: 'Measure the walls',
    account: EXPIRED_ACCOUNT,
  }),
  createScene(
    'unlinked',
    undefined,
    withTasks([{ title: 'Book a van' }, { title: 'Pack the books 📚' }, { title: 'Give notice' }]),
  ),
  createScene('long-text', undefined, {
    ...withTasks([{ title: LONG_TITLE }, { title: `${LONG_TITLE}?`, prerequisites: [LONG_TITLE] }]),
    focusTitle: `${LONG_TITLE}?`,
  }),
  createScene('overview', fitAll, withTasks(generateTasks(300))),
];
