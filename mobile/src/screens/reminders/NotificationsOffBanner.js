import Banner from '../../components/Banner';
import { openSystemSettings } from '../../services/links';

const NotificationsOffBanner = ({ permission }) =>
  permission === 'unsupported' ? (
    <Banner tone="warning" icon="notifications-off">
      Reminders are saved here, but only the phone app can notify you.
    </Banner>
  ) : (
    <Banner
      tone="warning"
      icon="notifications-off"
      action={{ title: 'Open settings', onPress: openSystemSettings }}
    >
      Allow notifications to be reminded.
    </Banner>
  );

export default NotificationsOffBanner;
