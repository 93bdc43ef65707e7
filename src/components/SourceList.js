import { useTranslation } from 'react-i18next';

import { useServices } from '../context/ServicesContext.js';
import { useHandler } from '../context/useAction.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import ListRow from './ListRow.js';
import RowGroup from './RowGroup.js';
import Section from './Section.js';

/** `sources` are `{ title, url }`. */
const SourceList = ({ sources }) => {
  const { t } = useTranslation();
  const { links } = useServices();
  const handleOpen = useHandler(links.open);

  return (
    <Section title={t('common.sources')}>
      <RowGroup>
        {sources.map(({ title, url }) => (
          <ListRow
            key={url}
            role="link"
            title={<AppText variant="detail">{title}</AppText>}
            trailing={<Icon name="open-in-new" tone="muted" size={18} />}
            onPress={() => handleOpen(url)}
          />
        ))}
      </RowGroup>
    </Section>
  );
};

export default SourceList;
