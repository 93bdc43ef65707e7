import { useTranslation } from 'react-i18next';

import BeforeParting from '../../components/account/BeforeParting.js';
import AppButton from '../../components/AppButton.js';
import AppText from '../../components/AppText.js';
import Notice from '../../components/Notice.js';
import Sheet from '../../components/Sheet.js';
import { useFeedback } from '../../context/FeedbackContext.js';
import { useAccountApi, useHasPlus, useHousehold } from '../../context/SessionContext.js';
import { useAction } from '../../context/useAction.js';

/** Signing out, leaving or deleting. `way` names the call in the account API. */
const PartingScreen = ({ route }) => {
  const { way } = route.params;
  const { t } = useTranslation();
  const api = useAccountApi();
  const household = useHousehold();
  const hasPlus = useHasPlus();
  const { confirm } = useFeedback();
  const title = t(`parting.${way}.title`);
  const deletes = way === 'deleteAccount' || way === 'deleteHousehold';
  const context = household?.members.length > 1 ? 'shared' : undefined;

  const confirmDeletion = () =>
    confirm({
      title: t('parting.sureTitle'),
      message: t('parting.sureMessage'),
      confirmLabel: t('parting.sure'),
      isDestructive: true,
    });

  const [handlePart, isParting] = useAction(async () => {
    if (!deletes || (await confirmDeletion())) await api[way]();
  });

  return (
    <Sheet
      title={title}
      footer={
        <AppButton
          label={title}
          tone={deletes ? 'danger' : 'primary'}
          isBusy={isParting}
          onPress={handlePart}
        />
      }
    >
      <AppText>{t(`parting.${way}.text`, { context })}</AppText>
      {hasPlus && (deletes || way === 'leaveHousehold') && (
        <Notice text={t('parting.subscription')} />
      )}
      {household && <BeforeParting />}
    </Sheet>
  );
};

export default PartingScreen;
