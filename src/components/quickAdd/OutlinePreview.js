import { View } from 'react-native';

import { formatCount } from '../../domain/text';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { CircleIcon, CornerDownRightIcon } from '../../ui/icons';
import { radii } from '../../ui/theme';
import { createThemedStyles, useColors } from '../../ui/useTheme';

const MAX_PREVIEW_LINE_COUNT = 100;
const MAX_INDENTATION_DEPTH = 5;
const INDENTATION_WIDTH = 18;

function PreviewLine({ title, depth }) {
  const colors = useColors();
  const styles = useStyles();
  const Icon = depth === 0 ? CircleIcon : CornerDownRightIcon;
  const paddingLeft = Math.min(depth, MAX_INDENTATION_DEPTH) * INDENTATION_WIDTH;
  return (
    <View style={[styles.line, { paddingLeft }]}>
      <Icon size={15} color={colors.edge} />
      <AppText variant={depth === 0 ? 'row' : 'body'} numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
    </View>
  );
}

export function OutlinePreview({ lines, isSequential, onSequentialChange, onSubmit }) {
  const styles = useStyles();
  const hiddenLineCount = lines.length - MAX_PREVIEW_LINE_COUNT;
  return (
    <>
      <View>
        <View style={styles.choices}>
          <Chip
            label="In parallel"
            isSelected={!isSequential}
            onPress={() => onSequentialChange(false)}
          />
          <Chip
            label="In order"
            isSelected={isSequential}
            onPress={() => onSequentialChange(true)}
          />
        </View>
        <AppText variant="caption" color="textMuted">
          {isSequential
            ? 'Lines at the same level follow one another. '
            : 'Lines at the same level can be done in any order. '}
          Indented lines come before the line that they stand under.
        </AppText>
      </View>
      <Button label={`Add ${formatCount(lines.length, 'task')}`} onPress={onSubmit} />
      <View style={styles.preview}>
        {lines.slice(0, MAX_PREVIEW_LINE_COUNT).map((line, index) => (
          <PreviewLine key={index} {...line} />
        ))}
        {hiddenLineCount > 0 && (
          <AppText color="textMuted">and {formatCount(hiddenLineCount, 'more task')}</AppText>
        )}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  preview: { padding: 14, gap: 8, borderRadius: radii.button, backgroundColor: colors.background },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
}));
