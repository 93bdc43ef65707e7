import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SEXES } from '../../../../rules/records/kinds/family.js';
import { useFormat } from '../../../context/FormatContext.js';
import Card from '../../Card.js';
import AmountField from '../../forms/AmountField.js';
import ChoiceField from '../../forms/ChoiceField.js';
import TextField from '../../forms/TextField.js';
import Heading from '../../Heading.js';
import RoundButton from '../../RoundButton.js';
import Row from '../../Row.js';

const BabyFields = ({ control, index, onRemove }) => {
  const { t } = useTranslation();
  const { units } = useFormat();
  const title = t('birth.baby', { number: index + 1 });
  const fieldFor = (name) => ({ control, name: `babies.${index}.${name}` });

  return (
    <Card roomy role="group" aria-label={title}>
      {onRemove && (
        <Row spread>
          <Heading>{title}</Heading>
          <RoundButton
            soft
            icon="close"
            label={t('birth.remove', { number: index + 1 })}
            onPress={onRemove}
          />
        </Row>
      )}
      <TextField {...fieldFor('name')} label={t('children.name')} autoCapitalize="words" />
      <ChoiceField
        {...fieldFor('sex')}
        label={t('children.sex')}
        options={SEXES.map((sex) => ({ value: sex, label: t(`children.sexes.${sex}`) }))}
      />
      <Row style={styles.sizes}>
        <AmountField
          {...fieldFor('weightG')}
          label={t('children.birthWeight')}
          unit={units.weight}
          placeholder={t('common.optional')}
          style={styles.size}
        />
        <AmountField
          {...fieldFor('lengthMm')}
          label={t('children.birthLength')}
          unit={units.length}
          placeholder={t('common.optional')}
          style={styles.size}
        />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  sizes: { alignItems: 'flex-start' },
  size: { flex: 1 },
});

export default BabyFields;
