import { PALETTE } from '../../src/domain/colors';

/** Returns branching workstreams of 25 tasks each, in the shape of the sample projects' tasks. */
export function generateTasks(taskCount) {
  return Array.from({ length: taskCount }, (_, index) => {
    const step = index % 25;
    const distances = step % 4 === 3 ? [1, 3] : [1 + (index % 3)];
    return {
      title: `Step ${index + 1}`,
      color: PALETTE[Math.floor(index / 25) % PALETTE.length].value,
      isDone: step < 2,
      prerequisites: distances
        .filter((distance) => distance <= step)
        .map((distance) => `Step ${index + 1 - distance}`),
    };
  });
}
