import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useTimeZone } from '../../context/PhoneContext.js';
import { useAccountApi, useHasPlus, useHousehold } from '../../context/SessionContext.js';
import { useHandler } from '../../context/useAction.js';
import CountryRow from '../CountryRow.js';
import ListRow from '../ListRow.js';
import RowGroup from '../RowGroup.js';
import Section from '../Section.js';

const HouseholdSettings = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const household = useHousehold();
  const hasPlus = useHasPlus();
  const timeZone = useTimeZone();
  const handleChange = useHandler(useAccountApi().updateHousehold);

  return (
    <Section title={t('household.title')}>
      <RowGroup>
        <ListRow
          icon="auto-awesome"
          tone="amber"
          title={t('settings.subscription')}
          detail={t(hasPlus ? 'settings.plans.plus' : 'settings.plans.free')}
          onPress={() => navigation.navigate('Paywall')}
        />
        <CountryRow
          label={t('settings.country')}
          country={household.country}
          onChange={(country) => handleChange({ country })}
        />
        {household.timeZone !== timeZone && (
          <ListRow
            icon="schedule"
            title={t('settings.timeZone')}
            detail={t('settings.timeZoneDetail', { from: household.timeZone, to: timeZone })}
            onPress={() => handleChange({ timeZone })}
          />
        )}
        <ListRow
          icon="ios-share"
          tone="teal"
          title={t('settings.export')}
          detail={t('settings.exportDetail')}
          onPress={() => navigation.navigate('Export')}
        />
      </RowGroup>
    </Section>
  );
};

export default HouseholdSettings;
