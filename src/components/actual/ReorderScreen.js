import { StyleSheet, View } from 'react-native';
import ReorderableList, { useReorderableDrag } from 'react-native-reorderable-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import { useServices } from '../../hooks/useServices';
import { moveUndatedTask } from '../../store/actions/orderActions';
import { selectUndatedViews } from '../../store/selectors/actualSelectors';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { ColorDot } from '../../ui/ColorDot';
import { GripVerticalIcon } from '../../ui/icons';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { StackHeader } from '../../ui/StackHeader';
import { durations, sizes } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useColors } from '../../ui/useTheme';

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

function ReorderRow({ view, index }) {
  const colors = useColors();
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const startDrag = useReorderableDrag();
  const { task, project, color } = view;

  function handleLongPress() {
    haptics.signalContact();
    startDrag();
  }

  function handleAccessibilityAction({ nativeEvent: { actionName } }) {
    dispatch(moveUndatedTask(task.id, actionName === 'moveUp' ? index - 1 : index + 1));
  }

  return (
    <View style={styles.cell}>
      <Touchable
        delayLongPress={durations.short}
        onLongPress={handleLongPress}
        accessibilityActions={MOVE_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
      >
        <Card>
          <ListRow
            leading={<ColorDot color={color} />}
            label={task.title}
            caption={project.name}
            trailing={<GripVerticalIcon size={20} color={colors.edge} />}
          />
        </Card>
      </Touchable>
    </View>
  );
}

export function ReorderScreen({ navigation }) {
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const views = useSelector(selectUndatedViews);

  return (
    <Screen>
      <StackHeader title="Reorder" isModal onBack={navigation.goBack} />
      <AppText color="textMuted" style={styles.hint}>
        Hold a task and drag it. Tasks with a due date always come first.
      </AppText>
      <ReorderableList
        data={views}
        keyExtractor={({ task }) => task.id}
        renderItem={({ item, index }) => <ReorderRow view={item} index={index} />}
        onReorder={({ from, to }) => dispatch(moveUndatedTask(views[from].task.id, to))}
        contentContainerStyle={{ paddingBottom: insets.bottom + sizes.screenMargin }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: sizes.screenMargin + 4, paddingBottom: 12 },
  cell: { paddingHorizontal: sizes.screenMargin, paddingVertical: 4 },
});
