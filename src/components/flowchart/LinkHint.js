import { StyleSheet, View } from 'react-native';

import { LinkIcon, PlusIcon } from '../../ui/icons';
import { sizes } from '../../ui/theme';
import { NoticeCard } from '../common/NoticeCard';

const MAX_TITLE_LENGTH = 32;

const TARGET_MESSAGES = {
  cycle: 'comes first, so this would be a loop',
  duplicate: 'already waits for this task',
};

/** The end of the sentence must stay within the card's two lines. */
function shortenTitle(title) {
  const characters = [...title];
  if (characters.length <= MAX_TITLE_LENGTH) return title;
  return `${characters.slice(0, MAX_TITLE_LENGTH).join('').trimEnd()}…`;
}

function describeLink({ taskId, targetId, isDragging, conflict }, { tasksById }) {
  const emphasis = shortenTitle((tasksById.get(targetId) ?? tasksById.get(taskId)).title);
  if (!isDragging || targetId === taskId) {
    const verb = isDragging ? 'Drag to' : 'Tap';
    return { icon: LinkIcon, emphasis, message: `${verb} the task that waits for ${emphasis}` };
  }
  if (targetId === null) {
    return { icon: PlusIcon, emphasis, message: `Let go to add a task after ${emphasis}` };
  }
  if (conflict) {
    return { kind: 'error', emphasis, message: `${emphasis} ${TARGET_MESSAGES[conflict]}` };
  }
  return { icon: LinkIcon, emphasis, message: `${emphasis} will wait for this task` };
}

/** Says what the link being made will do. */
export function LinkHint({ interaction, graph, bottom, onCancel }) {
  return (
    <View aria-live="polite" style={[styles.container, { bottom }]}>
      <NoticeCard
        {...describeLink(interaction, graph)}
        actionLabel={interaction.isDragging ? undefined : 'Cancel'}
        onAction={onCancel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    right: sizes.screenMargin,
    left: sizes.screenMargin,
    pointerEvents: 'box-none',
  },
});
