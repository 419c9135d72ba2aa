import { View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { CircleAlertIcon, CircleCheckIcon, InfoIcon, TrashIcon } from '../../ui/icons';
import { fonts, radii, sizes } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { createThemedStyles, useColors } from '../../ui/useTheme';

// The bar floats over the screen, and must leave most of it visible.
const MAX_FONT_SCALE = 1.3;

const ICONS = {
  success: CircleCheckIcon,
  info: InfoIcon,
  deleted: TrashIcon,
  error: CircleAlertIcon,
};

function Message({ message, emphasis }) {
  const styles = useStyles();
  const emphasisIndex = emphasis ? message.lastIndexOf(emphasis) : -1;
  if (emphasisIndex === -1) return message;
  return (
    <>
      {message.slice(0, emphasisIndex)}
      <AppText color="onToast" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.emphasis}>
        {emphasis}
      </AppText>
      {message.slice(emphasisIndex + emphasis.length)}
    </>
  );
}

/** The dark bar of a toast or a hint. `emphasis` is the part of `message` that is set in bold. */
export function NoticeCard({ kind, icon, message, emphasis, actionLabel, onAction }) {
  const colors = useColors();
  const styles = useStyles();
  const Icon = icon ?? ICONS[kind];
  return (
    <View style={styles.card}>
      <Icon size={20} color={kind === 'error' ? colors.toastDanger : colors.toastAccent} />
      <AppText
        color="onToast"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        numberOfLines={kind === 'error' ? 5 : 3}
        style={styles.message}
      >
        <Message message={message} emphasis={emphasis} />
      </AppText>
      {actionLabel && (
        <Touchable onPress={onAction} style={styles.action}>
          <AppText variant="button" color="toastAccent" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {actionLabel}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    width: '100%',
    maxWidth: 480,
    minHeight: 48,
    alignSelf: 'center',
    paddingHorizontal: 16,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderRadius: radii.button,
    backgroundColor: colors.toast,
    boxShadow: '0 8px 20px #00000033',
  },
  message: { flex: 1, marginVertical: 10 },
  emphasis: { fontFamily: fonts.bold },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginRight: -16,
    paddingLeft: 8,
    paddingRight: 16,
    justifyContent: 'center',
  },
}));
