import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatCount } from '../../domain/text';
import { AppText } from '../../ui/AppText';
import { Logo } from '../../ui/Logo';
import { sizes } from '../../ui/theme';
import { BenefitsCard } from './BenefitsCard';
import { useRemainingTrialDays } from './useRemainingTrialDays';

const MIN_HEIGHT_FOR_LOGO = 700;

export function PaywallOffer({ footer }) {
  const { height } = useWindowDimensions();
  const remainingDays = useRemainingTrialDays();
  return (
    <ScrollView>
      <View style={styles.content}>
        <View style={styles.introduction}>
          {height >= MIN_HEIGHT_FOR_LOGO && (
            <View style={styles.logo}>
              <Logo size={76} />
            </View>
          )}
          <AppText role="heading" variant="screenTitle" maxFontSizeMultiplier={1.3}>
            Keep planning
          </AppText>
          <AppText color="textMuted" style={styles.message}>
            {remainingDays > 0
              ? `${formatCount(remainingDays, 'day')} left in your trial. After that, your plans become read-only.`
              : 'Your trial has ended. You can still view, print and export everything.'}
          </AppText>
        </View>
        <BenefitsCard />
      </View>
      {footer}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    paddingHorizontal: sizes.screenMargin,
    paddingBottom: 16,
    gap: 20,
  },
  introduction: { alignItems: 'center', gap: 8 },
  logo: { marginTop: 8, marginBottom: 8 },
  message: { maxWidth: 300, textAlign: 'center' },
});
