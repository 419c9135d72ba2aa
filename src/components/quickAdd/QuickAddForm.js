import { useEffect } from 'react';
import { Keyboard, View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/IconButton';
import { ArrowUpIcon, LinkIcon } from '../../ui/icons';
import { SwitchRow } from '../../ui/SwitchRow';
import { sizes } from '../../ui/theme';
import { TextField } from '../../ui/TextField';
import { createThemedStyles } from '../../ui/useTheme';
import { OutlinePreview } from './OutlinePreview';
import { ParsedChips } from './ParsedChips';
import { ProjectChoice } from './ProjectChoice';
import { useProjectChoice } from './useProjectChoice';
import { useQuickAdd } from './useQuickAdd';

function Hint({ previousTask }) {
  return (
    <AppText
      accessibilityLiveRegion="polite"
      variant="caption"
      color={previousTask ? 'primary' : 'textMuted'}
      numberOfLines={2}
    >
      {previousTask
        ? `Added “${previousTask.title}”. What comes next?`
        : 'Add a day, a time or a #tag, or paste a whole list.'}
    </AppText>
  );
}

/** Without `projectId`, the user chooses the project. `onAdded` receives `{ isOutline, hasDueDate }`. */
export function QuickAddForm({ projectId, links, onUnsavedTextChange, onAdded }) {
  const styles = useStyles();
  const { projects, selectedId, setChosenId } = useProjectChoice(projectId);
  const form = useQuickAdd({ projectId: selectedId, ...links });
  const { text, outline, parsedTask, error, isSequential, setIsSequential } = form;
  const isOutline = outline !== null;
  const hasUnsavedText = text.trim() !== '';

  useEffect(() => onUnsavedTextChange(hasUnsavedText), [hasUnsavedText, onUnsavedTextChange]);

  useEffect(() => {
    if (isOutline) Keyboard.dismiss();
  }, [isOutline]);

  function submit() {
    if (form.submit()) onAdded({ isOutline, hasDueDate: Boolean(parsedTask?.due) });
  }

  // The field is multiline so that a paste keeps its lines. Some keyboards then type a line break
  // instead of submitting.
  function handleChangeText(nextText) {
    if (!isOutline && nextText === `${text}\n`) submit();
    else form.changeText(nextText);
  }

  return (
    <>
      {projects.length > 0 && (
        <ProjectChoice projects={projects} selectedId={selectedId} onSelect={setChosenId} />
      )}
      <View>
        <View style={styles.inputRow}>
          <TextField
            label="Task title"
            isLabelHidden
            isInSheet
            autoFocus
            multiline
            placeholder="Call Sam tomorrow 9am"
            returnKeyType="next"
            submitBehavior={isOutline ? 'newline' : 'submit'}
            value={text}
            error={error}
            onChangeText={handleChangeText}
            onSubmitEditing={submit}
            style={styles.field}
            inputStyle={styles.input}
          />
          {!isOutline && (
            <IconButton
              icon={ArrowUpIcon}
              label="Add task"
              color="onPrimary"
              onPress={submit}
              style={styles.submit}
            />
          )}
        </View>
        {!isOutline && (
          <>
            <View style={styles.feedback}>
              {parsedTask.due || parsedTask.tagNames.length > 0 ? (
                <ParsedChips parsedTask={parsedTask} onKeepAsText={form.keepAsText} />
              ) : (
                <Hint previousTask={form.previousTask} />
              )}
            </View>
            <SwitchRow
              icon={LinkIcon}
              label="Chain each after the last"
              isOn={isSequential}
              onChange={setIsSequential}
              style={styles.switchRow}
            />
          </>
        )}
      </View>
      {isOutline && error === null && (
        <OutlinePreview
          lines={outline.lines}
          isSequential={isSequential}
          onSequentialChange={setIsSequential}
          onSubmit={submit}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  inputRow: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  field: { flex: 1 },
  input: { maxHeight: 110, paddingTop: 14, paddingBottom: 14 },
  submit: { marginTop: 3, backgroundColor: colors.primary },
  feedback: { minHeight: sizes.touchTarget + 4, justifyContent: 'center' },
  switchRow: { paddingHorizontal: 0, borderTopWidth: 1, borderColor: colors.border },
}));
