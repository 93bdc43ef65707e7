import { useTranslation } from 'react-i18next';

import AppButton from '../AppButton.js';
import EmergencyNumbers from '../emergency/EmergencyNumbers.js';
import EmptyState from '../EmptyState.js';
import BareScreen from './BareScreen.js';

const StartFailure = ({ onRetry }) => {
  const { t } = useTranslation();

  return (
    <BareScreen>
      <EmptyState title={t('errors.startTitle')} text={t('errors.startText')}>
        <AppButton label={t('common.tryAgain')} onPress={onRetry} />
      </EmptyState>
      <EmergencyNumbers />
    </BareScreen>
  );
};

export default StartFailure;
