import { useTranslation } from 'react-i18next';

import { FIGURE_TONES } from '../../constants/careTypes.js';
import { useFormat } from '../../context/FormatContext.js';
import { describeFigure } from '../../utils/describeEntry.js';
import ListRow from '../ListRow.js';
import RowGroup from '../RowGroup.js';
import Section from '../Section.js';

const ARROWS = { more: 'trending-up', less: 'trending-down', same: 'trending-flat' };

const WeekAgainstWeek = ({ changes }) => {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Section title={t('patterns.weeks')}>
      <RowGroup>
        {changes.length === 0 && (
          <ListRow icon="date-range" tone="neutral" title={t('patterns.noWeeks')} />
        )}
        {changes.map(({ figure, direction, thisWeek, lastWeek }) => (
          <ListRow
            key={figure}
            icon={ARROWS[direction]}
            tone={FIGURE_TONES[figure]}
            title={t(`patterns.changes.${figure}.${direction}`)}
            detail={t('patterns.against', {
              thisWeek: describeFigure(figure, thisWeek, { format }),
              lastWeek: describeFigure(figure, lastWeek, { format }),
            })}
          />
        ))}
      </RowGroup>
    </Section>
  );
};

export default WeekAgainstWeek;
