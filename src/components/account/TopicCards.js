import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../AppText.js';
import Card from '../Card.js';
import IconCircle from '../IconCircle.js';
import Row from '../Row.js';

/** A card for each topic of a page. `icons` has an icon for each, by the key of its text. */
const TopicCards = ({ page, icons, tone }) => {
  const { t } = useTranslation();

  return Object.entries(icons).map(([topic, icon]) => (
    <Card key={topic}>
      <Row>
        <IconCircle icon={icon} tone={tone} />
        <AppText role="heading" aria-level={2} variant="heading" style={styles.title}>
          {t(`${page}.${topic}.title`)}
        </AppText>
      </Row>
      <AppText>{t(`${page}.${topic}.text`)}</AppText>
    </Card>
  ));
};

const styles = StyleSheet.create({
  title: { flex: 1 },
});

export default TopicCards;
