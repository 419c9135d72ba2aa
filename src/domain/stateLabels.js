import { formatDay } from './dateLabels';
import { summarizeTitles } from './text';

/** Says in the user's words why a task is or is not actionable: "Waits for Paint and 1 more". */
export function describeTaskState({ task, state, place, blockingTasks }, now, formats) {
  switch (state) {
    case 'done':
      return 'Done';
    case 'delegated':
      return task.delegatedTo ? `With ${task.delegatedTo}` : 'Delegated';
    case 'blocked':
      return `Waits for ${summarizeTitles(blockingTasks)}`;
    case 'deferred':
      return `Starts ${formatDay(task.startAt, now, formats)}`;
    case 'away':
      return `At ${place.name}`;
    default:
      return 'Ready';
  }
}
