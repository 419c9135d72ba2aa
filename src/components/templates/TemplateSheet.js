import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { TEMPLATES } from '../../domain/templates/templates';
import { formatCount } from '../../domain/text';
import { createProjectFromTemplate } from '../../store/actions/planActions';
import { HammerIcon, HouseIcon, PlaneIcon, TruckIcon } from '../../ui/icons';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { useColors } from '../../ui/useTheme';

const ICONS = { move: TruckIcon, trip: PlaneIcon, renovation: HammerIcon, routine: HouseIcon };

function TemplateIcon({ template }) {
  const colors = useColors();
  const Icon = ICONS[template.id];
  return (
    <View style={[styles.tile, { backgroundColor: template.color }]}>
      <Icon size={22} color={colors.onTaskColor} />
    </View>
  );
}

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
            leading={<TemplateIcon template={template} />}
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
  tile: { width: 46, height: 46, borderRadius: 14, alignItems: 'center', justifyContent: 'center' },
});
