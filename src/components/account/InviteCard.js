import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { INVITE_CODE_LENGTH, INVITE_HOURS } from '../../../rules/accounts/index.js';
import { RADIUS, SPACE } from '../../constants/theme.js';
import { useFormat } from '../../context/FormatContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useAccountApi, useHousehold } from '../../context/SessionContext.js';
import { useAction, useHandler } from '../../context/useAction.js';
import { useNow } from '../../context/useClock.js';
import { useTone } from '../../context/usePalette.js';
import AppButton from '../AppButton.js';
import AppText from '../AppText.js';
import Card from '../Card.js';

const HALF = INVITE_CODE_LENGTH / 2;

const InviteCard = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const api = useAccountApi();
  const now = useNow();
  const { sharing } = useServices();
  const { soft } = useTone('primary');
  const { inviteCode, inviteExpiresAt } = useHousehold();
  const isOpen = Boolean(inviteCode) && inviteExpiresAt > now;
  const code = isOpen && `${inviteCode.slice(0, HALF)}-${inviteCode.slice(HALF)}`;

  const [handleRenew, isRenewing] = useAction(api.renewInvite);
  const handleShare = useHandler(() => sharing.shareText(t('household.invite.message', { code })));

  return (
    <Card>
      <AppText tone="muted">{t('household.invite.text', { hours: INVITE_HOURS })}</AppText>
      {isOpen && (
        <>
          <View style={[styles.code, { backgroundColor: soft }]}>
            <AppText selectable testID="invite-code" variant="display" tone="primary" centred>
              {code}
            </AppText>
            <AppText variant="detail" tone="muted" centred>
              {t('household.invite.expires', { when: format.dayAndTime(inviteExpiresAt) })}
            </AppText>
          </View>
          <AppButton icon="ios-share" label={t('household.invite.share')} onPress={handleShare} />
        </>
      )}
      <AppButton
        variant="soft"
        icon={isOpen ? 'refresh' : 'person-add'}
        label={t(isOpen ? 'household.invite.renew' : 'household.invite.create')}
        isBusy={isRenewing}
        onPress={handleRenew}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  code: { gap: SPACE.xs, paddingVertical: SPACE.lg, borderRadius: RADIUS.row },
});

export default InviteCard;
