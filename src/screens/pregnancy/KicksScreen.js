import { useTranslation } from 'react-i18next';

import { gestationOn } from '../../../rules/children/index.js';
import {
  isKickSessionRunning,
  isOngoingPregnancy,
  MOVEMENTS_FELT_BY_WEEK,
} from '../../../rules/pregnancy/index.js';
import Notice from '../../components/Notice.js';
import OrientationNote from '../../components/OrientationNote.js';
import PagedRows from '../../components/PagedRows.js';
import KickControls from '../../components/pregnancy/kicks/KickControls.js';
import KickSessionRow from '../../components/pregnancy/kicks/KickSessionRow.js';
import PhoneNowCard from '../../components/pregnancy/PhoneNowCard.js';
import Screen from '../../components/Screen.js';
import { useNow, useToday } from '../../context/useClock.js';
import { useKeepAwake } from '../../context/useKeepAwake.js';
import { useRecords } from '../../context/useRecords.js';
import { newestFirst } from '../../utils/newestFirst.js';
import { withChild } from './withChild.js';

const KicksScreen = ({ child }) => {
  const { t } = useTranslation();
  const now = useNow();
  const { weeks } = gestationOn(child, useToday());
  const sessions = newestFirst(useRecords('kickSession', { childId: child.id }), 'startAt');
  const running = sessions.find((session) => isKickSessionRunning(session, now));
  const isOngoing = isOngoingPregnancy(child);

  useKeepAwake(isOngoing && Boolean(running));

  const list = sessions.length > 0 && (
    <PagedRows
      items={sessions}
      renderItem={(session) => <KickSessionRow key={session.id} session={session} now={now} />}
    />
  );

  if (!isOngoing) {
    return <Screen title={t('kicks.title')}>{list || <Notice text={t('kicks.none')} />}</Screen>;
  }

  return (
    <Screen title={t('kicks.title')} footer={<KickControls child={child} session={running} />}>
      <PhoneNowCard title={t('kicks.phoneTitle')} text={t('kicks.phoneText')} />
      <Notice tone="sleep" title={t('kicks.noTargetTitle')} text={t('kicks.noTarget')} />
      {weeks < MOVEMENTS_FELT_BY_WEEK && <Notice text={t('kicks.early')} />}
      {list}
      <OrientationNote />
    </Screen>
  );
};

export default withChild(KicksScreen);
