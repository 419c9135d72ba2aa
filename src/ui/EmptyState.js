import { ScrollView, View } from 'react-native';

import { AppText } from './AppText';
import { FlowIllustration } from './FlowIllustration';
import { createThemedStyles, useColors } from './useTheme';

/** Fills the space that it is given. `children` are the buttons that offer the next step. */
export function EmptyState({ icon: Icon, title, message, children }) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      {Icon ? (
        <View style={styles.iconDisc}>
          <Icon size={34} color={colors.primary} />
        </View>
      ) : (
        <FlowIllustration />
      )}
      <View style={styles.text}>
        <AppText role="heading" variant="cardTitle" style={styles.centered}>
          {title}
        </AppText>
        {message ? (
          <AppText color="textMuted" style={styles.centered}>
            {message}
          </AppText>
        ) : null}
      </View>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: {
    flexGrow: 1,
    paddingHorizontal: 32,
    paddingTop: 16,
    paddingBottom: 32,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 22,
  },
  iconDisc: {
    width: 80,
    height: 80,
    borderRadius: 40,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primarySoft,
  },
  text: { maxWidth: 304, paddingTop: 6, gap: 6 },
  centered: { textAlign: 'center' },
  actions: { width: '100%', maxWidth: 304, gap: 6 },
}));
