import { StyleSheet, View } from 'react-native';

import { TaskStateIcon } from '../common/TaskStateIcon';

/** A task's state, in the width of a `ListRow` icon, so that the labels of a list align. */
export function RowStateIcon({ state }) {
  return (
    <View style={styles.slot}>
      <TaskStateIcon state={state} size={19} />
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { width: 21, alignItems: 'center' },
});
