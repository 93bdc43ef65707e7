import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { gestationOn } from '../../../../rules/children/index.js';
import { useFormat } from '../../../context/FormatContext.js';
import { useRecords } from '../../../context/useRecords.js';
import { joinDetails } from '../../../utils/format.js';
import { newestFirst } from '../../../utils/newestFirst.js';
import AppText from '../../AppText.js';
import Card from '../../Card.js';
import ListRow from '../../ListRow.js';
import PagedRows from '../../PagedRows.js';
import Section from '../../Section.js';
import UploadBadge from '../../UploadBadge.js';

const VisitRow = ({ child, visit }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { date, weightG, systolic, diastolic, fundalHeightMm, position } = visit;

  const readings = joinDetails(
    weightG && format.weight(weightG),
    systolic && t('maternity.visit.pressureReading', { systolic, diastolic }),
    fundalHeightMm && t('maternity.visit.bumpReading', { height: format.length(fundalHeightMm) }),
    position && t(`maternity.choices.${position}`),
  );

  return (
    <ListRow
      title={joinDetails(t('age.pregnancy', gestationOn(child, date)), format.date(date))}
      detail={readings}
      onPress={() => navigation.navigate('MaternityVisit', { id: visit.id })}
    >
      {Boolean(visit.note) && (
        <AppText variant="detail" numberOfLines={2}>
          {visit.note}
        </AppText>
      )}
      <UploadBadge record={visit} />
    </ListRow>
  );
};

const MaternityVisits = ({ child }) => {
  const { t } = useTranslation();
  const visits = newestFirst(useRecords('maternityVisit', { childId: child.id }), 'date');

  return (
    <Section title={t('maternity.sections.visits')}>
      {visits.length > 0 ? (
        <PagedRows
          items={visits}
          pageSize={4}
          renderItem={(visit) => <VisitRow key={visit.id} child={child} visit={visit} />}
        />
      ) : (
        <Card>
          <AppText tone="muted">{t('maternity.noVisits')}</AppText>
        </Card>
      )}
    </Section>
  );
};

export default MaternityVisits;
