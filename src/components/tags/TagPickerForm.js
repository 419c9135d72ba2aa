import { useFormik } from 'formik';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { object } from 'yup';

import { foldText } from '../../domain/foldText';
import { MAX_TAGS_PER_TASK } from '../../domain/limits';
import { findTagByName } from '../../domain/tags';
import { tagNameSchema } from '../../domain/validation';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import {
  addTaskTag,
  createTaskTag,
  removeTaskTag,
  TAG_LIMIT_MESSAGE,
} from '../../store/actions/tagActions';
import { selectTags } from '../../store/selectors/recordSelectors';
import { selectTaskTagIds } from '../../store/selectors/tagSelectors';
import { AppText } from '../../ui/AppText';
import { IconDisc } from '../../ui/IconDisc';
import { CircleCheckIcon, CircleIcon, PlusIcon, TagIcon } from '../../ui/icons';
import { ListRow } from '../../ui/ListRow';
import { TextField } from '../../ui/TextField';
import { useColors } from '../../ui/useTheme';

const VALIDATION_SCHEMA = object({ name: tagNameSchema });

function TagOption({ tag, isChecked, ...rowProps }) {
  const colors = useColors();
  const Icon = isChecked ? CircleCheckIcon : CircleIcon;
  return (
    <ListRow
      role="checkbox"
      aria-label={tag.name}
      aria-checked={isChecked}
      leading={<IconDisc icon={TagIcon} size={30} taskColor={tag.color} />}
      label={tag.name}
      trailing={
        <Icon size={24} strokeWidth={1.8} color={isChecked ? colors.primary : colors.edge} />
      }
      style={styles.row}
      {...rowProps}
    />
  );
}

/** One field both filters the tags and names a new one. Every change is saved at once. */
export function TagPickerForm({ taskId, onNameChange }) {
  const dispatch = useDispatch();
  const tags = useSelector(selectTags);
  const taskTagIds = useSelector((state) => selectTaskTagIds(state, taskId));
  const { isReadOnly, guardWrite } = useWriteGuard();
  const { values, errors, setFieldValue, submitForm } = useFormik({
    initialValues: { name: '' },
    validationSchema: VALIDATION_SCHEMA,
    onSubmit: async ({ name }) => addTagByName(tagNameSchema.cast(name)),
  });

  const typedName = tagNameSchema.cast(values.name);
  const foldedName = foldText(typedName);
  const matchingTags = tags.filter((tag) => foldText(tag.name).includes(foldedName));
  const isFull = taskTagIds.length >= MAX_TAGS_PER_TASK;
  const nameError = typedName === '' ? undefined : errors.name;
  const canCreate = typedName !== '' && !nameError && !findTagByName(tags, typedName);

  function changeName(name) {
    setFieldValue('name', name);
    onNameChange(name);
  }

  function writeAndClearName(action) {
    if (dispatch(action)) changeName('');
  }

  function addTagByName(name) {
    const tag = findTagByName(tags, name);
    writeAndClearName(tag ? addTaskTag(taskId, tag.id) : createTaskTag(taskId, name));
  }

  function renderOption(tag) {
    const isChecked = taskTagIds.includes(tag.id);
    const createAction = isChecked ? removeTaskTag : addTaskTag;
    return (
      <TagOption
        key={tag.id}
        tag={tag}
        isChecked={isChecked}
        isDisabled={isFull && !isChecked}
        isLocked={isReadOnly}
        onPress={guardWrite(() => writeAndClearName(createAction(taskId, tag.id)))}
      />
    );
  }

  return (
    <>
      <TextField
        label="Find or create a tag"
        placeholder={tags.length > 0 ? 'Find or create a tag' : 'Name your first tag'}
        isLabelHidden
        isInSheet
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior={typedName === '' ? 'blurAndSubmit' : 'submit'}
        value={values.name}
        error={isFull ? TAG_LIMIT_MESSAGE : nameError}
        onChangeText={changeName}
        onSubmitEditing={submitForm}
      />
      <View>
        {matchingTags.map(renderOption)}
        {canCreate && (
          <ListRow
            icon={PlusIcon}
            label={`Create “${typedName}”`}
            color="primary"
            isDisabled={isFull}
            isLocked={isReadOnly}
            onPress={guardWrite(submitForm)}
            style={styles.createRow}
          />
        )}
        {tags.length === 0 && typedName === '' && (
          <AppText color="textMuted">
            Tags such as Errands or Weekend let you filter the flowchart.
          </AppText>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0 },
  createRow: { paddingHorizontal: 4, gap: 17 },
});
