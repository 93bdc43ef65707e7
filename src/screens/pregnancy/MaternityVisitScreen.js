import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isPressureRaised } from '../../../rules/pregnancy/index.js';
import { BABY_POSITIONS, URINE_RESULTS } from '../../../rules/records/kinds/pregnancy.js';
import Card from '../../components/Card.js';
import AmountField from '../../components/forms/AmountField.js';
import DateField from '../../components/forms/DateField.js';
import FormActions from '../../components/forms/FormActions.js';
import TextField from '../../components/forms/TextField.js';
import Notice from '../../components/Notice.js';
import NumberField from '../../components/forms/NumberField.js';
import ResultField from '../../components/pregnancy/record/ResultField.js';
import Row from '../../components/Row.js';
import Screen from '../../components/Screen.js';
import Section from '../../components/Section.js';
import { useFormat } from '../../context/FormatContext.js';
import { useToday } from '../../context/useClock.js';
import { useRecordForm } from '../../context/useRecordForm.js';
import { useRecord } from '../../context/useRecords.js';

const NO_READINGS = {
  weightG: null,
  systolic: null,
  diastolic: null,
  urineProtein: null,
  urineSugar: null,
  haemoglobin: '',
  fundalHeightMm: null,
  heartRate: null,
  position: null,
  note: '',
};

const PressureNotice = ({ control }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [systolic, diastolic] = useWatch({ control, name: ['systolic', 'diastolic'] });
  if (!isPressureRaised({ systolic, diastolic })) return null;

  return (
    <Notice
      icon="call"
      tone="danger"
      text={t('maternity.visit.pressureRaised')}
      onPress={() => navigation.navigate('Help', { help: 'urgent', subject: 'pregnancy' })}
    />
  );
};

const MaternityVisitScreen = ({ route }) => {
  const { id, childId } = route.params;
  const { t } = useTranslation();
  const { units } = useFormat();
  const form = useRecordForm({
    kind: 'maternityVisit',
    record: useRecord('maternityVisit', id),
    defaults: { ...NO_READINGS, childId, date: useToday() },
  });

  const fieldFor = (name) => ({
    control: form.control,
    name,
    label: t(`maternity.fields.${name}`),
  });

  return (
    <Screen
      title={t(form.isEditing ? 'maternity.visit.edit' : 'maternity.visit.add')}
      footer={<FormActions form={form} tone="teal" />}
    >
      <Card roomy>
        <DateField {...fieldFor('date')} hint={t('maternity.visit.hint')} />
        <TextField
          {...fieldFor('note')}
          placeholder={t('maternity.visit.notePlaceholder')}
          multiline
        />
      </Card>

      <Section title={t('maternity.visit.you')}>
        <Card roomy>
          <AmountField {...fieldFor('weightG')} unit={units.weight} />
          <Row style={styles.pair}>
            <NumberField
              {...fieldFor('systolic')}
              deps={['diastolic']}
              unit="mmHg"
              style={styles.half}
            />
            <NumberField {...fieldFor('diastolic')} unit="mmHg" style={styles.half} />
          </Row>
          <PressureNotice control={form.control} />
          <ResultField {...fieldFor('urineProtein')} choices={URINE_RESULTS} />
          <ResultField {...fieldFor('urineSugar')} choices={URINE_RESULTS} />
          <TextField
            {...fieldFor('haemoglobin')}
            placeholder={t('maternity.visit.haemoglobinPlaceholder')}
            autoCapitalize="none"
          />
        </Card>
      </Section>

      <Section title={t('maternity.visit.baby')}>
        <Card roomy>
          <AmountField {...fieldFor('fundalHeightMm')} unit={units.length} />
          <NumberField {...fieldFor('heartRate')} unit="bpm" />
          <ResultField {...fieldFor('position')} choices={BABY_POSITIONS} />
        </Card>
      </Section>
    </Screen>
  );
};

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  half: { flex: 1 },
});

export default MaternityVisitScreen;
