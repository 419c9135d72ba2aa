function createTaskItem(view) {
  return { type: 'task', key: view.task.id, view };
}

/** Returns a label, and `rowItems` as the rows of one card below it. */
function listCardItems({ key, title }, rowItems) {
  if (rowItems.length === 0) return [];
  const lastIndex = rowItems.length - 1;
  return [{ type: 'label', key, title, count: rowItems.length }].concat(
    rowItems.map((item, index) => ({ ...item, isFirst: index === 0, isLast: index === lastIndex })),
  );
}

function listWaitingGroupItems({ key, title, views }) {
  const headingItems = title === null ? [] : [{ type: 'subheading', key, title }];
  return headingItems.concat(views.map(createTaskItem));
}

function listSectionItems({ state, taskCount, groups }, isExpanded) {
  const toggleItem = { type: 'toggle', key: `section/${state}`, state, taskCount, isExpanded };
  return isExpanded ? [toggleItem].concat(groups.flatMap(listWaitingGroupItems)) : [toggleItem];
}

/** Flattens the groups and the collapsible sections below them into the rows of one list. */
export function listActualItems(actionableGroups, waitingSections, expandedStates) {
  const waitingItems = waitingSections.flatMap((section) =>
    listSectionItems(section, expandedStates.includes(section.state)),
  );
  return actionableGroups
    .flatMap((group) => listCardItems(group, group.views.map(createTaskItem)))
    .concat(listCardItems({ key: 'onHold', title: 'On hold' }, waitingItems));
}
