import { useTranslation } from 'react-i18next';

import { inviteCodeSchema } from '../../../rules/accounts/index.js';
import AppButton from '../../components/AppButton.js';
import TextField from '../../components/forms/TextField.js';
import Intro from '../../components/Intro.js';
import Screen from '../../components/Screen.js';
import { useAccountApi } from '../../context/SessionContext.js';
import { useRequestForm } from '../../context/useRequestForm.js';

const JoinHouseholdScreen = () => {
  const { t } = useTranslation();
  const api = useAccountApi();
  const { field, submit, isSending } = useRequestForm({
    name: 'inviteCode',
    schema: inviteCodeSchema,
    send: api.joinHousehold,
  });

  return (
    <Screen
      footer={<AppButton label={t('start.join.action')} isBusy={isSending} onPress={submit} />}
    >
      <Intro
        icon="group-add"
        tone="nappy"
        title={t('start.join.title')}
        text={t('start.join.text')}
      />
      <TextField
        {...field}
        icon="key"
        label={t('start.join.code')}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={submit}
      />
    </Screen>
  );
};

export default JoinHouseholdScreen;
