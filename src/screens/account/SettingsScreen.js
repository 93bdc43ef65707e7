import { useTranslation } from 'react-i18next';

import AccountExits from '../../components/account/AccountExits.js';
import DisplaySettings from '../../components/account/DisplaySettings.js';
import HouseholdSettings from '../../components/account/HouseholdSettings.js';
import LockRow from '../../components/account/LockRow.js';
import HealthStoreRow from '../../components/growth/HealthStoreRow.js';
import ListRow from '../../components/ListRow.js';
import NotificationsRow from '../../components/reminders/NotificationsRow.js';
import RowGroup from '../../components/RowGroup.js';
import Screen from '../../components/Screen.js';
import Section from '../../components/Section.js';
import { useAccount } from '../../context/SessionContext.js';

const SettingsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { user, household } = useAccount();

  return (
    <Screen title={t('settings.title')}>
      <RowGroup>
        <ListRow
          icon="person"
          title={user.displayName || t('start.setUp.name')}
          detail={user.email}
          onPress={() => navigation.navigate('YourName')}
        />
      </RowGroup>

      <Section title={t('settings.thisPhone')}>
        <RowGroup>
          <LockRow />
          {household && <NotificationsRow />}
          {household && <HealthStoreRow />}
        </RowGroup>
      </Section>

      <DisplaySettings />
      {household && <HouseholdSettings />}

      <Section title={t('common.appName')}>
        <RowGroup>
          <ListRow
            icon="verified-user"
            tone="nappy"
            title={t('privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow
            icon="info-outline"
            title={t('about.title')}
            onPress={() => navigation.navigate('About')}
          />
        </RowGroup>
      </Section>

      <AccountExits />
    </Screen>
  );
};

export default SettingsScreen;
