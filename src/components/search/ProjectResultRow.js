import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { splitByMatches } from '../../domain/searchExcerpt';
import { formatCount } from '../../domain/text';
import { WorkflowIcon } from '../../ui/icons';
import { ListRow } from '../../ui/ListRow';
import { typography } from '../../ui/theme';
import { useColors } from '../../ui/useTheme';
import { HighlightedText } from './HighlightedText';

export function ProjectResultRow({ view: { project, openCount }, terms }) {
  const colors = useColors();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={
        <View style={[styles.tile, { backgroundColor: project.color }]}>
          <WorkflowIcon size={16} color={colors.onTaskColor} />
        </View>
      }
      label={<HighlightedText segments={splitByMatches(project.name, terms)} />}
      labelStyle={typography.row}
      caption={formatCount(openCount, 'open task')}
      hasChevron
      onPress={() => navigation.navigate('Project', { projectId: project.id })}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 62, paddingLeft: 14, gap: 10 },
  tile: { width: 28, height: 28, borderRadius: 9, alignItems: 'center', justifyContent: 'center' },
});
