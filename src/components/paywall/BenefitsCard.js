import { View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { InfinityIcon, SmartphoneIcon, WorkflowIcon } from '../../ui/icons';
import { createThemedStyles, useColors } from '../../ui/useTheme';

const BENEFITS = [
  { Icon: InfinityIcon, title: 'Pay once', caption: 'No subscription, ever' },
  { Icon: SmartphoneIcon, title: 'All your devices', caption: 'One purchase unlocks them all' },
  { Icon: WorkflowIcon, title: 'Edit everything', caption: 'Projects, tasks and places' },
];

export function BenefitsCard() {
  const colors = useColors();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {BENEFITS.map(({ Icon, title, caption }) => (
        <View key={title} accessible style={styles.benefit}>
          <View style={styles.iconDisc}>
            <Icon size={21} color={colors.primary} />
          </View>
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

const useStyles = createThemedStyles((colors) => ({
  card: { padding: 16, gap: 18 },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  iconDisc: {
    width: 40,
    height: 40,
    borderRadius: 20,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primarySoft,
  },
  text: { flex: 1, gap: 1 },
}));
