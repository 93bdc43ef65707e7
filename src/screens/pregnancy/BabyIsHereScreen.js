import { useTranslation } from 'react-i18next';

import { MOST_BABIES } from '../../../rules/pregnancy/index.js';
import AppButton from '../../components/AppButton.js';
import Card from '../../components/Card.js';
import DateField from '../../components/forms/DateField.js';
import Intro from '../../components/Intro.js';
import BabyFields from '../../components/pregnancy/birth/BabyFields.js';
import { useBirthForm } from '../../components/pregnancy/birth/useBirthForm.js';
import Screen from '../../components/Screen.js';
import { withChild } from './withChild.js';

const BabyIsHereScreen = ({ child }) => {
  const { t } = useTranslation();
  const { control, babies, addBaby, removeBaby, save } = useBirthForm(child);

  return (
    <Screen footer={<AppButton label={t('birth.save')} onPress={save} />}>
      <Intro small icon="child-care" title={t('birth.title')} text={t('birth.intro')} />
      <Card>
        <DateField control={control} name="birthDate" label={t('children.birthDate')} />
      </Card>
      {babies.map(({ id }, index) => (
        <BabyFields
          key={id}
          control={control}
          index={index}
          onRemove={babies.length > 1 ? () => removeBaby(index) : undefined}
        />
      ))}
      {babies.length < MOST_BABIES && (
        <AppButton
          variant="raised"
          icon="add"
          label={t('birth.addBaby', { count: babies.length })}
          onPress={addBaby}
        />
      )}
    </Screen>
  );
};

export default withChild(BabyIsHereScreen);
