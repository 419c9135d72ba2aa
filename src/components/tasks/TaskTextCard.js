import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { taskNotesSchema, taskTitleSchema } from '../../domain/validation';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { updateTask } from '../../store/actions/taskActions';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { ColorDot } from '../../ui/ColorDot';
import { ColorPicker } from '../../ui/ColorPicker';
import { sizes } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { AutosavedInput, SINGLE_LINE_PROPS } from './AutosavedInput';
import { useAutosavedField } from './useAutosavedField';

function TitleInput({ task }) {
  const field = useAutosavedField({ task, name: 'title', schema: taskTitleSchema });
  return (
    <AutosavedInput
      field={field}
      label="Title"
      placeholder="Title"
      variant="heading"
      maxFontSizeMultiplier={1.5}
      {...SINGLE_LINE_PROPS}
    />
  );
}

function NotesInput({ task }) {
  const field = useAutosavedField({ task, name: 'notes', schema: taskNotesSchema });
  return (
    <AutosavedInput
      field={field}
      label="Notes"
      placeholder="Notes"
      variant="body"
      style={styles.notes}
    />
  );
}

/** A task's title, notes and colour. */
export function TaskTextCard({ view: { task, project, color } }) {
  const dispatch = useDispatch();
  const { isReadOnly, guardWrite } = useWriteGuard();

  // The project's own colour is stored as null, so that the task follows the project again.
  const setColor = guardWrite((value) =>
    dispatch(updateTask(task.id, { color: value === project.color ? null : value })),
  );

  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <TitleInput task={task} />
        <NotesInput task={task} />
      </View>
      <ColorPicker value={color} onChange={setColor} isLocked={isReadOnly} style={styles.colors} />
      {task.color !== null && !isReadOnly && (
        <Touchable onPress={() => setColor(null)} style={styles.resetButton}>
          <ColorDot color={project.color} />
          <AppText variant="captionStrong" color="primary">
            Use the project’s colour
          </AppText>
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 8 },
  text: { paddingHorizontal: 16 },
  colors: { paddingHorizontal: 2 },
  notes: { paddingTop: 0 },
  resetButton: {
    minHeight: sizes.touchTarget,
    marginBottom: -8,
    paddingHorizontal: 16,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
});
