import { useSelector } from 'react-redux';

import { formatCount } from '../../domain/text';
import { selectTaskCountsByTagId } from '../../store/selectors/tagSelectors';
import { IconDisc } from '../../ui/IconDisc';
import { TagIcon } from '../../ui/icons';
import { ListRow } from '../../ui/ListRow';

/** A tag with its task count. The remaining props are those of `ListRow`. */
export function TagRow({ tag, ...rowProps }) {
  const taskCount = useSelector((state) => selectTaskCountsByTagId(state).get(tag.id));
  const usage = taskCount ? formatCount(taskCount, 'task') : 'No tasks';
  return (
    <ListRow
      aria-label={`${tag.name}, ${usage}`}
      leading={<IconDisc icon={TagIcon} taskColor={tag.color} />}
      label={tag.name}
      caption={usage}
      {...rowProps}
    />
  );
}
