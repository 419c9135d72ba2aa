import { memo } from 'react';
import { useSelector } from 'react-redux';

import { foldCharacters } from '../../domain/foldText';
import { getDelegateName, matchesTag } from '../../domain/search';
import { buildExcerpt, splitByMatches } from '../../domain/searchExcerpt';
import { describeTaskState } from '../../domain/stateLabels';
import { formatCount } from '../../domain/text';
import { useDateContext } from '../../hooks/useDateContext';
import { selectTagsById } from '../../store/selectors/recordSelectors';
import { TagIcon, UserRoundIcon } from '../../ui/icons';
import { TaskRow } from '../common/TaskRow';
import { HighlightedText } from './HighlightedText';

/** Lists where the terms that the title lacks were found. */
function listMatchDetails({ task, state }, allTerms, tagsById) {
  const terms = allTerms.filter((term) => !foldCharacters(task.title).includes(term));
  const tags = task.tagIds
    .map((tagId) => tagsById.get(tagId))
    .filter((tag) => tag !== undefined && terms.some((term) => matchesTag(tag, term)));
  // The state of an open task already names its delegate.
  const delegateName = state === 'done' ? getDelegateName(task) : '';
  return [
    ...tags.map((tag) => ({ icon: TagIcon, segments: [{ text: tag.name, isMatch: true }] })),
    { icon: UserRoundIcon, segments: buildExcerpt(delegateName, terms) },
    { segments: buildExcerpt(task.notes, terms) },
  ]
    .filter(({ segments }) => segments !== null)
    .map(({ icon, segments }) => ({ icon, label: <HighlightedText segments={segments} /> }));
}

// A state that does not fit beside a long project name would be cut off, so it gets its own line.
const MAX_INLINE_PROJECT_NAME_LENGTH = 18;

function listSummaryDetails(projectName, stateLabel) {
  return projectName.length > MAX_INLINE_PROJECT_NAME_LENGTH
    ? [{ label: projectName }, { label: stateLabel }]
    : [{ label: `${projectName} · ${stateLabel}` }];
}

export const TaskResultRow = memo(function TaskResultRow({ view, terms }) {
  const { now, formats } = useDateContext();
  const tagsById = useSelector(selectTagsById);
  const stateLabel =
    view.state === 'blocked'
      ? `Waits for ${formatCount(view.blockingTasks.length, 'task')}`
      : describeTaskState(view, now, formats);
  const summaryDetails = listSummaryDetails(view.project.name, stateLabel);

  return (
    <TaskRow
      view={view}
      title={<HighlightedText segments={splitByMatches(view.task.title, terms)} />}
      details={[...summaryDetails, ...listMatchDetails(view, terms, tagsById)]}
    />
  );
});
