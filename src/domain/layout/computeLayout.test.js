import * as fc from 'fast-check';

import { countCrossings } from '../../../bench/crossings';
import {
  createGraph,
  generateChain,
  generateDeepGraph,
  generateFanOut,
  generatePlan,
} from '../../../bench/graphs';
import { computeLayout } from './computeLayout';
import {
  COLUMN_GAP,
  COLUMN_PITCH,
  NODE_HEIGHT,
  NODE_WIDTH,
  ROW_GAP,
  ROW_PITCH,
} from './dimensions';

function createGraphArbitrary(orientLink) {
  return fc.integer({ min: 2, max: 40 }).chain((taskCount) => {
    const index = fc.nat(taskCount - 1);
    const link = fc.tuple(index, index).filter(([from, to]) => from !== to);
    return fc
      .array(link.map(orientLink), { maxLength: 2 * taskCount, size: 'max' })
      .map((links) => createGraph(taskCount, links));
  });
}

const anyGraphArbitrary = createGraphArbitrary((link) => link);
const acyclicGraphArbitrary = createGraphArbitrary((link) => [
  Math.min(...link),
  Math.max(...link),
]);

function expectForAll(graphArbitrary, assertion) {
  fc.assert(
    fc.property(graphArbitrary, (graph) => {
      assertion(computeLayout(graph), graph);
    }),
    { seed: 21, numRuns: 300 },
  );
}

function layOutLinks(taskCount, links) {
  return computeLayout(createGraph(taskCount, links));
}

function listSegments({ edges }) {
  return edges.flatMap(({ points }) => points.slice(1).map((end, index) => [points[index], end]));
}

function listOverlappingNodes({ nodes }) {
  const sorted = [...nodes].sort((first, second) => first.x - second.x || first.y - second.y);
  return sorted.filter((node, index) => {
    const previous = sorted[index - 1];
    const isOffGrid = node.x % COLUMN_PITCH !== 0;
    return isOffGrid || (previous?.x === node.x && node.y - previous.y < NODE_HEIGHT + ROW_GAP);
  });
}

function listSegmentsThroughNodes(layout) {
  return listSegments(layout).filter(([start, end]) =>
    layout.nodes.some(
      ({ x, y, width, height }) =>
        Math.max(start.x, end.x) > x &&
        Math.min(start.x, end.x) < x + width &&
        Math.max(start.y, end.y) >= y &&
        Math.min(start.y, end.y) <= y + height,
    ),
  );
}

function listBackwardEdges({ edges }) {
  return edges.filter(({ points }) => points[0].x >= points.at(-1).x);
}

function countLayoutCrossings({ edges }) {
  return countCrossings(edges.map(({ points }) => points));
}

describe('for any graph', () => {
  test('lists each task and dependency once, in order', () => {
    expectForAll(anyGraphArbitrary, ({ nodes, edges }, { taskIds, dependencies }) => {
      expect(nodes.map((node) => node.taskId)).toEqual(taskIds);
      expect(edges.map((edge) => edge.dependencyId)).toEqual(dependencies.map(({ id }) => id));
    });
  });

  test('keeps nodes apart, in shared columns', () => {
    expectForAll(anyGraphArbitrary, (layout) => expect(listOverlappingNodes(layout)).toEqual([]));
  });

  test('routes no edge through a node', () => {
    expectForAll(anyGraphArbitrary, (layout) =>
      expect(listSegmentsThroughNodes(layout)).toEqual([]),
    );
  });

  test('bends edges only between columns', () => {
    expectForAll(anyGraphArbitrary, (layout) => {
      for (const [start, end] of listSegments(layout).filter(([from, to]) => from.y !== to.y)) {
        expect(Math.min(start.x, end.x) % COLUMN_PITCH).toBe(NODE_WIDTH);
        expect(Math.abs(end.x - start.x)).toBe(COLUMN_GAP);
      }
    });
  });

  test('keeps everything within its size', () => {
    expectForAll(anyGraphArbitrary, ({ width, height, nodes, edges }) => {
      const corners = nodes.map(({ x, y }) => ({ x: x + NODE_WIDTH, y: y + NODE_HEIGHT }));
      const points = [...nodes, ...corners, ...edges.flatMap((edge) => edge.points)];
      expect(points.filter(({ x, y }) => !(x >= 0 && y >= 0 && x <= width && y <= height))).toEqual(
        [],
      );
    });
  });

  test('gives the same result again', () => {
    expectForAll(anyGraphArbitrary, (layout, graph) =>
      expect(computeLayout(graph)).toEqual(layout),
    );
  });
});

describe('for an acyclic graph', () => {
  test('points every edge right', () => {
    expectForAll(acyclicGraphArbitrary, (layout) => expect(listBackwardEdges(layout)).toEqual([]));
  });

  test("joins a prerequisite's right side to its dependent's left side", () => {
    expectForAll(acyclicGraphArbitrary, ({ nodes, edges }, { dependencies }) => {
      dependencies.forEach(({ fromTaskId, toTaskId }, index) => {
        const [from, to] = [fromTaskId, toTaskId].map((id) =>
          nodes.find((node) => node.taskId === id),
        );
        expect(edges[index].points[0]).toEqual({
          x: from.x + NODE_WIDTH,
          y: from.y + NODE_HEIGHT / 2,
        });
        expect(edges[index].points.at(-1)).toEqual({ x: to.x, y: to.y + NODE_HEIGHT / 2 });
      });
    });
  });
});

describe('shape', () => {
  test('an empty graph has no size', () => {
    expect(layOutLinks(0, [])).toEqual({ width: 0, height: 0, nodes: [], edges: [] });
  });

  test.each([2, 3, 4, 200])('a task is centred on its %i dependents', (dependentCount) => {
    const [parent, ...children] = computeLayout(generateFanOut(dependentCount + 1)).nodes;
    expect(children.map(({ y }) => y)).toEqual(children.map((_, index) => index * ROW_PITCH));
    expect(parent.y).toBe(children.at(-1).y / 2);
  });

  test('a tree has no crossings', () => {
    const treeArbitrary = fc
      .array(fc.nat(), { minLength: 1, maxLength: 60, size: 'max' })
      .map((picks) =>
        createGraph(
          picks.length + 1,
          picks.map((pick, index) => [pick % (index + 1), index + 1]),
        ),
      );
    expectForAll(treeArbitrary, (layout) => expect(countLayoutCrossings(layout)).toBe(0));
  });

  test('a crossing that creation order would cause is removed', () => {
    const links = [
      [0, 3],
      [1, 4],
      [2, 3],
      [2, 5],
      [4, 6],
      [5, 6],
    ];
    expect(countLayoutCrossings(layOutLinks(7, links))).toBe(0);
  });

  test('a short branch sits beside the task that it leads to', () => {
    const links = [
      [0, 1],
      [1, 2],
      [2, 3],
      [3, 4],
      [5, 6],
      [6, 4],
      [5, 7],
    ];
    const columns = layOutLinks(8, links).nodes.map(({ x }) => x / COLUMN_PITCH);
    expect(columns).toEqual([0, 1, 2, 3, 4, 2, 3, 3]);
  });

  test('a long, tangled plan does not drift into a staircase', () => {
    const layout = computeLayout(generatePlan(1000, { seed: 1 }));
    expect(layout.height).toBeLessThan(50 * ROW_PITCH);
    expect(listOverlappingNodes(layout)).toEqual([]);
    expect(listSegmentsThroughNodes(layout)).toEqual([]);
  });

  test('unlinked tasks form a grid below the linked ones', () => {
    const [first, second, third, linked] = layOutLinks(5, [[3, 4]]).nodes;
    expect(first.y).toBeGreaterThan(linked.y + NODE_HEIGHT);
    expect(second).toMatchObject({ x: COLUMN_PITCH, y: first.y });
    expect(third).toMatchObject({ x: 0, y: first.y + ROW_PITCH });
  });

  test('many components are packed into a compact area', () => {
    const links = Array.from({ length: 300 }, (_, index) => [2 * index, 2 * index + 1]);
    const { width, height } = layOutLinks(600, links);
    expect(Math.max(width / height, height / width)).toBeLessThan(4);
  });
});

describe('stability', () => {
  test('adding an unlinked task moves nothing', () => {
    const graph = generatePlan(30, { seed: 1 });
    const { nodes } = computeLayout({ ...graph, taskIds: [...graph.taskIds, 'new'] });
    expect(nodes.slice(0, -1)).toEqual(computeLayout(graph).nodes);
  });

  test('a step of a growing plan moves the other tasks less than half a row on average', () => {
    const distances = Array.from({ length: 100 }, (_, seed) => {
      const before = computeLayout(generatePlan(12, { seed })).nodes;
      const after = computeLayout(generatePlan(13, { seed })).nodes;
      // The viewport follows the touched task, so movement is measured relative to the newest.
      const shifts = before.map(({ x, y }, index) => ({
        x: after[index].x - x,
        y: after[index].y - y,
      }));
      return shifts.map(({ x, y }) => Math.hypot(x - shifts.at(-1).x, y - shifts.at(-1).y));
    }).flat();
    expect(distances.reduce((sum, distance) => sum + distance) / distances.length).toBeLessThan(
      ROW_PITCH / 2,
    );
  });
});

describe('extreme graphs', () => {
  test('a chain of 5,000 tasks is one straight row', () => {
    const { width, height } = computeLayout(generateChain(5000));
    expect({ width, height }).toEqual({
      width: 5000 * COLUMN_PITCH - COLUMN_GAP,
      height: NODE_HEIGHT,
    });
  });

  test('only the link that closes a cycle points left', () => {
    const layout = layOutLinks(3, [
      [0, 1],
      [1, 2],
      [2, 0],
    ]);
    expect(listBackwardEdges(layout).map((edge) => edge.dependencyId)).toEqual(['2>0']);
  });

  test('a self-link and a link to an unknown task get no edge', () => {
    expect(
      layOutLinks(2, [
        [0, 0],
        [0, 7],
      ]).edges,
    ).toEqual([]);
  });

  test('edges that bypass the layers pass through no node', () => {
    const layout = computeLayout(generateDeepGraph(400));
    expect(listSegmentsThroughNodes(layout)).toEqual([]);
    expect(listOverlappingNodes(layout)).toEqual([]);
  });

  test('5,000 tasks with 20,000 long links need few points for each edge', () => {
    const layout = computeLayout(generateDeepGraph(5000));
    expect(listSegments(layout).length).toBeLessThan(5 * layout.edges.length);
    expect(listBackwardEdges(layout)).toEqual([]);
  });
});
