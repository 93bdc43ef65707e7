import { useTranslation } from 'react-i18next';

import { displayNameSchema } from '../../../rules/accounts/index.js';
import AppButton from '../../components/AppButton.js';
import TextField from '../../components/forms/TextField.js';
import Sheet from '../../components/Sheet.js';
import { useAccount, useAccountApi } from '../../context/SessionContext.js';
import { useCloseScreen } from '../../context/useCloseScreen.js';
import { useRequestForm } from '../../context/useRequestForm.js';

const YourNameScreen = () => {
  const { t } = useTranslation();
  const { user } = useAccount();
  const api = useAccountApi();
  const closeScreen = useCloseScreen();
  const { field, submit, isSending } = useRequestForm({
    name: 'displayName',
    schema: displayNameSchema,
    initial: user.displayName,
    send: (displayName) => api.rename(displayName).then(closeScreen),
  });

  return (
    <Sheet
      title={t('settings.changeName')}
      footer={<AppButton label={t('common.save')} isBusy={isSending} onPress={submit} />}
    >
      <TextField
        {...field}
        label={t('start.setUp.name')}
        autoCapitalize="words"
        onSubmitEditing={submit}
      />
    </Sheet>
  );
};

export default YourNameScreen;
