import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { emailSchema } from '../../../rules/accounts/index.js';
import SocialSignIn from '../../components/account/SocialSignIn.js';
import AppButton from '../../components/AppButton.js';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import TextField from '../../components/forms/TextField.js';
import Notice from '../../components/Notice.js';
import Screen from '../../components/Screen.js';
import WrenMark from '../../components/WrenMark.js';
import { RADIUS, SPACE } from '../../constants/theme.js';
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
      <View style={styles.brand}>
        <Card style={styles.mark}>
          <WrenMark size={120} />
        </Card>
        <AppText role="heading" variant="display">
          {t('common.appName')}
        </AppText>
        <AppText tone="muted" centred>
          {t('start.tagline')}
        </AppText>
      </View>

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
      <AppText variant="caption" tone="muted" centred style={styles.promise}>
        {t('start.promise')}
      </AppText>
    </Screen>
  );
};

const styles = StyleSheet.create({
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xl,
    paddingBottom: SPACE.xl,
  },
  mark: { marginBottom: SPACE.md, borderRadius: RADIUS.pill },
  promise: { marginTop: SPACE.sm, paddingHorizontal: SPACE.lg },
});

export default WelcomeScreen;
