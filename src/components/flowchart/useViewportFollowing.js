import { useEffect, useEffectEvent, useRef } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'react-redux';

import { findNodeToRecover, frameTasks, revealRectangle } from '../../domain/canvas/framing';
import { matchesTagFilter } from '../../domain/flowchart/filters';
import { selectReplica } from '../../store/slices/replicaSlice';
import { getClearArea } from './clearArea';

/** The quick-add sheet, which stays open after it has added a task, without the keyboard. */
const QUICK_ADD_SHEET_HEIGHT = 320;

/** A task that another device added has no queued edit, and must not move this viewport. */
function findLocallyAddedNode(scene, state) {
  const queuedIds = new Set(
    [...selectReplica(state).editQueue.values()]
      .filter(({ operation }) => operation === 'create')
      .map(({ entityId }) => entityId),
  );
  // The empty state adds a project's first task before there is a scene.
  const isAdded = (node) => node.isAdded || scene.nodes.length === 1;
  return scene.nodes.find((node) => isAdded(node) && queuedIds.has(node.taskId));
}

/**
 * Keeps in view the selected node, an added node, and the centre when the phone is rotated. When a
 * filter or a new layout leaves nothing in view, it goes to the nearest node that matches.
 */
export function useViewportFollowing({
  viewport,
  scene,
  size,
  clearArea,
  tagIds,
  selectedTaskId,
  sheetHeight,
}) {
  const store = useStore();
  const insets = useSafeAreaInsets();
  const previousSizeRef = useRef(size);
  // On a phone a shared value is set asynchronously, so the effects of one commit pass the target on.
  const targetRef = useRef(null);
  const readTarget = () => targetRef.current ?? viewport.readDestination();

  function animateTo(target) {
    targetRef.current = target;
    viewport.animateTo(target);
  }

  function revealNode(node, coveredHeight) {
    const area = getClearArea(size, insets, coveredHeight);
    animateTo(revealRectangle(readTarget(), node, area));
  }

  const revealSelectedNode = useEffectEvent(() => {
    const node = scene.nodesByTaskId.get(selectedTaskId);
    if (node) revealNode(node, sheetHeight);
  });

  const revealAddedNode = useEffectEvent(() => {
    const node = findLocallyAddedNode(scene, store.getState());
    if (node) revealNode(node, QUICK_ADD_SHEET_HEIGHT + KeyboardController.state().height);
  });

  const recoverEmptyViewport = useEffectEvent(() => {
    const matchingNodes = scene.nodes.filter(({ taskId }) =>
      matchesTagFilter(scene.graph.tasksById.get(taskId), tagIds),
    );
    const node = findNodeToRecover(matchingNodes, readTarget(), size);
    if (node) animateTo(frameTasks(scene, [node.taskId], clearArea));
  });

  useEffect(() => {
    const previousSize = previousSizeRef.current;
    previousSizeRef.current = size;
    const widthChange = size.width - previousSize.width;
    const heightChange = size.height - previousSize.height;
    if (widthChange === 0 && heightChange === 0) return;
    // A change of the height alone is a banner above the canvas, which must not push the nodes.
    const yChange = widthChange === 0 ? heightChange : heightChange / 2;
    const { x, y, scale } = viewport.readDestination();
    targetRef.current = { x: x + widthChange / 2, y: y + yChange, scale };
    viewport.jumpTo(targetRef.current);
  }, [viewport, size]);

  useEffect(() => recoverEmptyViewport(), [scene.revision, tagIds]);
  useEffect(() => revealSelectedNode(), [selectedTaskId, sheetHeight, size]);
  useEffect(() => revealAddedNode(), [scene.layout]);
  useEffect(() => {
    targetRef.current = null;
  });
}
