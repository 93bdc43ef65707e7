import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FREE_QUESTIONS_A_DAY } from '../../../rules/ask/limits.js';
import { dateAt } from '../../../rules/time/index.js';
import AppButton from '../../components/AppButton.js';
import AppText from '../../components/AppText.js';
import Heading from '../../components/Heading.js';
import Notice from '../../components/Notice.js';
import Benefits from '../../components/paywall/Benefits.js';
import HowToCancel from '../../components/paywall/HowToCancel.js';
import PurchaseActions from '../../components/paywall/PurchaseActions.js';
import Screen from '../../components/Screen.js';
import WrenMark from '../../components/WrenMark.js';
import { SPACE } from '../../constants/theme.js';
import { useFormat } from '../../context/FormatContext.js';
import { useTimeZone } from '../../context/PhoneContext.js';
import { useHasPlus, useHousehold } from '../../context/SessionContext.js';

/** The offer on the free plan, and the subscription's own page on Plus. */
const PaywallScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const timeZone = useTimeZone();
  const hasPlus = useHasPlus();
  const { planExpiresAt } = useHousehold();

  const pitch = route.params?.isOverLimit ? 'overLimit' : 'offer';
  const occasion = hasPlus ? 'subscribed' : pitch;
  const details = {
    free: FREE_QUESTIONS_A_DAY,
    date: planExpiresAt && format.fullDate(dateAt(planExpiresAt, timeZone)),
    context: planExpiresAt ? 'dated' : undefined,
  };
  const done = <AppButton label={t('common.done')} onPress={() => navigation.goBack()} />;

  return (
    <Screen title={t('paywall.title')} footer={hasPlus ? done : <PurchaseActions />}>
      <View aria-live="polite" style={styles.pitch}>
        <WrenMark size={72} />
        <Heading variant="title" centred>
          {t(`paywall.${occasion}.title`, details)}
        </Heading>
        <AppText tone="muted" centred>
          {t(`paywall.${occasion}.text`, details)}
        </AppText>
      </View>
      <Benefits />
      {!hasPlus && <Notice icon="health-and-safety" tone="nappy" text={t('paywall.alwaysFree')} />}
      <HowToCancel isSubscribed={hasPlus} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  pitch: { alignItems: 'center', gap: SPACE.xs, paddingBottom: SPACE.xs },
});

export default PaywallScreen;
