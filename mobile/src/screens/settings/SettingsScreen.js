import { useState } from 'react';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ConfirmDialog from '../../components/ConfirmDialog';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import { DISCLAIMER } from '../../config/wording';
import { useLocalData } from '../../hooks/useLocalData';
import { useTrackingStatus } from '../../hooks/useTrackingStatus';
import { useProfileStore } from '../../state/profileStore';
import { colors } from '../../styles';
import { countOf, joinFacts } from '../../utils/text';
import SettingsRow from './SettingsRow';

const TRACKING = {
  allowed: 'Allowed. Store visits are sent to our server with a random install number.',
  denied: 'Not allowed. Store visits are sent without an install number.',
  not_asked: 'Not asked yet. Store visits are sent without an install number.',
  unavailable: 'Off on this device. Store visits are sent without an install number.',
};

/** What each erasing action of `useLocalData` asks first. */
const QUESTIONS = {
  clearSearches: {
    title: 'Clear search history?',
    message: 'Your recent searches will be removed from this device.',
    confirmTitle: 'Clear',
  },
  clearGuide: {
    title: 'Clear Guide history?',
    message: 'Your questions and their answers will be removed from this device.',
    confirmTitle: 'Clear',
  },
  deleteAll: {
    title: 'Delete all local data?',
    message:
      'Your PIN, saved products, history and reminders will be removed from this device. This cannot be undone.',
    confirmTitle: 'Delete',
  },
};

const SettingsScreen = ({ navigation }) => {
  const { pin, place } = useProfileStore();
  const tracking = useTrackingStatus();
  const data = useLocalData();
  const [asking, setAsking] = useState(null);

  const handleConfirm = () => {
    setAsking(null);
    data[asking]();
  };

  return (
    <Screen title="Settings">
      <SectionTitle>Delivery</SectionTitle>
      <SettingsRow
        icon="location-outline"
        title="Change PIN"
        detail={joinFacts(pin, place?.city)}
        onPress={() => navigation.navigate('PinEntry')}
      />

      <SectionTitle>Your data</SectionTitle>
      <SettingsRow
        icon="share-outline"
        title="Export reminders"
        detail={
          data.reminderCount > 0
            ? `Share ${countOf(data.reminderCount, 'reminder')} as text`
            : 'Nothing to export yet'
        }
        onPress={data.reminderCount > 0 ? data.exportReminders : undefined}
      />
      <SettingsRow
        icon="search-outline"
        title="Clear search history"
        detail="Your recent searches"
        onPress={() => setAsking('clearSearches')}
      />
      <SettingsRow
        icon="sparkles-outline"
        title="Clear Guide history"
        detail="Your questions and their answers"
        onPress={() => setAsking('clearGuide')}
      />
      <SettingsRow
        danger
        icon="trash-outline"
        title="Delete all local data"
        detail="Everything this app keeps here"
        onPress={() => setAsking('deleteAll')}
      />
      <SettingsRow
        icon="shield-checkmark-outline"
        title="Tracking permission"
        detail={TRACKING[tracking] ?? 'Checking…'}
      />

      <SectionTitle>Disclaimer</SectionTitle>
      <Card>
        <AppText variant="caption" color={colors.secondaryOnTint}>
          {DISCLAIMER}
        </AppText>
      </Card>
      <AppText variant="small" color={colors.secondary}>
        PIN data from GeoNames (geonames.org), CC BY 4.0.
      </AppText>

      {asking && (
        <ConfirmDialog
          visible
          {...QUESTIONS[asking]}
          onConfirm={handleConfirm}
          onCancel={() => setAsking(null)}
        />
      )}
    </Screen>
  );
};

export default SettingsScreen;
