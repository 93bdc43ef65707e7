import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useHasPlus } from '../../context/SessionContext.js';
import { useScreenSize } from '../../context/useScreenSize.js';
import Badge from '../Badge.js';
import ListRow from '../ListRow.js';
import Row from '../Row.js';
import RowGroup from '../RowGroup.js';
import Section from '../Section.js';
import { lookOf } from './look.js';

const GuideList = ({ title, guides }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasPlus = useHasPlus();
  const plusBadge = <Badge icon="lock-outline" tone="amber" label={t('plus.badge')} />;
  const plusMark = useScreenSize().isNarrow
    ? { children: <Row>{plusBadge}</Row> }
    : { trailing: plusBadge };

  if (guides.length === 0) return null;

  return (
    <Section title={title}>
      <RowGroup>
        {guides.map((guide) => (
          <ListRow
            key={guide.id}
            title={guide.title}
            {...(guide.premium && !hasPlus && plusMark)}
            onPress={() => navigation.navigate('Guide', { guideId: guide.id })}
            {...lookOf(guide)}
          />
        ))}
      </RowGroup>
    </Section>
  );
};

export default GuideList;
