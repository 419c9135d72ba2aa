import { StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { IconDisc } from '../../ui/IconDisc';
import { InfinityIcon, SmartphoneIcon, WorkflowIcon } from '../../ui/icons';

const BENEFITS = [
  { icon: InfinityIcon, title: 'Pay once', caption: 'No subscription, ever' },
  { icon: SmartphoneIcon, title: 'All your devices', caption: 'One purchase unlocks them all' },
  { icon: WorkflowIcon, title: 'Edit everything', caption: 'Projects, tasks and places' },
];

export function BenefitsCard() {
  return (
    <Card style={styles.card}>
      {BENEFITS.map(({ icon, title, caption }) => (
        <View key={title} accessible style={styles.benefit}>
          <IconDisc icon={icon} size={40} />
          <View style={styles.text}>
            <AppText variant="row">{title}</AppText>
            <AppText variant="caption" color="textMuted">
              {caption}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 16, gap: 18 },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1, gap: 1 },
});
