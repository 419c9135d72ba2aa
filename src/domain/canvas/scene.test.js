import { createCanvasGraph } from '../../../test/helpers/scene';
import { advanceScene, createScene, toTaskPosition } from './scene';
import { getNodePlacement, interpolateRoute } from './transition';

const REGION = { x: -200, y: -200, width: 800, height: 1100 };
const LINKS = [['a', 'b']];
const PREPENDED_GRAPH = createCanvasGraph(['a', 'b', 'c'], [...LINKS, ['c', 'a']]);
const firstScene = createScene(createCanvasGraph(['a', 'b'], LINKS));

function advance(scene, graph, touchedTaskId = null) {
  return advanceScene(scene, graph, { touchedTaskId, region: REGION });
}

function getCorner(scene, taskId) {
  const { x, y } = scene.nodesByTaskId.get(taskId);
  return { x, y };
}

function moveTaskB(position) {
  return createCanvasGraph(['a', { id: 'b', position }], LINKS);
}

test('renaming or completing a task keeps the layout and starts no transition', () => {
  const graph = createCanvasGraph([{ id: 'a', title: 'Renamed', status: 'done' }, 'b'], LINKS);

  const scene = advance(firstScene, graph);

  expect(scene.layout).toBe(firstScene.layout);
  expect(scene.revision).toBe(firstScene.revision);
});

describe('when a task is inserted into a link', () => {
  const graph = createCanvasGraph(
    ['a', 'b', 'c'],
    [
      ['a', 'c'],
      ['c', 'b'],
    ],
  );

  test.each(['a', 'b'])('the touched node %s stays where it is', (taskId) => {
    expect(getCorner(advance(firstScene, graph, taskId), taskId)).toEqual(
      getCorner(firstScene, taskId),
    );
  });

  test('a node that moves starts where it was', () => {
    const node = advance(firstScene, graph, 'a').nodesByTaskId.get('b');

    expect(getNodePlacement(node, 0)).toEqual({ ...getCorner(firstScene, 'b'), scale: 1 });
  });

  test('a new edge stays attached to the node that moves', () => {
    const scene = advance(firstScene, graph, 'a');
    const { originPoints, points } = scene.edges[1];

    expect(interpolateRoute(originPoints, points, 0.5).at(-1).x).toBe(
      getNodePlacement(scene.nodesByTaskId.get('b'), 0.5).x,
    );
  });

  test('only the new node counts as added', () => {
    const { nodes } = advance(firstScene, graph);

    expect(nodes.map(({ isAdded }) => isAdded)).toEqual([false, false, true]);
  });
});

test('without a touched task, the nodes in view stay where they are', () => {
  expect(getCorner(advance(firstScene, PREPENDED_GRAPH), 'a')).toEqual(getCorner(firstScene, 'a'));
});

test('a node stays at its drop point after the layout has shifted', () => {
  const shiftedScene = advance(firstScene, PREPENDED_GRAPH);
  const dropPoint = { x: 40, y: 300 };
  const position = toTaskPosition(shiftedScene, dropPoint);
  const graph = createCanvasGraph(['a', { id: 'b', position }, 'c'], [...LINKS, ['c', 'a']]);

  const node = advance(shiftedScene, graph, 'b').nodesByTaskId.get('b');

  expect(node).toMatchObject({ ...dropPoint, origin: null });
});

test('Tidy up moves a node back from its manual position', () => {
  const movedScene = advance(firstScene, moveTaskB({ x: 40, y: 300 }), 'b');

  const node = advance(movedScene, moveTaskB(null), 'b').nodesByTaskId.get('b');

  expect(node).toMatchObject({ ...getCorner(firstScene, 'b'), origin: { x: 40, y: 300 } });
});
