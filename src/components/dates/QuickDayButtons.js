import { View } from 'react-native';

import { formatDate } from '../../domain/dateLabels';
import { listQuickDays } from '../../domain/quickDays';
import { useDateContext } from '../../hooks/useDateContext';
import { AppText } from '../../ui/AppText';
import { ArrowRightToLineIcon, HouseIcon, SunIcon, SunriseIcon } from '../../ui/icons';
import { radii } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useIsTextLarge } from '../../ui/useIsTextLarge';
import { createThemedStyles, useColors } from '../../ui/useTheme';

const ICONS = {
  today: SunIcon,
  tomorrow: SunriseIcon,
  weekend: HouseIcon,
  nextWeek: ArrowRightToLineIcon,
};

const FITTED_TEXT_PROPS = { numberOfLines: 1, adjustsFontSizeToFit: true };

export function QuickDayButtons({ minimumDate, onSelect }) {
  const colors = useColors();
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const { now, formats } = useDateContext();
  const quickDays = listQuickDays(now).filter(({ day }) => !minimumDate || day >= minimumDate);

  return (
    <View style={styles.row}>
      {quickDays.map(({ id, label, day }) => {
        const Icon = ICONS[id];
        const dateLabel = formatDate(day, day, formats);
        return (
          <Touchable
            key={id}
            aria-label={label}
            aria-valuetext={dateLabel}
            onPress={() => onSelect(day)}
            style={[styles.button, isTextLarge && styles.wideButton]}
          >
            <Icon size={20} color={colors.primary} style={styles.icon} />
            <AppText variant="badge" color="primary" {...FITTED_TEXT_PROPS}>
              {label}
            </AppText>
            <AppText variant="caption" color="textMuted" {...FITTED_TEXT_PROPS}>
              {dateLabel}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: {
    flexGrow: 1,
    flexBasis: 0,
    paddingVertical: 10,
    alignItems: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.primarySoft,
  },
  wideButton: { flexBasis: '40%' },
  icon: { marginBottom: 4 },
}));
