import { useTranslation } from 'react-i18next';

import AppButton from '../../components/AppButton.js';
import ChildSteps from '../../components/children/ChildSteps.js';
import { usePreference } from '../../context/PreferencesContext.js';
import { useHousehold } from '../../context/SessionContext.js';

const FirstChildScreen = () => {
  const { t } = useTranslation();
  const household = useHousehold();
  const [, skipIn] = usePreference('firstChildSkippedIn');

  return (
    <ChildSteps>
      <AppButton
        variant="text"
        tone="neutral"
        label={t('children.later')}
        onPress={() => skipIn(household.id)}
      />
    </ChildSteps>
  );
};

export default FirstChildScreen;
