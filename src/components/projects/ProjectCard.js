import { useNavigation } from '@react-navigation/native';
import { memo, useLayoutEffect, useRef } from 'react';
import { Pressable, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { formatNumber } from '../../domain/text';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { ColorDot } from '../../ui/ColorDot';
import { ChevronRightIcon, PencilIcon, TrashIcon } from '../../ui/icons';
import { fonts } from '../../ui/theme';
import { TONES } from '../../ui/tones';
import { Touchable } from '../../ui/Touchable';
import { createThemedStyles, useColors } from '../../ui/useTheme';

const ACTIONS = [
  { name: 'rename', label: 'Rename', icon: PencilIcon, tone: 'primary' },
  { name: 'delete', label: 'Delete', icon: TrashIcon, tone: 'danger' },
];
const ACCESSIBILITY_ACTIONS = ACTIONS.map(({ name, label }) => ({ name, label }));

function describeNextStep({ taskViewsById, viewsByState, openCount }) {
  const [nextView] = viewsByState.actionable;
  if (nextView) return `Next: ${nextView.task.title}`;
  if (taskViewsById.size === 0) return 'No tasks yet';
  return openCount === 0 ? 'All done' : 'Everything is waiting';
}

function SwipeAction({ label, icon: Icon, tone, ...touchableProps }) {
  const colors = useColors();
  const styles = useStyles();
  const { fill, content } = TONES[tone];
  return (
    <Touchable style={[styles.action, { backgroundColor: colors[fill] }]} {...touchableProps}>
      <Icon size={20} color={colors[content]} />
      <AppText variant="captionStrong" color={content} maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Touchable>
  );
}

function ProjectSummary({ projectView }) {
  const colors = useColors();
  const styles = useStyles();
  const { project, taskViewsById, viewsByState, openCount } = projectView;
  const readyCount = viewsByState.actionable.length;
  const donePercentage = (100 * viewsByState.done.length) / Math.max(1, taskViewsById.size);
  return (
    <>
      <View style={styles.heading}>
        <ColorDot color={project.color} />
        <AppText variant="cardTitle" numberOfLines={2} style={styles.name}>
          {project.name}
        </AppText>
        <ChevronRightIcon size={20} color={colors.edge} />
      </View>
      <AppText color="textMuted">
        {formatNumber(openCount)} open{readyCount > 0 && ' · '}
        {readyCount > 0 && (
          <AppText color="primary" style={styles.readyCount}>
            {formatNumber(readyCount)} ready
          </AppText>
        )}
      </AppText>
      <View style={styles.track}>
        <View
          style={[styles.progress, { width: `${donePercentage}%`, backgroundColor: project.color }]}
        />
      </View>
      <AppText variant="caption" color="textMuted" numberOfLines={1}>
        {describeNextStep(projectView)}
      </AppText>
    </>
  );
}

/** `onAction(name, projectView)` follows a swipe action or its accessibility action. */
export const ProjectCard = memo(function ProjectCard({ projectView, onAction }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { isReadOnly, guardWrite } = useWriteGuard();
  const swipeableRef = useRef(null);
  const projectId = projectView.project.id;

  // The list reuses this card for other projects. `reset` moves it without an animation, and only
  // `close` disables the tap gesture that would cancel presses.
  useLayoutEffect(() => {
    swipeableRef.current?.reset();
    swipeableRef.current?.close();
  }, [projectId]);

  function runAction(name) {
    swipeableRef.current.close();
    guardWrite(onAction)(name, projectView);
  }

  function renderActions() {
    return (
      <View aria-hidden style={styles.actions}>
        {ACTIONS.map(({ name, ...action }) => (
          <SwipeAction
            key={name}
            {...action}
            isLocked={isReadOnly}
            onPress={() => runAction(name)}
          />
        ))}
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      <Swipeable ref={swipeableRef} overshootRight={false} renderRightActions={renderActions}>
        <Pressable
          role="button"
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) => runAction(nativeEvent.actionName)}
          onPress={() => navigation.navigate('Project', { projectId })}
          style={({ pressed }) => [styles.content, pressed && styles.pressed]}
        >
          <ProjectSummary projectView={projectView} />
        </Pressable>
      </Swipeable>
    </Card>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: { marginBottom: 12 },
  content: { paddingHorizontal: 18, paddingVertical: 15, backgroundColor: colors.surface },
  pressed: { backgroundColor: colors.surfaceMuted },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flex: 1 },
  readyCount: { fontFamily: fonts.bold },
  track: {
    height: 6,
    marginTop: 10,
    marginBottom: 9,
    borderRadius: 3,
    backgroundColor: colors.surfaceMuted,
  },
  progress: { height: 6, borderRadius: 3 },
  actions: { flexDirection: 'row' },
  action: { width: 84, alignItems: 'center', justifyContent: 'center', gap: 6 },
}));
