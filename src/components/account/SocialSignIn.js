import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../context/PhoneContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useAccountApi } from '../../context/SessionContext.js';
import { useAction } from '../../context/useAction.js';
import AppButton from '../AppButton.js';

const ProviderButton = ({ provider }) => {
  const { t } = useTranslation();
  const api = useAccountApi();
  const { signInBrowser } = useServices();

  const [handleSignIn, isSigningIn] = useAction(async () => {
    const proof = await signInBrowser.authorize(api.providerStartUrl(provider));
    if (proof) await api.signIn({ provider, ...proof });
  });

  return (
    <AppButton
      variant="raised"
      tone="neutral"
      icon={provider}
      label={t(`start.providers.${provider}`)}
      isBusy={isSigningIn}
      onPress={handleSignIn}
    />
  );
};

/** A button for each provider that the server has been set up with. */
const SocialSignIn = () => {
  const api = useAccountApi();
  const isOnline = useIsOnline();
  const [providers, setProviders] = useState([]);

  useEffect(() => {
    if (isOnline) api.listProviders().then(setProviders, () => setProviders([]));
  }, [api, isOnline]);

  return providers.map(({ id }) => <ProviderButton key={id} provider={id} />);
};

export default SocialSignIn;
