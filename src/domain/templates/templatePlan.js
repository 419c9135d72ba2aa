import { TASK_DEFAULTS } from '../drafts';
import { getRecurrenceFields } from '../schedule';

function getWeeklyFields(weekday, earliestDueAt, now) {
  const rule = {
    freq: 'weekly',
    interval: 1,
    byWeekday: [weekday],
    until: null,
    hideUntilDue: true,
  };
  const fields = getRecurrenceFields({ ...TASK_DEFAULTS, dueAt: earliestDueAt }, rule, now);
  // The first occurrence shows at once, so that the new project has something to do.
  return { ...fields, startAt: null };
}

/**
 * Returns the project that `template` describes. A repeating task is first due on its weekday, and
 * never before its prerequisites, which the template lists above it.
 */
export function buildTemplateProject({ name, color, tasks: templateTasks }, now) {
  const titles = templateTasks.map(({ title }) => title);
  const tasks = [];
  const dependencies = [];
  for (const { after = [], weekday, ...fields } of templateTasks) {
    const prerequisiteIndexes = after.map((title) => titles.indexOf(title));
    dependencies.push(...prerequisiteIndexes.map((from) => ({ from, to: tasks.length })));
    const earliestDueAt = tasks[prerequisiteIndexes[0]]?.dueAt ?? null;
    tasks.push(weekday ? { ...fields, ...getWeeklyFields(weekday, earliestDueAt, now) } : fields);
  }
  return { name, color, tasks, dependencies };
}
