import { createProjectGraph } from '../../../test/print/documentOptions';
import { computeLayout } from '../layout/computeLayout';
import { applyManualPositions } from './manualPositions';

function moveTask(taskIndex, position) {
  const tasks = [0, 1, 2].map((index) => (index === taskIndex ? { position } : {}));
  const graph = createProjectGraph({
    tasks,
    links: [
      [0, 1],
      [1, 2],
      [0, 2],
    ],
  });
  const automatic = computeLayout({
    taskIds: ['t0', 't1', 't2'],
    dependencies: graph.dependencies,
  });
  return { automatic, moved: applyManualPositions(automatic, graph) };
}

test('without stored positions the layout is unchanged', () => {
  const { automatic, moved } = moveTask(0, null);
  expect(moved).toEqual({ x: 0, y: 0, ...automatic });
});

test('the edges of a moved node follow it', () => {
  const { moved } = moveTask(2, { x: 600, y: 300 });
  expect(moved.nodes[2]).toMatchObject({ x: 600, y: 300 });
  expect(moved.edges[1].points.at(-1)).toEqual({ x: 600, y: 334 });
});

test('other nodes and edges keep their identity', () => {
  const { automatic, moved } = moveTask(2, { x: 600, y: 300 });
  expect(moved.nodes[0]).toBe(automatic.nodes[0]);
  expect(moved.edges[0]).toBe(automatic.edges[0]);
});

test('a rerouted edge keeps its lane past a node that has not moved', () => {
  const { automatic, moved } = moveTask(2, { x: 600, y: -200 });
  expect(moved.edges[2].points.slice(0, -1)).toEqual(automatic.edges[2].points.slice(0, -1));
});

test('an edge to a node left of its prerequisite returns between the two', () => {
  const { moved } = moveTask(1, { x: -300, y: 400 });
  const [, laneStart, laneEnd] = moved.edges[0].points;
  expect(laneStart.y).toBeGreaterThan(moved.nodes[0].y + moved.nodes[0].height);
  expect(laneEnd.y).toBeLessThan(400);
});

test('the bounds include negative positions', () => {
  const { automatic, moved } = moveTask(0, { x: -300, y: -200 });
  expect(moved).toMatchObject({ x: -300, y: -200, width: automatic.width + 300 });
});
