import { Text } from 'react-native';

/** Shows the value as text. `pickDate` in the test helpers changes it. */
export function FakeDatePicker({ label, valueLabel, onChange }) {
  return (
    <Text aria-label={label} onValueChange={onChange}>
      {valueLabel}
    </Text>
  );
}
