import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { dosesOf } from '../../../rules/medicines/index.js';
import { useFormat } from '../../context/FormatContext.js';
import { useAuthorName } from '../../context/SessionContext.js';
import { useRecords } from '../../context/useRecords.js';
import { joinDetails } from '../../utils/format.js';
import AppButton from '../AppButton.js';
import ListRow from '../ListRow.js';
import Row from '../Row.js';
import RowGroup from '../RowGroup.js';
import Section from '../Section.js';
import UploadBadge from '../UploadBadge.js';

const PAGE_SIZE = 14;

/** Every logged dose of a medicine, newest first. */
const DoseHistory = ({ medicine }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const authorName = useAuthorName();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const doses = dosesOf(medicine, useRecords('medDose', { childId: medicine.childId })).reverse();

  return (
    <Section title={t('medicines.history.title')}>
      <RowGroup role="group" aria-label={t('medicines.history.title')}>
        {doses.length === 0 && (
          <ListRow title={t('medicines.history.none')} detail={t('medicines.history.noneText')} />
        )}
        {doses.slice(0, shownCount).map((dose) => (
          <ListRow
            key={dose.id}
            title={format.dayAndTime(dose.takenAt)}
            detail={joinDetails(authorName(dose.authorId), dose.dose, dose.note)}
            onPress={() => navigation.navigate('Dose', { medicine, id: dose.id })}
          >
            <Row>
              <UploadBadge record={dose} />
            </Row>
          </ListRow>
        ))}
      </RowGroup>
      {doses.length > shownCount && (
        <AppButton
          variant="raised"
          label={t('medicines.history.more')}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
};

export default DoseHistory;
