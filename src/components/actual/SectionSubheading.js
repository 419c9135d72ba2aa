import { CardSegment } from '../../ui/Card';
import { SectionLabel } from '../../ui/SectionLabel';
import { createThemedStyles } from '../../ui/useTheme';

/** Names the place or the person of the tasks below it, in an expanded section. */
export function SectionSubheading({ title }) {
  const styles = useStyles();
  return (
    <CardSegment style={styles.segment}>
      <SectionLabel style={styles.label}>{title}</SectionLabel>
    </CardSegment>
  );
}

const useStyles = createThemedStyles((colors) => ({
  segment: { backgroundColor: colors.surfaceMuted },
  label: { paddingTop: 8, paddingLeft: 52 },
}));
