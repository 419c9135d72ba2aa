import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import { TRIAL_DAY_COUNT } from '../../domain/entitlement';
import { useServices } from '../../hooks/useServices';
import { signIn } from '../../store/actions/sessionActions';
import { selectIsOnline } from '../../store/slices/environmentSlice';
import { selectSessionStatus, selectSignInProblem } from '../../store/slices/sessionSlice';
import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { FlowIllustration } from '../../ui/FlowIllustration';
import { CircleAlertIcon, InfoIcon, WifiOffIcon } from '../../ui/icons';
import { Logo } from '../../ui/Logo';
import { Screen } from '../../ui/Screen';
import { fonts } from '../../ui/theme';

const MIN_HEIGHT_FOR_ILLUSTRATION = 680;

const PROBLEM_BANNERS = {
  unreachable: { icon: WifiOffIcon, message: 'Connect to sign in' },
  refused: { icon: CircleAlertIcon, tone: 'danger', message: 'Sign-in did not finish. Try again.' },
  sessionEnded: {
    icon: InfoIcon,
    tone: 'primary',
    message: 'Sign in again to carry on. Your changes are saved on this phone.',
  },
};

export function SignInScreen() {
  const dispatch = useDispatch();
  const { connectivity } = useServices();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isOnline = useSelector(selectIsOnline);
  const isSigningIn = useSelector(selectSessionStatus) === 'signingIn';
  const signInProblem = useSelector(selectSignInProblem);
  const problem = isOnline ? signInProblem : 'unreachable';

  async function handleSignIn() {
    if (isOnline || (await connectivity.refresh())) dispatch(signIn());
  }

  return (
    <Screen>
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: Math.max(insets.bottom, 20) }]}
      >
        <View style={styles.introduction}>
          <Logo size={96} />
          <AppText role="heading" variant="display" maxFontSizeMultiplier={1.3} style={styles.name}>
            Thenly
          </AppText>
          <AppText color="textMuted" maxFontSizeMultiplier={1.5} style={styles.tagline}>
            First this, then that.{'\n'}See only what you can do now.
          </AppText>
          {height >= MIN_HEIGHT_FOR_ILLUSTRATION && (
            <View style={styles.illustration}>
              <FlowIllustration width={232} />
            </View>
          )}
        </View>
        <View style={styles.actions}>
          {problem && <Banner {...PROBLEM_BANNERS[problem]} />}
          <Button
            label={problem === 'unreachable' ? 'Retry' : 'Sign in'}
            isLoading={isSigningIn}
            onPress={handleSignIn}
          />
          <AppText variant="caption" color="textMuted" style={styles.terms}>
            Free for {TRIAL_DAY_COUNT} days. Then buy once, for all your devices, or keep your plans
            read-only.
          </AppText>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: 20 },
  introduction: {
    flexGrow: 1,
    paddingVertical: 24,
    alignItems: 'center',
    justifyContent: 'center',
  },
  name: { marginTop: 20 },
  tagline: {
    marginTop: 8,
    fontFamily: fonts.regular,
    fontSize: 18,
    lineHeight: 26,
    textAlign: 'center',
  },
  illustration: { marginTop: 60 },
  actions: { width: '100%', maxWidth: 440, alignSelf: 'center', gap: 12 },
  terms: { paddingHorizontal: 8, textAlign: 'center' },
});
