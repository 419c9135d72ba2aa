import { StyleSheet } from 'react-native';

import {
  ChevronDownIcon,
  ChevronUpIcon,
  HourglassIcon,
  MapPinIcon,
  UserRoundIcon,
} from '../../ui/icons';
import { ListRow } from '../../ui/ListRow';
import { useColors } from '../../ui/useTheme';

const SECTIONS = {
  away: { label: 'Elsewhere', icon: MapPinIcon },
  delegated: { label: 'Delegated', icon: UserRoundIcon },
  deferred: { label: 'Not yet', icon: HourglassIcon },
};

export function SectionToggle({ state, taskCount, isExpanded, isFirst, onToggle }) {
  const colors = useColors();
  const Chevron = isExpanded ? ChevronUpIcon : ChevronDownIcon;
  return (
    <ListRow
      {...SECTIONS[state]}
      color="textMuted"
      value={taskCount}
      trailing={<Chevron size={18} color={colors.textMuted} />}
      aria-expanded={isExpanded}
      onPress={() => onToggle(state)}
      style={isFirst && styles.first}
    />
  );
}

const styles = StyleSheet.create({
  first: { marginTop: 14 },
});
