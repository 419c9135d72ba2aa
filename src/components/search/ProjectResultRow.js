import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { splitByMatches } from '../../domain/searchExcerpt';
import { formatCount } from '../../domain/text';
import { IconDisc } from '../../ui/IconDisc';
import { WorkflowIcon } from '../../ui/icons';
import { ListRow } from '../../ui/ListRow';
import { typography } from '../../ui/theme';
import { HighlightedText } from './HighlightedText';

export function ProjectResultRow({ view: { project, openCount }, terms }) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconDisc icon={WorkflowIcon} size={28} taskColor={project.color} />}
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
});
