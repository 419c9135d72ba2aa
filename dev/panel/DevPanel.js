import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '../../src/ui/AppText';
import { IconButton } from '../../src/ui/IconButton';
import { SmartphoneIcon, XIcon } from '../../src/ui/icons';
import { radii } from '../../src/ui/theme';
import { createThemedStyles } from '../../src/ui/useTheme';
import { PanelContent } from './PanelContent';

/** Controls the preview's stand-ins. A browser driver, which sets `previewOptions`, gets none. */
export function DevPanel({ services, store }) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  if (globalThis.previewOptions) return null;

  if (!isOpen) {
    return (
      <IconButton
        icon={SmartphoneIcon}
        label="Open the dev panel"
        color="onToast"
        size={14}
        onPress={() => setIsOpen(true)}
        style={styles.openButton}
      />
    );
  }

  return (
    <View role="dialog" aria-label="Dev panel" style={styles.panel}>
      <View style={styles.header}>
        <AppText role="heading" variant="cardTitle">
          Simulated phone
        </AppText>
        <IconButton icon={XIcon} label="Close the dev panel" onPress={() => setIsOpen(false)} />
      </View>
      <ScrollView contentContainerStyle={styles.content}>
        <PanelContent services={services} store={store} />
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // A tab within the screens' margin, so that it covers none of their controls.
  openButton: {
    position: 'absolute',
    top: '45%',
    left: -26,
    paddingRight: 2,
    alignItems: 'flex-end',
    backgroundColor: colors.toast,
  },
  panel: {
    position: 'absolute',
    left: 8,
    right: 8,
    bottom: 8,
    maxWidth: 400,
    maxHeight: '60%',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 32px ${colors.shadow}`,
  },
  header: {
    paddingLeft: 16,
    padding: 4,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  content: { paddingHorizontal: 16, paddingBottom: 16, gap: 14 },
}));
