import { StyleSheet, View } from 'react-native';
import ReorderableList, { useReorderableDrag } from 'react-native-reorderable-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import { useServices } from '../../hooks/useServices';
import { moveUndatedTask } from '../../store/actions/orderActions';
import { selectUndatedViews } from '../../store/selectors/actualSelectors';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { GripVerticalIcon } from '../../ui/icons';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { StackHeader } from '../../ui/StackHeader';
import { durations, radii, sizes, typography } from '../../ui/theme';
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
            leading={
              <View style={[styles.rank, { backgroundColor: color }]}>
                <AppText variant="chip" color="onTaskColor" maxFontSizeMultiplier={1.3}>
                  {index + 1}
                </AppText>
              </View>
            }
            labelStyle={typography.row}
            label={task.title}
            caption={project.name}
            trailing={<GripVerticalIcon size={20} color={colors.textMuted} />}
            style={styles.row}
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
      <AppText color="textMuted" maxFontSizeMultiplier={1.5} style={styles.hint}>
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
  row: { minHeight: 62, paddingLeft: 14 },
  rank: {
    minWidth: 32,
    height: 32,
    paddingHorizontal: 6,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
