import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { delegatedToSchema } from '../../domain/validation';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { updateTask } from '../../store/actions/taskActions';
import { UserRoundIcon } from '../../ui/icons';
import { SwitchRow } from '../../ui/SwitchRow';
import { TextField } from '../../ui/TextField';
import { FieldRow } from '../common/FieldRow';
import { useAutosavedField } from './useAutosavedField';

export function DelegationRows({ task }) {
  const dispatch = useDispatch();
  const { isReadOnly, guardWrite } = useWriteGuard();
  const { inputProps, errorMessage, finishEditing } = useAutosavedField({
    task,
    name: 'delegatedTo',
    schema: delegatedToSchema,
    emptyValue: null,
  });

  function setDelegated(delegated) {
    finishEditing();
    dispatch(updateTask(task.id, { delegated }));
  }

  if (isReadOnly) {
    const value = task.delegated ? inputProps.value || 'Yes' : 'No';
    return (
      <FieldRow icon={UserRoundIcon} label="Delegated" value={value} onPress={finishEditing} />
    );
  }

  return (
    <>
      <SwitchRow
        icon={UserRoundIcon}
        label="Delegated"
        isOn={task.delegated}
        onChange={guardWrite(setDelegated)}
      />
      {(task.delegated || errorMessage !== null) && (
        <TextField
          label="Delegated to"
          placeholder="Who is doing it?"
          autoCapitalize="words"
          returnKeyType="done"
          error={errorMessage}
          style={styles.field}
          {...inputProps}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingLeft: 49, paddingRight: 16, paddingTop: 4, paddingBottom: 16 },
});
