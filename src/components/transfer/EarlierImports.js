import { useTranslation } from 'react-i18next';

import { useRecords } from '../../context/useRecords.js';
import { newestFirst } from '../../utils/newestFirst.js';
import PagedRows from '../PagedRows.js';
import Section from '../Section.js';
import BatchRow from './BatchRow.js';

const EarlierImports = ({ onUndone }) => {
  const { t } = useTranslation();
  const batches = newestFirst(useRecords('importBatch'), 'importedAt');
  if (batches.length === 0) return null;

  return (
    <Section title={t('transfer.earlier')}>
      <PagedRows
        items={batches}
        pageSize={3}
        renderItem={(batch) => <BatchRow key={batch.id} batch={batch} onUndone={onUndone} />}
      />
    </Section>
  );
};

export default EarlierImports;
