import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import AppButton from '../../components/AppButton.js';
import CountryRow from '../../components/CountryRow.js';
import Intro from '../../components/Intro.js';
import RowGroup from '../../components/RowGroup.js';
import Screen from '../../components/Screen.js';
import { suggestCountry } from '../../context/EmergencyContext.js';
import { useTimeZone } from '../../context/PhoneContext.js';
import { useAccountApi } from '../../context/SessionContext.js';
import { useAction } from '../../context/useAction.js';

const CreateHouseholdScreen = () => {
  const { t } = useTranslation();
  const api = useAccountApi();
  const timeZone = useTimeZone();
  const [country, setCountry] = useState(suggestCountry);
  const [handleCreate, isCreating] = useAction(() => api.createHousehold({ country, timeZone }));

  return (
    <Screen
      footer={<AppButton label={t('common.continue')} isBusy={isCreating} onPress={handleCreate} />}
    >
      <Intro icon="home" title={t('start.create.title')} text={t('start.create.text')} />
      <RowGroup>
        <CountryRow label={t('start.create.country')} country={country} onChange={setCountry} />
      </RowGroup>
    </Screen>
  );
};

export default CreateHouseholdScreen;
