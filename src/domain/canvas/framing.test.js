import { createCanvasGraph, createChainGraph } from '../../../test/helpers/scene';
import { findNodeToRecover, frameTasks, listOpeningTaskIds, revealRectangle } from './framing';
import { containsRectangle } from './rectangles';
import { createScene } from './scene';
import { getVisibleRectangle } from './viewport';

const SIZE = { width: 390, height: 700 };
const AREA = { x: 16, y: 16, width: 358, height: 600 };
const IDENTITY = { x: 0, y: 0, scale: 1 };
const NODE = { x: 100, y: 100, width: 148, height: 68 };

function listVisibleIds(scene, viewport) {
  const visibleRectangle = getVisibleRectangle(viewport, SIZE);
  return scene.nodes
    .filter((node) => containsRectangle(visibleRectangle, node))
    .map(({ taskId }) => taskId);
}

describe('frameTasks', () => {
  const chain = createScene(createChainGraph(40));

  test('shows a small project whole', () => {
    const scene = createScene(createChainGraph(2, 3));

    expect(listVisibleIds(scene, frameTasks(scene, ['0'], AREA))).toHaveLength(6);
  });

  test('shows a task with the one that it unlocks', () => {
    expect(listVisibleIds(chain, frameTasks(chain, ['20'], AREA))).toEqual(['20', '21']);
  });

  test('prefers the first task to an unreadable view of all', () => {
    expect(listVisibleIds(chain, frameTasks(chain, ['30', '2'], AREA))).toEqual(['30', '31']);
  });

  test('gives a finite viewport for an empty scene', () => {
    const viewport = frameTasks(createScene(createCanvasGraph([])), [], AREA);

    expect(Object.values(viewport).every(Number.isFinite)).toBe(true);
  });
});

test('without an actionable task, the flowchart opens on the delegated ones', () => {
  const viewsByState = {
    actionable: [],
    away: [],
    deferred: [],
    delegated: [{ task: { id: 'a' } }],
    blocked: [{ task: { id: 'b' } }],
  };

  expect(listOpeningTaskIds({ viewsByState }, createCanvasGraph(['a', 'b']))).toEqual(['a']);
});

describe('revealRectangle', () => {
  test('does not move for a node that is in view', () => {
    expect(revealRectangle(IDENTITY, NODE, AREA)).toEqual(IDENTITY);
  });

  test('moves no further than needed', () => {
    expect(revealRectangle(IDENTITY, { ...NODE, y: 600 }, AREA)).toEqual({ ...IDENTITY, y: -52 });
  });

  test('zooms in on a node that is too small to read', () => {
    expect(revealRectangle({ ...IDENTITY, scale: 0.05 }, NODE, AREA).scale).toBe(0.8);
  });
});

describe('findNodeToRecover', () => {
  test('finds nothing while a node is in view', () => {
    expect(findNodeToRecover([NODE], IDENTITY, SIZE)).toBeNull();
  });

  test('finds the nearest node when none is in view', () => {
    const nodes = [5000, 900, -3000].map((x) => ({ ...NODE, x }));

    expect(findNodeToRecover(nodes, IDENTITY, SIZE)).toBe(nodes[1]);
  });
});
