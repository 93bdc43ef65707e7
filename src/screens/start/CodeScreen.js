import { useTranslation } from 'react-i18next';

import { SIGN_IN_CODE_MINUTES, signInCodeSchema } from '../../../rules/accounts/index.js';
import AppButton from '../../components/AppButton.js';
import TextField from '../../components/forms/TextField.js';
import Intro from '../../components/Intro.js';
import Screen from '../../components/Screen.js';
import { useFeedback } from '../../context/FeedbackContext.js';
import { useAccountApi } from '../../context/SessionContext.js';
import { useAction } from '../../context/useAction.js';
import { useRequestForm } from '../../context/useRequestForm.js';

const CodeScreen = ({ route }) => {
  const { email } = route.params;
  const { t } = useTranslation();
  const api = useAccountApi();
  const { toast } = useFeedback();
  const { field, submit, isSending } = useRequestForm({
    name: 'code',
    schema: signInCodeSchema,
    send: (code) => api.signIn({ provider: 'email', email, code }),
  });

  const [handleResend, isResending] = useAction(async () => {
    await api.requestCode(email);
    toast(t('start.code.resent'));
  });

  return (
    <Screen
      footer={<AppButton label={t('start.code.signIn')} isBusy={isSending} onPress={submit} />}
    >
      <Intro
        icon="mark-email-unread"
        title={t('start.code.title')}
        text={t('start.code.text', { email, minutes: SIGN_IN_CODE_MINUTES })}
      />
      <TextField
        {...field}
        icon="pin"
        label={t('start.code.label')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submit}
      />
      <AppButton
        variant="text"
        tone="neutral"
        icon="refresh"
        label={t('start.code.resend')}
        isBusy={isResending}
        onPress={handleResend}
      />
    </Screen>
  );
};

export default CodeScreen;
