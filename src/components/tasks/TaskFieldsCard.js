import { useState } from 'react';
import { useSelector } from 'react-redux';

import { selectTagsById } from '../../store/selectors/recordSelectors';
import { Card } from '../../ui/Card';
import { MapPinIcon, TagIcon } from '../../ui/icons';
import { FieldRow } from '../common/FieldRow';
import { PlaceChoiceSheet } from '../places/PlaceChoiceSheet';
import { TagPickerSheet } from '../tags/TagPickerSheet';
import { DelegationRows } from './DelegationRows';
import { ScheduleRows } from './ScheduleRows';

/** A task's dates, place, tags and delegation. */
export function TaskFieldsCard({ view: { task, place } }) {
  const tagsById = useSelector(selectTagsById);
  const [sheet, setSheet] = useState(null);
  const tagNames = task.tagIds.flatMap((tagId) => tagsById.get(tagId)?.name ?? []);

  return (
    <>
      <Card hasDividers>
        <ScheduleRows task={task} />
        <FieldRow
          icon={MapPinIcon}
          label="Place"
          value={place?.name ?? 'Anywhere'}
          onPress={() => setSheet('place')}
        />
        <FieldRow
          icon={TagIcon}
          label="Tags"
          value={tagNames.join(', ') || 'None'}
          onPress={() => setSheet('tags')}
        />
        <DelegationRows task={task} />
      </Card>
      {sheet === 'place' && <PlaceChoiceSheet taskId={task.id} onClose={() => setSheet(null)} />}
      {sheet === 'tags' && <TagPickerSheet taskId={task.id} onClose={() => setSheet(null)} />}
    </>
  );
}
