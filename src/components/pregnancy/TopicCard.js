import { StyleSheet } from 'react-native';

import AppText from '../AppText.js';
import Card from '../Card.js';
import IconCircle from '../IconCircle.js';
import Row from '../Row.js';

/** A card to read: an icon and a heading over a text, a list of `points`, or both. */
const TopicCard = ({ icon, tone, title, text, points = [], children }) => (
  <Card>
    <Row>
      <IconCircle icon={icon} tone={tone} />
      <AppText role="heading" aria-level={2} variant="heading" style={styles.text}>
        {title}
      </AppText>
    </Row>
    {Boolean(text) && <AppText>{text}</AppText>}
    {points.map((point) => (
      <Row key={point} gap="sm" style={styles.point}>
        <AppText aria-hidden tone={tone}>
          •
        </AppText>
        <AppText style={styles.text}>{point}</AppText>
      </Row>
    ))}
    {children}
  </Card>
);

const styles = StyleSheet.create({
  point: { alignItems: 'flex-start' },
  text: { flex: 1 },
});

export default TopicCard;
