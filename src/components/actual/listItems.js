function listGroupItems({ key, title, views }) {
  const labelItems = title === null ? [] : [{ type: 'label', key, title, count: views.length }];
  const taskItems = views.map((view, index) => ({
    type: 'task',
    key: view.task.id,
    view,
    isFirst: index === 0,
    isLast: index === views.length - 1,
  }));
  return labelItems.concat(taskItems);
}

function listSectionItems({ state, taskCount, groups }, isExpanded, isFirst) {
  const toggleItem = {
    type: 'toggle',
    key: `section/${state}`,
    state,
    taskCount,
    isExpanded,
    isFirst,
  };
  return isExpanded ? [toggleItem].concat(groups.flatMap(listGroupItems)) : [toggleItem];
}

/** Flattens the groups and the collapsible sections below them into the rows of one list. */
export function listActualItems(actionableGroups, waitingSections, expandedStates) {
  return actionableGroups
    .flatMap(listGroupItems)
    .concat(
      waitingSections.flatMap((section, index) =>
        listSectionItems(section, expandedStates.includes(section.state), index === 0),
      ),
    );
}
