import { useTranslation } from 'react-i18next';

import AppText from '../../AppText.js';
import Card from '../../Card.js';
import Heading from '../../Heading.js';
import Row from '../../Row.js';
import Stat from '../../Stat.js';
import ContractionWaves from './ContractionWaves.js';
import { useShortDuration } from './useShortDuration.js';

const LastHourCard = ({ contractions, lastHour, now }) => {
  const { t } = useTranslation();
  const shortDuration = useShortDuration();
  const { count, duration, interval } = lastHour;

  const average = (value) => (value === null ? '–' : shortDuration(value));

  return (
    <Card role="group" aria-label={t('contractions.lastHour')}>
      <Heading>{t('contractions.lastHour')}</Heading>
      <Row gap="xs">
        <Stat tone="breast" value={count} label={t('contractions.count')} />
        <Stat tone="breast" value={average(duration)} label={t('contractions.averageLength')} />
        <Stat tone="breast" value={average(interval)} label={t('contractions.averageInterval')} />
      </Row>
      {count > 0 ? (
        <ContractionWaves
          contractions={contractions}
          now={now}
          summary={t('contractions.inLastHour', { count })}
        />
      ) : (
        <AppText variant="detail" tone="muted" centred>
          {t('contractions.howTo')}
        </AppText>
      )}
    </Card>
  );
};

export default LastHourCard;
