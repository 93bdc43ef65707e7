import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useServices } from '../../context/ServicesContext.js';
import { useHandler } from '../../context/useAction.js';
import AppButton from '../AppButton.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import Heading from '../Heading.js';

const STORE = Platform.select({
  ios: { name: 'apple', url: 'https://apps.apple.com/account/subscriptions' },
  default: { name: 'google', url: 'https://play.google.com/store/account/subscriptions' },
});

const HowToCancel = ({ isSubscribed }) => {
  const { t } = useTranslation();
  const { links } = useServices();
  const handleManage = useHandler(() => links.open(STORE.url));

  return (
    <Card>
      <Heading variant="strong">{t('paywall.cancel.title')}</Heading>
      <AppText variant="detail" tone="muted">
        {t(`paywall.cancel.${STORE.name}`)} {t('paywall.cancel.afterwards')}
      </AppText>
      {isSubscribed && (
        <AppButton
          compact
          variant="soft"
          icon="open-in-new"
          label={t('paywall.cancel.manage')}
          onPress={handleManage}
        />
      )}
    </Card>
  );
};

export default HowToCancel;
