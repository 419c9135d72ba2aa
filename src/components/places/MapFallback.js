import { ScrollView } from 'react-native';

import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { LocateFixedIcon } from '../../ui/icons';
import { radii } from '../../ui/theme';
import { createThemedStyles } from '../../ui/useTheme';

const MESSAGES = {
  none: 'If you are at the place, use your location. Or save it now and set its position later.',
  stored: 'The place keeps its position. You can still change its name and radius.',
  map: 'The place is where you left the pin.',
  device: 'The place is set to where you are now.',
};

/** Covers a map that cannot be shown. `children` are the notices above the explanation. */
export function MapFallback({ positionSource, isLocating, onLocate, children }) {
  const styles = useStyles();
  return (
    <ScrollView
      style={styles.cover}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
    >
      {children}
      <AppText role="heading" variant="cardTitle" style={[styles.text, styles.title]}>
        The map isn’t available
      </AppText>
      <AppText accessibilityLiveRegion="polite" color="textMuted" style={styles.text}>
        {MESSAGES[positionSource ?? 'none']}
      </AppText>
      <Button
        label="Use current location"
        icon={LocateFixedIcon}
        variant="soft"
        isCompact
        isLoading={isLocating}
        onPress={onLocate}
        style={styles.button}
      />
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.background },
  content: { flexGrow: 1, padding: 12, paddingBottom: radii.sheet + 12, gap: 6 },
  text: { maxWidth: 304, alignSelf: 'center', textAlign: 'center' },
  title: { marginTop: 'auto', paddingTop: 6 },
  button: { alignSelf: 'center', marginTop: 10, marginBottom: 'auto' },
}));
