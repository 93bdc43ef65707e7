import { useTranslation } from 'react-i18next';

import { leapSignTick } from '../../../rules/development/index.js';
import { useHandler } from '../../context/useAction.js';
import CheckRow from '../CheckRow.js';
import RowGroup from '../RowGroup.js';
import Section from '../Section.js';
import IllnessNotice from './IllnessNotice.js';
import { LEAP_TONE } from './look.js';
import { useTicks } from './useTicks.js';

const LeapSigns = ({ child, leap }) => {
  const { t } = useTranslation();
  const { isTicked, setTicked } = useTicks('leapSign', child);
  const handleChange = useHandler(setTicked);

  return (
    <Section title={t('discover.leaps.signs')}>
      <RowGroup>
        {leap.signs.map(({ id, text }) => {
          const tick = leapSignTick(child.id, leap.number, id);
          return (
            <CheckRow
              key={id}
              title={text}
              tone={LEAP_TONE}
              checked={isTicked(tick)}
              onChange={(checked) => handleChange([tick], checked)}
            />
          );
        })}
      </RowGroup>
      <IllnessNotice />
    </Section>
  );
};

export default LeapSigns;
