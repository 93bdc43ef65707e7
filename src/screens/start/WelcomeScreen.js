import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { emailSchema } from '../../../rules/accounts/index.js';
import SocialSignIn from '../../components/account/SocialSignIn.js';
import AppButton from '../../components/AppButton.js';
import AppText from '../../components/AppText.js';
import Brand from '../../components/Brand.js';
import TextField from '../../components/forms/TextField.js';
import Notice from '../../components/Notice.js';
import Screen from '../../components/Screen.js';
import Tappable from '../../components/Tappable.js';
import { TOUCH_TARGET } from '../../constants/theme.js';
import { useAccountApi, useSession } from '../../context/SessionContext.js';
import { useObservable } from '../../context/useObservable.js';
import { useRequestForm } from '../../context/useRequestForm.js';

const WelcomeScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const api = useAccountApi();
  const { wasExpired } = useObservable(useSession().state);
  const { field, submit, isSending } = useRequestForm({
    name: 'email',
    schema: emailSchema,
    send: async (email) => {
      await api.requestCode(email);
      navigation.navigate('Code', { email });
    },
  });

  return (
    <Screen>
      <Brand text={t('start.tagline')} />

      {wasExpired && <Notice text={t('start.expired')} />}
      <TextField
        {...field}
        icon="mail-outline"
        label={t('start.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <AppButton label={t('start.sendCode')} isBusy={isSending} onPress={submit} />
      <SocialSignIn />
      <Tappable role="link" style={styles.promise} onPress={() => navigation.navigate('Privacy')}>
        <AppText variant="caption" tone="muted" centred>
          {t('start.promise')}
        </AppText>
      </Tappable>
    </Screen>
  );
};

const styles = StyleSheet.create({
  promise: { justifyContent: 'center', minHeight: TOUCH_TARGET },
});

export default WelcomeScreen;
