import { Text } from 'react-native';

import { createThemedStyles } from '../../ui/useTheme';

/**
 * Goes inside a text element, whose font it inherits.
 * @param {{ segments: import('../../domain/searchExcerpt').Segment[] }} props
 */
export function HighlightedText({ segments }) {
  const styles = useStyles();
  return segments.map(({ text, isMatch }, index) =>
    isMatch ? (
      <Text key={index} style={styles.match}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

const useStyles = createThemedStyles((colors) => ({
  match: { color: colors.text, backgroundColor: `${colors.accent}40` },
}));
