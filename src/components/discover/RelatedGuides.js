import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { guides } from '../../data/guides/index.js';
import ListRow from '../ListRow.js';
import RowGroup from '../RowGroup.js';
import Section from '../Section.js';

const RelatedGuides = ({ guideIds }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Section title={t('discover.relatedGuides')}>
      <RowGroup>
        {guides
          .filter(({ id }) => guideIds.includes(id))
          .map((guide) => (
            <ListRow
              key={guide.id}
              icon="menu-book"
              title={guide.title}
              onPress={() => navigation.navigate('Guide', { guideId: guide.id })}
            />
          ))}
      </RowGroup>
    </Section>
  );
};

export default RelatedGuides;
