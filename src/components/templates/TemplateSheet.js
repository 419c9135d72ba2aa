import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { TEMPLATES } from '../../domain/templates/templates';
import { formatCount } from '../../domain/text';
import { createProjectFromTemplate } from '../../store/actions/planActions';
import { IconDisc } from '../../ui/IconDisc';
import { HammerIcon, HouseIcon, PlaneIcon, TruckIcon } from '../../ui/icons';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';

const ICONS = { move: TruckIcon, trip: PlaneIcon, renovation: HammerIcon, routine: HouseIcon };

export function TemplateSheet({ onClose }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  function startProject(template) {
    const projectId = dispatch(createProjectFromTemplate(template));
    if (projectId === null) return;
    onClose();
    navigation.navigate('Project', { projectId });
  }

  return (
    <Sheet title="Start from a template" onClose={onClose}>
      <View>
        {TEMPLATES.map((template) => (
          <ListRow
            key={template.id}
            leading={<IconDisc icon={ICONS[template.id]} size={44} taskColor={template.color} />}
            label={template.name}
            caption={`${template.summary} · ${formatCount(template.tasks.length, 'task')}`}
            hasChevron
            onPress={() => startProject(template)}
            style={styles.row}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0, paddingVertical: 10 },
});
