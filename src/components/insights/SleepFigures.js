import { useTranslation } from 'react-i18next';

import { DAYTIME } from '../../../rules/summaries/index.js';
import { useFormat } from '../../context/FormatContext.js';
import { formatClock } from '../../utils/format.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import Row from '../Row.js';
import Section from '../Section.js';
import Stat from '../Stat.js';

const SleepFigures = ({ averages: { sleepMs, daySleepMs }, longest }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [from, to] = DAYTIME.map(formatClock);

  return (
    <Section title={t('history.figures.sleepMs')}>
      <Card>
        <Row gap="xs">
          <Stat
            tone="sleep"
            value={format.duration(longest.endAt - longest.startAt)}
            label={t('patterns.longest')}
          />
          <Stat value={format.duration(sleepMs - daySleepMs)} label={t('patterns.byNight')} />
          <Stat value={format.duration(daySleepMs)} label={t('patterns.byDay')} />
        </Row>
        <AppText variant="detail" tone="muted" centred>
          {t('patterns.sleepNote', { when: format.dayAndTime(longest.startAt), from, to })}
        </AppText>
      </Card>
    </Section>
  );
};

export default SleepFigures;
