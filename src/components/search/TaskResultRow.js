import { memo } from 'react';
import { useSelector } from 'react-redux';

import { getDelegateName, matchesTag } from '../../domain/search';
import { buildExcerpt, splitByMatches } from '../../domain/searchExcerpt';
import { describeTaskState } from '../../domain/stateLabels';
import { useDateContext } from '../../hooks/useDateContext';
import { selectTagsById } from '../../store/selectors/recordSelectors';
import { TagIcon, UserRoundIcon } from '../../ui/icons';
import { TaskRow } from '../common/TaskRow';
import { HighlightedText } from './HighlightedText';

/** Lists the parts of the task, other than its title, that the terms matched. */
function listMatchDetails(task, terms, tagsById) {
  const tags = task.tagIds
    .map((tagId) => tagsById.get(tagId))
    .filter((tag) => tag !== undefined && terms.some((term) => matchesTag(tag, term)));
  return [
    ...tags.map((tag) => ({ icon: TagIcon, segments: [{ text: tag.name, isMatch: true }] })),
    { icon: UserRoundIcon, segments: buildExcerpt(getDelegateName(task), terms) },
    { segments: buildExcerpt(task.notes, terms) },
  ]
    .filter(({ segments }) => segments !== null)
    .map(({ icon, segments }) => ({ icon, label: <HighlightedText segments={segments} /> }));
}

export const TaskResultRow = memo(function TaskResultRow({ view, terms }) {
  const { now, formats } = useDateContext();
  const tagsById = useSelector(selectTagsById);
  const { task, project } = view;
  const matchDetails = listMatchDetails(task, terms, tagsById);
  const showsDelegate = matchDetails.some(({ icon }) => icon === UserRoundIcon);
  const stateLabel =
    showsDelegate && view.state === 'delegated'
      ? 'Delegated'
      : describeTaskState(view, now, formats);

  return (
    <TaskRow
      view={view}
      title={<HighlightedText segments={splitByMatches(task.title, terms)} />}
      details={[{ label: project.name }, { label: stateLabel }, ...matchDetails]}
    />
  );
});
