import { StyleSheet } from 'react-native';

import { formatCount, formatNumber } from '../../domain/text';
import { Badge } from '../../ui/Badge';
import { CardSegment } from '../../ui/Card';
import { IconDisc } from '../../ui/IconDisc';
import {
  ChevronDownIcon,
  ChevronUpIcon,
  HourglassIcon,
  MapPinIcon,
  UserRoundIcon,
} from '../../ui/icons';
import { ListRow } from '../../ui/ListRow';
import { typography } from '../../ui/theme';
import { useColors } from '../../ui/useTheme';

const SECTIONS = {
  away: { label: 'Elsewhere', caption: 'For another place', icon: MapPinIcon },
  delegated: { label: 'Delegated', caption: 'With someone else', icon: UserRoundIcon },
  deferred: { label: 'Not yet', caption: 'For a later day', icon: HourglassIcon },
};

export function SectionToggle({ state, taskCount, isExpanded, isFirst, isLast, onToggle }) {
  const colors = useColors();
  const { label, caption, icon } = SECTIONS[state];
  const Chevron = isExpanded ? ChevronUpIcon : ChevronDownIcon;
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <ListRow
        aria-label={`${label}, ${formatCount(taskCount, 'task')}`}
        aria-expanded={isExpanded}
        leading={<IconDisc icon={icon} size={32} />}
        label={label}
        labelStyle={typography.row}
        caption={caption}
        badge={<Badge label={formatNumber(taskCount)} />}
        trailing={<Chevron size={18} color={colors.textMuted} />}
        onPress={() => onToggle(state)}
        style={styles.row}
      />
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 62, paddingLeft: 12, gap: 8 },
});
