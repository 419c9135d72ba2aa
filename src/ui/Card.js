import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { radii } from './theme';
import { createThemedStyles } from './useTheme';

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** With `hasDividers`, a line separates each child from the next. */
export function Card({ hasDividers = false, style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.segment, styles.first, styles.last, style]}>
      {hasDividers
        ? Children.toArray(children).map((child, index) => (
            <Fragment key={child.key}>
              {index > 0 && <Divider />}
              {child}
            </Fragment>
          ))
        : children}
    </View>
  );
}

/** One row of a card in a virtualized list, where the rows have no common parent. */
export function CardSegment({ isFirst, isLast, style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last, style]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  segment: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderTopWidth: 0,
    overflow: 'hidden',
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    boxShadow: `0 8px 14px -4px ${colors.shadow}`,
  },
  divider: { height: 1, backgroundColor: colors.border },
}));
