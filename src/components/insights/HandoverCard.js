import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { handover } from '../../../rules/summaries/handover.js';
import { useFormat } from '../../context/FormatContext.js';
import { useIsForeground } from '../../context/PhoneContext.js';
import { usePreference } from '../../context/PreferencesContext.js';
import { useAccount, useAuthorName } from '../../context/SessionContext.js';
import { useDeferredEntries, useRecentRecords, useStore } from '../../context/useRecords.js';
import { describeEntry, describeTotals } from '../../utils/describeEntry.js';
import { joinDetails } from '../../utils/format.js';
import AppText from '../AppText.js';
import ListRow from '../ListRow.js';
import RoundButton from '../RoundButton.js';
import RowGroup from '../RowGroup.js';

const MOST_REMARKS = 3;

const Summary = ({ news, now, onDismiss }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const store = useStore();
  const authorName = useAuthorName();
  const names = news.authorIds.map(authorName).filter(Boolean).join(', ');
  const wording = { t, format, now };

  const describeDose = ({ takenAt, medicationId }) =>
    joinDetails(format.time(takenAt), store.find('medication', medicationId)?.name);
  const describeRemark = (event) =>
    joinDetails(format.time(event.startAt), describeEntry(event, wording), event.note);

  const lines = [
    describeTotals(news, wording),
    ...news.doses.map(describeDose),
    ...news.remarks.slice(-MOST_REMARKS).map(describeRemark),
  ];

  return (
    <RowGroup role="group" aria-label={t('handover.title')}>
      <ListRow
        title={t('handover.title')}
        detail={names && t('handover.loggedBy', { names })}
        trailing={
          <RoundButton
            soft
            icon="check"
            tone="primary"
            label={t('handover.dismiss')}
            onPress={onDismiss}
          />
        }
      >
        {lines.filter(Boolean).map((line, index) => (
          <AppText key={index} variant="detail" numberOfLines={2}>
            {line}
          </AppText>
        ))}
      </ListRow>
    </RowGroup>
  );
};

const Visit = ({ child, lookedAt, onDismiss }) => {
  const { user } = useAccount();
  const [returnedAt] = useState(Date.now);
  const events = useDeferredEntries(child.id, 2);
  const doses = useRecentRecords('medDose', child.id, 2);
  const news = handover({ events, doses, userId: user.id, lookedAt, returnedAt });

  return news && <Summary news={news} now={returnedAt} onDismiss={onDismiss} />;
};

/** Tells the parent who takes over what the other has logged meanwhile. */
const HandoverCard = ({ child }) => {
  const isForeground = useIsForeground();
  const [lookedAt, setLookedAt] = usePreference('lookedAt');
  const markSeen = () => setLookedAt({ ...lookedAt, [child.id]: Date.now() });
  const handleLeaving = useEffectEvent(markSeen);

  useEffect(() => {
    if (!isForeground) handleLeaving();
  }, [isForeground]);

  return (
    isForeground && <Visit child={child} lookedAt={lookedAt?.[child.id]} onDismiss={markSeen} />
  );
};

export default HandoverCard;
