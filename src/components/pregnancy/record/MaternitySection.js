import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppButton from '../../AppButton.js';
import AppText from '../../AppText.js';
import Card from '../../Card.js';
import Row from '../../Row.js';
import Section from '../../Section.js';
import { useMaternityFields } from './useMaternityFields.js';

const Answer = ({ field, value }) => {
  const { t } = useTranslation();
  const label = t(`maternity.fields.${field.name}`);

  if (!field.choices) {
    return (
      <View accessible>
        <AppText tone="muted">{label}</AppText>
        <AppText>{value}</AppText>
      </View>
    );
  }

  return (
    <Row accessible spread wrap>
      <AppText tone="muted">{label}</AppText>
      <AppText variant="strong">{t(`maternity.choices.${value}`)}</AppText>
    </Row>
  );
};

const MaternitySection = ({ childId, section }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const values = useMaternityFields(childId);
  const answered = section.fields.filter(({ name }) => values[name]);
  const title = t(`maternity.sections.${section.id}`);
  const action = t(answered.length > 0 ? 'common.edit' : 'maternity.fillIn');

  return (
    <Section title={title}>
      <Card>
        {answered.map((field) => (
          <Answer key={field.name} field={field} value={values[field.name]} />
        ))}
        {answered.length === 0 && (
          <AppText tone="muted">{t(`maternity.empty.${section.id}`)}</AppText>
        )}
        <AppButton
          compact
          variant="soft"
          tone="teal"
          label={action}
          aria-label={`${action}: ${title}`}
          onPress={() => navigation.navigate('MaternityFields', { childId, sectionId: section.id })}
        />
      </Card>
    </Section>
  );
};

export default MaternitySection;
