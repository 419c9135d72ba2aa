import { applyManualPositions, rerouteEdge } from '../flowchart/manualPositions';
import { computeLayout } from '../layout/computeLayout';
import { findNearestNode } from './hitTest';
import { getCenter, intersectsRectangle } from './rectangles';

/** @import { LayoutNode, Point } from '../layout/computeLayout' */
/** @import { Rectangle } from './rectangles' */

/**
 * @typedef {LayoutNode & { origin: Rectangle|null, isAdded: boolean }} SceneNode
 *
 * @typedef {object} SceneEdge
 * @property {import('../../sync/api').Dependency} dependency
 * @property {Point[]} points
 * @property {Point[]} automaticPoints Its route without manual positions.
 * @property {Point[]|null} originPoints
 *
 * What the canvas draws. `origin` and `originPoints` are where a transition starts, or null for
 * what has not moved since the previous revision.
 * @typedef {object} Scene
 * @property {import('../projectGraph').ProjectGraph} graph
 * @property {import('../layout/computeLayout').Layout} layout
 * @property {Point} offset From the layout's coordinates to the scene's.
 * @property {number} revision Increases with every transition.
 * @property {Rectangle} bounds
 * @property {SceneNode[]} nodes
 * @property {Map<string, SceneNode>} nodesByTaskId
 * @property {SceneEdge[]} edges
 */

function areListsEqual(first, second, areItemsEqual) {
  return (
    first.length === second.length &&
    first.every((item, index) => areItemsEqual(item, second[index]))
  );
}

const haveSameId = (first, second) => first.id === second.id;
const arePointsEqual = (first, second) => first?.x === second?.x && first?.y === second?.y;
const haveSamePosition = (first, second) => arePointsEqual(first.position, second.position);

function layOutGraph({ tasks, dependencies }) {
  return computeLayout({ taskIds: tasks.map(({ id }) => id), dependencies });
}

function buildGeometry(graph, layout, positionedLayout, offset) {
  const translate = ({ x, y }) => ({ x: x + offset.x, y: y + offset.y });
  const { width, height } = positionedLayout;
  return {
    bounds: { ...translate(positionedLayout), width, height },
    nodes: positionedLayout.nodes.map((node) => ({
      ...node,
      ...translate(node),
      origin: null,
      isAdded: false,
    })),
    edges: positionedLayout.edges.map((edge, index) => {
      const points = edge.points.map(translate);
      const automaticEdge = layout.edges[index];
      return {
        dependency: graph.dependencies[index],
        points,
        automaticPoints: edge === automaticEdge ? points : automaticEdge.points.map(translate),
        originPoints: null,
      };
    }),
  };
}

function buildScene(graph, layout, positionedLayout, offset, revision) {
  const geometry = buildGeometry(graph, layout, positionedLayout, offset);
  const nodesByTaskId = new Map(geometry.nodes.map((node) => [node.taskId, node]));
  return { graph, layout, offset, revision, nodesByTaskId, ...geometry };
}

function assignOrigins(scene, previous) {
  for (const node of scene.nodes) {
    const previousNode = previous.nodesByTaskId.get(node.taskId);
    node.isAdded = previousNode === undefined;
    if (node.isAdded || arePointsEqual(previousNode, node)) continue;
    node.origin = { x: previousNode.x, y: previousNode.y, width: node.width, height: node.height };
  }

  const previousRoutes = new Map(previous.edges.map((edge) => [edge.dependency.id, edge.points]));
  const getOrigin = (taskId) =>
    previous.nodesByTaskId.get(taskId) ?? scene.nodesByTaskId.get(taskId);
  for (const edge of scene.edges) {
    const { id, fromTaskId, toTaskId } = edge.dependency;
    const points =
      previousRoutes.get(id) ?? rerouteEdge(getOrigin(fromTaskId), getOrigin(toTaskId));
    if (!areListsEqual(points, edge.points, arePointsEqual)) edge.originPoints = points;
  }
}

/** Returns the offset that keeps the touched node still, or else the node nearest the centre. */
function findAnchoredOffset(previous, positionedLayout, { touchedTaskId, region }) {
  const nodesByTaskId = new Map(positionedLayout.nodes.map((node) => [node.taskId, node]));
  const keptNodes = previous.nodes.filter(({ taskId }) => nodesByTaskId.has(taskId));
  const anchor =
    keptNodes.find((node) => node.taskId === touchedTaskId && intersectsRectangle(region, node)) ??
    findNearestNode(keptNodes, getCenter(region));
  if (anchor === null) return previous.offset;
  const { x, y } = nodesByTaskId.get(anchor.taskId);
  return { x: anchor.x - x, y: anchor.y - y };
}

/** @returns {Scene} */
export function createScene(graph) {
  const layout = layOutGraph(graph);
  return buildScene(graph, layout, applyManualPositions(layout, graph), { x: 0, y: 0 }, 0);
}

/**
 * Returns the scene of `graph` that follows `previous`. The layout is computed again only when
 * tasks or dependencies were added or removed.
 * @param {Scene} previous
 * @param {{ touchedTaskId: string|null, region: Rectangle }} attention The task that the user last
 *   touched, and the part of the scene around the viewport.
 * @returns {Scene}
 */
export function advanceScene(previous, graph, attention) {
  const isStructureEqual =
    areListsEqual(previous.graph.tasks, graph.tasks, haveSameId) &&
    areListsEqual(previous.graph.dependencies, graph.dependencies, haveSameId);
  if (isStructureEqual && areListsEqual(previous.graph.tasks, graph.tasks, haveSamePosition)) {
    return { ...previous, graph };
  }

  const layout = isStructureEqual ? previous.layout : layOutGraph(graph);
  const positionedLayout = applyManualPositions(layout, graph);
  const offset = isStructureEqual
    ? previous.offset
    : findAnchoredOffset(previous, positionedLayout, attention);
  const scene = buildScene(graph, layout, positionedLayout, offset, previous.revision + 1);

  // A node that the user has dropped is already at its position, and so are its edges.
  const touchedTask = graph.tasksById.get(attention.touchedTaskId);
  const isDrop =
    isStructureEqual &&
    Boolean(touchedTask?.position) &&
    !haveSamePosition(touchedTask, previous.graph.tasksById.get(touchedTask.id));
  if (!isDrop) assignOrigins(scene, previous);
  return scene;
}

/** Returns the `position` to store for a task whose node's top left corner is at `scenePoint`. */
export function toTaskPosition({ offset }, scenePoint) {
  return { x: Math.round(scenePoint.x - offset.x), y: Math.round(scenePoint.y - offset.y) };
}
