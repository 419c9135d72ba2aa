/** Opens Task Detail for the scene's task that has `title`. */
export function openTask({ navigate, getEntityId }, title) {
  return navigate('TaskDetail', { taskId: getEntityId(title) });
}
