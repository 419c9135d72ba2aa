import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TextField } from '../../ui/TextField';
import { radii } from '../../ui/theme';
import { createThemedStyles } from '../../ui/useTheme';
import { WriteButton } from '../common/WriteButton';
import { RadiusSlider } from './RadiusSlider';

const MIN_BOTTOM_PADDING = 16;

/** The height below the button that the keyboard may cover. */
export function useFormBottomInset() {
  return Math.max(useSafeAreaInsets().bottom - MIN_BOTTOM_PADDING, 0);
}

/** The fields scroll and the button does not, so that both fit above a keyboard. */
export function PlaceForm({ form, onRadiusChangeEnd }) {
  const styles = useStyles();
  const bottomInset = useFormBottomInset();
  const { values, errors, submitCount, setFieldValue, submitForm } = form;
  const isErrorShown = submitCount > 0 || values.name.trim() !== '';

  return (
    <View style={[styles.panel, { paddingBottom: MIN_BOTTOM_PADDING + bottomInset }]}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.fields}
      >
        <TextField
          label="Name"
          placeholder="Home, office, hardware store…"
          returnKeyType="done"
          value={values.name}
          error={isErrorShown ? errors.name : undefined}
          onChangeText={(name) => setFieldValue('name', name)}
        />
        <RadiusSlider
          radiusM={values.radiusM}
          onChange={(radiusM) => setFieldValue('radiusM', radiusM, false)}
          onChangeEnd={onRadiusChangeEnd}
        />
      </ScrollView>
      <WriteButton label="Save place" onPress={submitForm} style={styles.button} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flexShrink: 1,
    paddingTop: 20,
    gap: 14,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 -6px 18px ${colors.shadow}`,
  },
  scroller: { flexGrow: 0 },
  fields: { paddingHorizontal: 20, gap: 16 },
  button: { marginHorizontal: 20 },
}));
