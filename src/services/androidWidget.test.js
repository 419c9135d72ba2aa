import { AppRegistry, NativeModules, PixelRatio } from 'react-native';

import { createWidgetPlugins } from '../../config/widgetPlugins';
import {
  EMPTY_SNAPSHOT,
  FULL_SNAPSHOT,
  SIGNED_OUT_SNAPSHOT,
  SNAPSHOT_TIME,
} from '../../test/helpers/widgetSnapshot';
import { darkColors, lightColors } from '../ui/theme';
import { createWidget } from './widget.android';

// The library's JavaScript is the real one, on a mock of its native module.
jest.mock('react-native-android-widget', () => {
  const ReactNative = require('react-native');
  ReactNative.NativeModules.AndroidWidget = { getWidgetInfo: jest.fn(), drawWidgetById: jest.fn() };
  const platform = jest.replaceProperty(ReactNative.Platform, 'OS', 'android');
  const library = jest.requireActual('react-native-android-widget');
  platform.restore();
  return library;
});

const [, [, { widgets: declaredWidgets }]] = createWidgetPlugins({ applicationId: 'app.thenly' });
const { getWidgetInfo, drawWidgetById } = NativeModules.AndroidWidget;
const LIST_SIZE = { width: 340, height: 220 };
const SMALL_SIZE = { width: 160, height: 160 };

function listProps({ props, children }) {
  return [props, ...children.flatMap(listProps)];
}

function readDrawing() {
  const [{ light, dark }] = drawWidgetById.mock.lastCall;
  return {
    texts: listProps(light).flatMap(({ text }) => text ?? []),
    urls: listProps(light).flatMap(({ clickActionData }) => clickActionData?.uri ?? []),
    labels: listProps(light).flatMap(({ accessibilityLabel }) => accessibilityLabel ?? []),
    surfaceColors: [light, dark].map(({ props }) => props.backgroundColor),
  };
}

async function drawUpdate(snapshot, size) {
  getWidgetInfo.mockImplementation(async (widgetName) =>
    widgetName === declaredWidgets[0].name ? [{ widgetName, widgetId: 1, ...size }] : [],
  );
  await createWidget({ scheme: 'app.thenly' }).update(snapshot);
  return readDrawing();
}

async function runDrawTask(widgetAction, loadSnapshot) {
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  createWidget({ scheme: 'app.thenly' }).defineDrawTask(loadSnapshot);
  const [, getTask] = registerTask.mock.lastCall;
  await getTask()({ widgetAction, widgetId: 1, ...LIST_SIZE });
}

beforeEach(() => {
  drawWidgetById.mockClear();
  jest.spyOn(Date, 'now').mockReturnValue(SNAPSHOT_TIME);
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1);
});

test('each of five rows opens its task', async () => {
  expect((await drawUpdate(FULL_SNAPSHOT, LIST_SIZE)).urls).toEqual(
    FULL_SNAPSHOT.tasks.map(({ taskId }) => `app.thenly://task/${taskId}`),
  );
});

test('a screen reader gets the title and due date of a row', async () => {
  const { labels } = await drawUpdate(FULL_SNAPSHOT, LIST_SIZE);
  expect(labels).toContain('Measure the walls, due Yesterday');
});

test('a low widget shows only the rows that fit', async () => {
  expect((await drawUpdate(FULL_SNAPSHOT, { width: 340, height: 140 })).urls).toHaveLength(3);
});

test('large text shows fewer rows', async () => {
  PixelRatio.getFontScale.mockReturnValue(2);
  expect((await drawUpdate(FULL_SNAPSHOT, LIST_SIZE)).urls).toHaveLength(2);
});

test('a narrow widget shows the count and the first task, and opens it', async () => {
  expect(await drawUpdate(FULL_SNAPSHOT, SMALL_SIZE)).toMatchObject({
    texts: ['6', 'Measure the walls', 'Yesterday'],
    urls: ['app.thenly://task/0'],
  });
});

test('both appearances are drawn', async () => {
  const { surfaceColors } = await drawUpdate(FULL_SNAPSHOT, LIST_SIZE);
  expect(surfaceColors).toEqual([lightColors.surface, darkColors.surface]);
});

describe.each([LIST_SIZE, SMALL_SIZE])('at $width × $height', (size) => {
  test.each([
    ['Nothing actionable', EMPTY_SNAPSHOT],
    ['Sign in to Thenly', SIGNED_OUT_SNAPSHOT],
    ['Updated 07:15', { ...FULL_SNAPSHOT, updatedAt: Date.parse('2027-01-11T07:15') }],
  ])('the widget can show "%s"', async (expectedText, snapshot) => {
    expect((await drawUpdate(snapshot, size)).texts).toContain(expectedText);
  });
});

test("the system's periodic update redraws the chips after midnight", async () => {
  Date.now.mockReturnValue(Date.parse('2027-01-12T00:10'));
  await runDrawTask('WIDGET_UPDATE', async () => FULL_SNAPSHOT);
  expect(readDrawing().texts.join()).toContain(
    'Pick up paint samples,Yesterday,Water the plants,19:00',
  );
});

test('removing a widget does not load the app', async () => {
  const loadSnapshot = jest.fn();
  await runDrawTask('WIDGET_DELETED', loadSnapshot);
  expect(loadSnapshot).not.toHaveBeenCalled();
});
