import { runInNewContext } from 'node:vm';

import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { createWidget as createNativeWidget } from 'expo-widgets';

import { createWidgetPlugins } from '../../config/widgetPlugins';
import {
  EMPTY_SNAPSHOT,
  FULL_SNAPSHOT,
  SIGNED_OUT_SNAPSHOT,
  SNAPSHOT_TIME,
} from '../../test/helpers/widgetSnapshot';
import { darkColors } from '../ui/theme';
import { createWidget } from './widget.ios';

jest.mock('expo', () => ({ requireNativeModule: () => ({}) }));
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('expo-widgets', () => ({ createWidget: jest.fn() }));

const [[, { widgets: declaredWidgets }]] = createWidgetPlugins({ applicationId: 'app.thenly' });
const FAMILIES = declaredWidgets[0].ios.supportedFamilies;

// The views that the extension can draw, of those that @expo/ui exports.
const VIEW_NAMES = 'Capsule Circle HStack Image Link RoundedRectangle Spacer Text VStack ZStack';

function createElement(type, props) {
  return typeof type === 'function' ? type(props) : { type, props };
}

const EXTENSION_GLOBALS = {
  ...modifiers,
  ...Object.fromEntries(VIEW_NAMES.split(' ').map((name) => [name, name])),
  _jsx: createElement,
  _jsxs: createElement,
};

function assertPropertyList(value) {
  if (value === null || value === undefined) throw new Error('UserDefaults cannot store null');
  if (typeof value === 'object') Object.values(value).forEach(assertPropertyList);
}

function listNodes(node) {
  if (Array.isArray(node)) return node.flatMap(listNodes);
  return node?.type ? [node, ...listNodes(node.props.children)] : [];
}

/** Stores the layout and timeline as the library does, and evaluates them as its extension does. */
async function installWidget(snapshot) {
  const storage = { timeline: [] };
  createNativeWidget.mockImplementation((name, layout) => {
    Object.assign(storage, { name, layout });
    return {
      updateTimeline(entries) {
        assertPropertyList(entries);
        storage.timeline = entries;
      },
    };
  });
  const widget = createWidget({ scheme: 'app.thenly' });
  if (snapshot) await widget.update(snapshot);

  function render(widgetFamily, { time = SNAPSHOT_TIME, ...environment } = {}) {
    const entry = storage.timeline.findLast(({ date }) => date <= new Date(time));
    const renderLayout = runInNewContext(`(${storage.layout})`, { ...EXTENSION_GLOBALS });
    const nodes = listNodes(
      renderLayout(entry?.props ?? {}, {
        widgetFamily,
        widgetRenderingMode: 'fullColor',
        ...environment,
      }),
    );
    const listProps = (name) => nodes.filter(({ type }) => type === name).map(({ props }) => props);
    return {
      texts: listProps('Text').map(({ children }) => children),
      destinations: listProps('Link').map(({ destination }) => destination),
      modifiers: nodes.flatMap(({ props }) => props.modifiers ?? []),
    };
  }
  return { name: storage.name, render };
}

test('the widget has the name that the build declares', async () => {
  expect((await installWidget()).name).toBe(declaredWidgets[0].name);
});

test.each(['systemMedium', 'systemLarge'])('%s links each of five tasks', async (family) => {
  const { render } = await installWidget(FULL_SNAPSHOT);
  expect(render(family).destinations).toEqual(
    FULL_SNAPSHOT.tasks.map(({ taskId }) => `app.thenly://task/${taskId}`),
  );
});

test('the small widget shows the count and the first task', async () => {
  const { render } = await installWidget(FULL_SNAPSHOT);
  expect(render('systemSmall').texts).toEqual(['6', 'Measure the walls', 'Yesterday']);
});

test('the small widget opens its task', async () => {
  const { render } = await installWidget(FULL_SNAPSHOT);
  expect(render('systemSmall').modifiers).toContainEqual(
    modifiers.widgetURL('app.thenly://task/0'),
  );
});

test('chips change at midnight without another update', async () => {
  const { render } = await installWidget(FULL_SNAPSHOT);
  expect(render('systemMedium', { time: '2027-01-12T00:00' }).texts.join()).toContain(
    'Pick up paint samples,Yesterday,Water the plants,19:00',
  );
});

test('the dark appearance uses the dark surface', async () => {
  const { render } = await installWidget(FULL_SNAPSHOT);
  expect(render('systemMedium', { colorScheme: 'dark' }).modifiers).toContainEqual(
    modifiers.containerBackground(darkColors.surface, 'widget'),
  );
});

test('chips have no fill on a tinted home screen', async () => {
  const { render } = await installWidget(FULL_SNAPSHOT);
  expect(render('systemSmall', { widgetRenderingMode: 'accented' }).modifiers).toContainEqual(
    modifiers.background('clear', modifiers.shapes.capsule()),
  );
});

describe.each(FAMILIES)('%s', (family) => {
  test('shows the time of a stale snapshot', async () => {
    const { render } = await installWidget(FULL_SNAPSHOT);
    expect(render(family, { time: '2027-01-11T09:15' }).texts).toContain('Updated 08:15');
  });

  test.each([
    ['Nothing actionable', EMPTY_SNAPSHOT],
    ['Sign in to Thenly', SIGNED_OUT_SNAPSHOT],
    ['Thenly', null],
  ])('can show "%s"', async (expectedText, snapshot) => {
    const { render } = await installWidget(snapshot);
    expect(render(family).texts).toContain(expectedText);
  });
});
