import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../context/FormatContext.js';
import { joinDetails } from '../../../utils/format.js';
import Card from '../../Card.js';
import Row from '../../Row.js';
import Stat from '../../Stat.js';
import { useMaternityFields } from './useMaternityFields.js';

/** What a maternity unit asks first on the phone. */
const KeyFacts = ({ child }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { bloodGroup, rhesus } = useMaternityFields(child.id);
  const blood = joinDetails(bloodGroup, rhesus && t(`maternity.rhesus.${rhesus}`));

  return (
    <Card>
      <Row>
        <Stat tone="teal" value={format.date(child.dueDate)} label={t('children.dueDate')} />
        <Stat tone="teal" value={blood || '–'} label={t('maternity.fields.bloodGroup')} />
      </Row>
    </Card>
  );
};

export default KeyFacts;
