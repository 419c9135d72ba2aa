import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useDispatch, useStore } from 'react-redux';

import { MIN_DETAIL_SCALE } from '../../domain/canvas/culling';
import { findLinkConflict } from '../../domain/canvas/emphasis';
import { findTapTarget, findTouchedNode } from '../../domain/canvas/hitTest';
import { toTaskPosition } from '../../domain/canvas/scene';
import { useServices } from '../../hooks/useServices';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { createDependency } from '../../store/actions/dependencyActions';
import { updateTask } from '../../store/actions/taskActions';
import { noticeClosed, selectNotice } from '../../store/slices/noticeSlice';
import { IDLE } from './useInteraction';

/**
 * Returns what the gestures do on the JavaScript thread. A `touch` is a point in the scene, with
 * the viewport's `scale`.
 */
export function useTouchActions({ graph, scene, drag, interaction, setInteraction, onAddTask }) {
  const dispatch = useDispatch();
  const store = useStore();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { guardWrite } = useWriteGuard();
  // The touches of one drag can arrive faster than the interaction renders.
  const linkRef = useRef(null);

  useEffect(() => {
    if (drag.grabOffset.get() === null) drag.nodePosition.set(null);
  }, [drag, scene]);

  const findTouchedTaskId = (touch) => findTouchedNode(scene, touch, touch.scale)?.taskId ?? null;

  function select(selection) {
    // A toast would cover the selection's sheet.
    const notice = selectNotice(store.getState());
    if (notice !== null) dispatch(noticeClosed(notice.id));
    setInteraction(selection);
  }

  function tapLinkTarget(targetId) {
    const isCancelled = targetId === null || targetId === interaction.taskId;
    if (isCancelled) select({ type: 'task', taskId: interaction.taskId });
    else if (dispatch(createDependency(interaction.taskId, targetId))) setInteraction(IDLE);
  }

  function handleTap(touch) {
    if (interaction.type === 'linking') {
      tapLinkTarget(findTouchedTaskId(touch));
      return;
    }
    const { node, edge } = findTapTarget(scene, touch, touch.scale);
    if (edge) {
      select({ type: 'dependency', dependency: edge.dependency });
    } else if (node && node.taskId !== interaction.taskId) {
      select({ type: 'task', taskId: node.taskId });
    } else {
      setInteraction(IDLE);
      if (node) navigation.navigate('TaskDetail', { taskId: node.taskId });
    }
  }

  function updateLink(taskId, targetId) {
    const link = { type: 'linking', isDragging: true, taskId, targetId };
    linkRef.current = { ...link, conflict: findLinkConflict(graph, link) };
    setInteraction(linkRef.current);
    if (targetId !== null) haptics.signalContact();
  }

  function handleLinkStart(touch) {
    // Among nodes too small to read, a resting finger is more likely the start of a pan.
    const taskId = touch.scale < MIN_DETAIL_SCALE ? null : findTouchedTaskId(touch);
    if (taskId !== null) guardWrite(updateLink)(taskId, taskId);
    if (linkRef.current === null) drag.linkEnd.set(null);
  }

  function handleLinkMove(touch) {
    const link = linkRef.current;
    const targetId = link && findTouchedTaskId(touch);
    if (link && targetId !== link.targetId) updateLink(link.taskId, targetId);
  }

  function handleLinkEnd(touch, isReleased) {
    if (linkRef.current === null) return;
    const { taskId } = linkRef.current;
    const targetId = findTouchedTaskId(touch);
    linkRef.current = null;
    setInteraction(IDLE);

    if (!isReleased) return;
    if (targetId === taskId) select({ type: 'task', taskId });
    else if (targetId === null) onAddTask({ prerequisiteId: taskId });
    else dispatch(createDependency(taskId, targetId));
  }

  function handleNodeDrop(taskId, scenePoint) {
    const position = toTaskPosition(scene, scenePoint);
    const stateBeforeDrop = store.getState();
    const isWritten = dispatch(updateTask(taskId, { position }));
    // Without a new scene, nothing else would release the node.
    if (!isWritten || store.getState() === stateBeforeDrop) drag.nodePosition.set(null);
  }

  return { handleTap, handleLinkStart, handleLinkMove, handleLinkEnd, handleNodeDrop };
}
