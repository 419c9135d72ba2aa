import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { selectHiddenTasksProblem } from '../../store/selectors/placeSelectors';
import { LocationBanner } from './LocationBanner';

export function LocationNote() {
  const problem = useSelector(selectHiddenTasksProblem);
  return (
    <LocationBanner
      problem={problem}
      consequence="tasks at places are hidden"
      style={styles.note}
    />
  );
}

const styles = StyleSheet.create({
  note: { marginTop: 8 },
});
