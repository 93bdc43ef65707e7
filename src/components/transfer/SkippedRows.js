import { groups } from 'd3-array';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import RowGroup from '../RowGroup.js';
import Section from '../Section.js';
import SkippedGroup from './SkippedGroup.js';

const groupByReason = (readings) =>
  groups(
    readings.flatMap(({ fileName, skipped }) => skipped.map((row) => ({ ...row, fileName }))),
    ({ reason }) => reason,
  );

const SkippedRows = ({ readings }) => {
  const { t } = useTranslation();
  const reasons = useMemo(() => groupByReason(readings), [readings]);
  if (reasons.length === 0) return null;

  return (
    <Section title={t('transfer.skipped.title')}>
      <RowGroup>
        {reasons.map(([reason, rows]) => (
          <SkippedGroup
            key={reason}
            title={t([`transfer.reasons.${reason}`, 'transfer.reasons.invalid'])}
            rows={rows}
          />
        ))}
      </RowGroup>
    </Section>
  );
};

export default SkippedRows;
