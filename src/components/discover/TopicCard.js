import { StyleSheet } from 'react-native';

import AppText from '../AppText.js';
import Card from '../Card.js';
import IconCircle from '../IconCircle.js';
import Row from '../Row.js';

const TopicCard = ({ icon, tone, title, children }) => (
  <Card>
    <Row>
      <IconCircle icon={icon} tone={tone} />
      <AppText role="heading" aria-level={2} variant="heading" style={styles.title}>
        {title}
      </AppText>
    </Row>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  title: { flex: 1 },
});

export default TopicCard;
