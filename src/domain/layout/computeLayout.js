import { assignBypassLanes, partitionEdges } from './bypassLanes';
import { buildGraph, findComponents } from './components';
import { assignCoordinates } from './coordinates';
import { breakCycles } from './cycles';
import { COLUMN_PITCH, NODE_HEIGHT, NODE_WIDTH } from './dimensions';
import { buildLayeredGraph } from './layeredGraph';
import { assignLayers } from './layers';
import { reduceCrossings } from './ordering';
import { packComponents } from './packing';
import { routeEdge } from './routes';

/**
 * @typedef {{ x: number, y: number }} Point
 * @typedef {{ taskId: string, x: number, y: number, width: number, height: number }} LayoutNode
 * @typedef {{ dependencyId: string, points: Point[] }} LayoutEdge
 * @typedef {{ width: number, height: number, nodes: LayoutNode[], edges: LayoutEdge[] }} Layout
 */

/** The most dummy vertices in one layout. Components share it by their numbers of edges. */
const DUMMY_BUDGET = 30_000;

function arrangeComponent(component, dummyBudget) {
  const { nodes, edges } = component;
  const layerCount = assignLayers(breakCycles(nodes));
  const { layeredEdges, bypassEdges } = partitionEdges(edges, dummyBudget);
  const { vertices, layers } = buildLayeredGraph(nodes, layeredEdges, layerCount);
  const orderedLayers = reduceCrossings({ vertices, layers }, layeredEdges.length);
  const lanesHeight = assignBypassLanes(bypassEdges, layerCount);
  component.columnCount = layerCount;
  component.height = assignCoordinates(
    { vertices, layers: orderedLayers },
    { top: lanesHeight, isTree: edges.length < nodes.length },
  );
}

/**
 * Lays out tasks in columns, with every prerequisite to the left of its dependents. The result
 * depends only on the input, and lists nodes and edges in the input's order.
 * @param {object} graph
 * @param {string[]} graph.taskIds In creation order.
 * @param {{ id: string, fromTaskId: string, toTaskId: string }[]} graph.dependencies In creation
 *   order. One that closes a cycle points left.
 * @returns {Layout} A node's `x` and `y` are its top left corner.
 */
export function computeLayout({ taskIds, dependencies }) {
  const graph = buildGraph(taskIds, dependencies);
  const components = findComponents(graph);
  const dummyBudgetPerEdge = DUMMY_BUDGET / Math.max(1, graph.edges.length);
  components.forEach((component) => {
    if (component.edges.length === 0) return;
    arrangeComponent(component, dummyBudgetPerEdge * component.edges.length);
  });
  const { width, height } = packComponents(components);

  return {
    width,
    height,
    nodes: graph.nodes.map(({ taskId, layer, vertex, component }) => ({
      taskId,
      x: component.left + layer * COLUMN_PITCH,
      y: component.top + (vertex === null ? 0 : vertex.y - NODE_HEIGHT / 2),
      width: NODE_WIDTH,
      height: NODE_HEIGHT,
    })),
    edges: graph.edges.map((edge) => ({
      dependencyId: edge.dependencyId,
      points: routeEdge(edge),
    })),
  };
}
