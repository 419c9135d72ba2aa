import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { formatNumber } from '../../domain/text';
import { useServices } from '../../hooks/useServices';
import { selectPlacesById, selectTagsById } from '../../store/selectors/recordSelectors';
import { selectAccountId } from '../../store/slices/sessionSlice';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { MapPinIcon, TagIcon } from '../../ui/icons';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { SectionLabel } from '../../ui/SectionLabel';
import { sizes } from '../../ui/theme';
import { BackupRows } from '../backup/BackupRows';
import { LocationPermissionRow } from '../places/LocationPermissionRow';
import { NotificationBanner } from '../reminders/NotificationBanner';
import { NotificationPermissionRows } from '../reminders/NotificationPermissionRows';
import { ReminderLeadRow } from '../reminders/ReminderLeadRow';
import { DeleteAccountRow } from './DeleteAccountRow';
import { EntitlementCard } from './EntitlementCard';
import { SettingsHeader } from './SettingsHeader';
import { SignOutRow } from './SignOutRow';

function Section({ title, children }) {
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <Card hasDividers>{children}</Card>
    </>
  );
}

function CollectionRow({ selectCollection, ...rowProps }) {
  const count = useSelector((state) => selectCollection(state).size);
  return <ListRow value={count > 0 ? formatNumber(count) : 'None'} hasChevron {...rowProps} />;
}

export function SettingsScreen({ navigation }) {
  const { appVersion } = useServices();
  const isSignedIn = useSelector(selectAccountId) !== null;

  // After sign-out the screen stays mounted, without an account, until its transition ends.
  if (!isSignedIn) return <Screen />;

  return (
    <Screen>
      <SettingsHeader />
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.status}>
          <EntitlementCard />
          <NotificationBanner />
        </View>
        <Section title="Planning">
          <ReminderLeadRow />
          <CollectionRow
            icon={TagIcon}
            label="Tags"
            selectCollection={selectTagsById}
            onPress={() => navigation.navigate('Tags')}
          />
          <CollectionRow
            icon={MapPinIcon}
            label="Places"
            selectCollection={selectPlacesById}
            onPress={() => navigation.navigate('Places')}
          />
        </Section>
        <Section title="Permissions">
          <LocationPermissionRow />
          <NotificationPermissionRows />
        </Section>
        <Section title="Account">
          <BackupRows />
          <SignOutRow />
          <DeleteAccountRow />
        </Section>
        <AppText variant="caption" color="textMuted" style={styles.version}>
          Thenly {appVersion}
        </AppText>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 8, paddingHorizontal: sizes.screenMargin, paddingBottom: 24 },
  status: { gap: 10 },
  version: { paddingTop: 24, textAlign: 'center' },
});
