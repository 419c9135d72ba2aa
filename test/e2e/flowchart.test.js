import { createPlanEdits } from '../../dev/sampleData/createSampleEdits';
import { PALETTE } from '../../src/domain/colors';
import { generateTasks } from '../helpers/generateTasks';
import { startPreviewDriver } from '../helpers/preview';

const EMPTY_POINT = { x: 195, y: 200 };
const SETTLE_INTERVAL_MS = 300;
const FLING_STEP_COUNT = 5;
const FLING_STEP_SECONDS = 0.01;
const MOUNTED_NODE_LIMIT = 160;

const UNLINKED_TASKS = [{ title: 'A' }, { title: 'B' }];
const CHAIN = ['A', 'B', 'C', 'D', 'E', 'F'].map((title, index, titles) => ({
  title,
  prerequisites: titles.slice(Math.max(0, index - 1), index),
}));

let driver;
beforeAll(async () => {
  driver = await startPreviewDriver();
});
afterEach(() => driver.closePhones());
afterAll(() => driver.stop());

function expectVisible(locator) {
  return locator.waitFor();
}

/** Each touch carries its own timestamp, so that a busy machine does not lower the velocity. */
async function flingDown(page, { x, y }, distance) {
  const cdpSession = await page.context().newCDPSession(page);
  const startSeconds = Date.now() / 1000;
  const dispatchTouch = (type, step) =>
    cdpSession.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: type === 'touchEnd' ? [] : [{ x, y: y + (distance * step) / FLING_STEP_COUNT }],
      timestamp: startSeconds + step * FLING_STEP_SECONDS,
    });

  // The first move is sent at once, because a late first move would be a long press.
  await Promise.all([dispatchTouch('touchStart', 0), dispatchTouch('touchMove', 1)]);
  for (let step = 2; step <= FLING_STEP_COUNT; step += 1) await dispatchTouch('touchMove', step);
  await dispatchTouch('touchEnd', FLING_STEP_COUNT);
}

async function openFlowchart(tasks, { isMotionReduced = false } = {}) {
  const projects = [{ name: 'Plan', color: PALETTE[0].value, tasks }];
  const account = await driver.createAccount({ edits: createPlanEdits({ projects }, Date.now()) });
  const phone = await driver.openPhone({ account });
  if (isMotionReduced) {
    await phone.page.emulateMedia({ reducedMotion: 'reduce' });
    await phone.restartApp();
  }
  await phone.tap(phone.getByText('Projects'));
  await phone.tap(phone.getByText('Plan'));
  const nodes = phone.page.getByTestId(/^node:/);
  const getNode = (title) => phone.page.getByTestId(`node:${title}`);

  /** Returns the node's box and centre on the screen, once it has stopped moving. */
  async function measureNode(title) {
    let previousBox;
    let box = await getNode(title).boundingBox();
    do {
      previousBox = box;
      await phone.page.waitForTimeout(SETTLE_INTERVAL_MS);
      box = await getNode(title).boundingBox();
    } while (JSON.stringify(box) !== JSON.stringify(previousBox));
    return { ...box, center: { x: box.x + box.width / 2, y: box.y + box.height / 2 } };
  }

  await nodes.first().waitFor();
  return {
    ...phone,
    nodes,
    getNode,
    measureNode,
  };
}

test('a drag pans the canvas with the finger', async () => {
  const phone = await openFlowchart(CHAIN);
  const start = await phone.measureNode('B');

  await phone.swipe(EMPTY_POINT, { dx: -120, isHeld: true });

  const distance = start.x - (await phone.measureNode('B')).x;
  expect(distance).toBeGreaterThan(95);
  expect(distance).toBeLessThan(121);
});

test('a fling carries the canvas further than the finger', async () => {
  const phone = await openFlowchart(CHAIN);
  const start = await phone.measureNode('B');

  await flingDown(phone.page, EMPTY_POINT, 100);

  expect((await phone.measureNode('B')).y - start.y).toBeGreaterThan(120);
});

test('a pinch zooms about the fingers', async () => {
  const phone = await openFlowchart(CHAIN);
  const start = await phone.measureNode('B');

  await phone.pinch(start.center, 2.2);

  const end = await phone.measureNode('B');
  expect(end.width / start.width).toBeGreaterThan(1.2);
  expect(Math.hypot(end.center.x - start.center.x, end.center.y - start.center.y)).toBeLessThan(15);
});

test('a long press and a drag link two tasks, and the first stays where it is', async () => {
  const phone = await openFlowchart(UNLINKED_TASKS);
  const start = await phone.measureNode('B');

  await phone.longPressAndDrag(phone.getNode('B'), phone.getNode('A'));

  await expectVisible(phone.getNode('A').getByText('Waits for 1'));
  expect((await phone.measureNode('B')).center).toEqual(start.center);
});

test('with Reduce Motion, nodes still reach their new layout', async () => {
  const phone = await openFlowchart(UNLINKED_TASKS, { isMotionReduced: true });

  await phone.longPressAndDrag(phone.getNode('B'), phone.getNode('A'));

  await expectVisible(phone.getNode('A').getByText('Waits for 1'));
  expect((await phone.measureNode('A')).x).toBeGreaterThan((await phone.measureNode('B')).x);
});

test('a target that would close a loop is marked, and refused when the finger lifts', async () => {
  const phone = await openFlowchart(CHAIN);

  await phone.longPressAndDrag(phone.getNode('B'), phone.getNode('A'), { isHeld: true });
  await expectVisible(phone.getByText('A comes first, so this would be a loop'));
  await phone.releaseTouch();

  await expectVisible(phone.getByText('This link would create a loop.'));
  await expectVisible(phone.getNode('A').getByText('Ready'));
});

test('the canvas scrolls while a link is held at its border', async () => {
  const phone = await openFlowchart(CHAIN);

  await phone.longPressAndDrag(phone.getNode('A'), { x: 385, y: 250 }, { isHeld: true });

  expect((await phone.measureNode('F')).x).toBeLessThan(390);
});

test('a link dropped on empty canvas adds a task, which shows above the sheet', async () => {
  const phone = await openFlowchart(UNLINKED_TASKS);

  await phone.longPressAndDrag(phone.getNode('B'), EMPTY_POINT);
  const titleField = phone.page.getByLabel('Task title');
  await titleField.fill('C');
  await phone.tap(phone.getButton('Add task'));

  await expectVisible(phone.getNode('C').getByText('Waits for 1'));
  const { x, y, width, height } = await phone.measureNode('C');
  expect(x + width).toBeLessThan(390);
  expect(y + height).toBeLessThan((await titleField.boundingBox()).y);
});

test('a tap beside an arrow offers to delete it', async () => {
  const phone = await openFlowchart(CHAIN);
  const { x, center } = await phone.measureNode('B');

  await phone.tap({ x: x - 24, y: center.y + 18 });
  await phone.tap(phone.getButton('Delete link'));

  await expectVisible(phone.getNode('B').getByText('Ready'));
});

test('a selected node stays where it is dragged, until Tidy up', async () => {
  const phone = await openFlowchart(CHAIN);
  await phone.tap(phone.getNode('B'));
  const start = await phone.measureNode('B');

  await phone.swipe(start.center, { dy: -150 });
  const moved = await phone.measureNode('B');
  await phone.tap(phone.getButton('Project menu'));
  await phone.tap(phone.getByText('Tidy up'));
  const tidied = await phone.measureNode('B');

  expect(moved.y).toBeCloseTo(start.y - 150, 0);
  expect(tidied.y).toBeCloseTo(start.y, 0);
});

test("dragging a node's sheet down closes it", async () => {
  const phone = await openFlowchart(CHAIN);
  await phone.tap(phone.getNode('B'));

  await phone.swipe(phone.getButton(/^Details of B/), { dy: 100 });

  await expectVisible(phone.getButton('Add a task'));
});

test('with 1,000 tasks, few nodes are mounted at any zoom', async () => {
  const phone = await openFlowchart(generateTasks(1000));
  await phone.measureNode('Step 3');
  const openingCount = await phone.nodes.count();

  await phone.tap(phone.getButton('Fit all tasks'));
  await phone.nodes.first().waitFor({ state: 'detached' });
  await phone.tap(phone.getButton('Go to ready tasks'));
  await phone.measureNode('Step 3');

  expect(Math.max(openingCount, await phone.nodes.count())).toBeLessThan(MOUNTED_NODE_LIMIT);
});
