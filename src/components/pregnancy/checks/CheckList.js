import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../context/FormatContext.js';
import { useServices } from '../../../context/ServicesContext.js';
import { useHandler } from '../../../context/useAction.js';
import { useStore } from '../../../context/useRecords.js';
import AppText from '../../AppText.js';
import CheckRow from '../../CheckRow.js';
import RowGroup from '../../RowGroup.js';
import Section from '../../Section.js';

const PrenatalCheckRow = ({ check }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const store = useStore();
  const { haptics } = useServices();
  const { id, childId, code, from, to, fromWeek, toWeek } = check;

  const handleTick = useHandler((done) => {
    haptics.tap();
    return store.save('prenatalCheck', { id, childId, code, done });
  });

  return (
    <CheckRow
      title={<AppText variant="strong">{check.title}</AppText>}
      tone="nappy"
      checked={check.done}
      onChange={handleTick}
    >
      <AppText variant="detail" tone={check.status === 'open' ? 'teal' : 'text'}>
        {t('pregnancy.checks.window', {
          from: format.date(from),
          to: format.date(to),
          fromWeek,
          toWeek,
        })}
      </AppText>
      <AppText variant="detail" tone="muted">
        {check.detail}
      </AppText>
    </CheckRow>
  );
};

const CheckList = ({ title, checks }) =>
  checks.length > 0 && (
    <Section title={title}>
      <RowGroup>
        {checks.map((check) => (
          <PrenatalCheckRow key={check.code} check={check} />
        ))}
      </RowGroup>
    </Section>
  );

export default CheckList;
