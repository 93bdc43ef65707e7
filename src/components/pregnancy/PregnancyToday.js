import { useTranslation } from 'react-i18next';

import { progressOn, upcomingPrenatalChecks } from '../../../rules/pregnancy/index.js';
import { useToday } from '../../context/useClock.js';
import OrientationNote from '../OrientationNote.js';
import RowGroup from '../RowGroup.js';
import Section from '../Section.js';
import BirthRow from './BirthRow.js';
import NextCheckRow from './checks/NextCheckRow.js';
import { usePrenatalChecks } from './checks/usePrenatalChecks.js';
import CurrentTodos from './todos/CurrentTodos.js';
import ToolTiles from './ToolTiles.js';
import ProgressCard from './weeks/ProgressCard.js';

const BIRTH_ON_TODAY_FROM_WEEK = 34;
const CHECKS_ON_TODAY = 3;

const PregnancyToday = ({ child }) => {
  const { t } = useTranslation();
  const progress = progressOn(child, useToday());
  const checks = upcomingPrenatalChecks(usePrenatalChecks(child).checks).slice(0, CHECKS_ON_TODAY);

  return (
    <>
      <ProgressCard child={child} progress={progress} />
      <ToolTiles child={child} />
      {progress.weeks >= BIRTH_ON_TODAY_FROM_WEEK && (
        <RowGroup>
          <BirthRow child={child} />
        </RowGroup>
      )}
      <CurrentTodos child={child} week={progress.readingWeek} />
      {checks.length > 0 && (
        <Section title={t('pregnancy.checks.next')}>
          <RowGroup>
            {checks.map((check) => (
              <NextCheckRow key={check.code} check={check} />
            ))}
          </RowGroup>
        </Section>
      )}
      <OrientationNote />
    </>
  );
};

export default PregnancyToday;
