import { useTranslation } from 'react-i18next';

import { isOngoingPregnancy } from '../../../rules/pregnancy/index.js';
import Notice from '../../components/Notice.js';
import OrientationNote from '../../components/OrientationNote.js';
import PagedRows from '../../components/PagedRows.js';
import ContractionButton from '../../components/pregnancy/contractions/ContractionButton.js';
import ContractionRow from '../../components/pregnancy/contractions/ContractionRow.js';
import LastHourCard from '../../components/pregnancy/contractions/LastHourCard.js';
import { useContractions } from '../../components/pregnancy/contractions/useContractions.js';
import WhenToPhone from '../../components/pregnancy/contractions/WhenToPhone.js';
import PhoneNowCard from '../../components/pregnancy/PhoneNowCard.js';
import RoundButton from '../../components/RoundButton.js';
import Screen from '../../components/Screen.js';
import { useKeepAwake } from '../../context/useKeepAwake.js';
import { withChild } from './withChild.js';

const ContractionsScreen = ({ navigation, child }) => {
  const { t } = useTranslation();
  const { contractions, running, lastHour, reasonToPhone, now } = useContractions(child);
  const isOngoing = isOngoingPregnancy(child);

  useKeepAwake(isOngoing);

  const list = contractions.length > 0 && (
    <PagedRows
      pageSize={5}
      items={[...contractions].reverse()}
      renderItem={(contraction) => (
        <ContractionRow
          key={contraction.id}
          contraction={contraction}
          isRunning={running.includes(contraction)}
        />
      )}
    />
  );

  if (!isOngoing) {
    return (
      <Screen title={t('contractions.title')}>
        {list || <Notice text={t('contractions.none')} />}
      </Screen>
    );
  }

  // A reason that arises while timing is repeated by the button, as its card may be scrolled away.
  const footer = (
    <>
      {reasonToPhone && reasonToPhone !== 'preterm' && (
        <Notice
          icon="call"
          tone="danger"
          title={t('contractions.timeToPhone')}
          onPress={() => navigation.navigate('Help', { help: 'urgent', subject: 'pregnancy' })}
        />
      )}
      <ContractionButton childId={child.id} running={running} />
    </>
  );

  return (
    <Screen
      title={t('contractions.title')}
      action={
        <RoundButton
          icon="add"
          label={t('contractions.add')}
          onPress={() => navigation.navigate('EditContraction', { childId: child.id })}
        />
      }
      footer={footer}
    >
      {reasonToPhone && (
        <PhoneNowCard
          role="alert"
          title={t('contractions.phoneNow', { context: reasonToPhone })}
          text={t(`contractions.reasons.${reasonToPhone}`)}
        />
      )}
      <LastHourCard contractions={contractions} lastHour={lastHour} now={now} />
      {list}
      <WhenToPhone isPreterm={reasonToPhone === 'preterm'} />
      <OrientationNote />
    </Screen>
  );
};

export default withChild(ContractionsScreen);
