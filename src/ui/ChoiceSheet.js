import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

/**
 * Asks a question. `onAnswer` receives the chosen `value`, or null when the sheet is cancelled.
 * @param {{ choices: { value: any, label: string, variant?: string }[] }} props
 */
export function ChoiceSheet({ title, message, choices, cancelLabel = 'Cancel', onAnswer }) {
  return (
    <Sheet title={title} onClose={() => onAnswer(null)}>
      {message ? <AppText color="textMuted">{message}</AppText> : null}
      <View style={styles.buttons}>
        {choices.map(({ value, label, variant }) => (
          <Button key={label} label={label} variant={variant} onPress={() => onAnswer(value)} />
        ))}
        <Button label={cancelLabel} variant="plain" isCompact onPress={() => onAnswer(null)} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: 8, paddingTop: 4 },
});
