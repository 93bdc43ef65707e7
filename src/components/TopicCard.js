import { StyleSheet } from 'react-native';

import AppText from './AppText.js';
import Card from './Card.js';
import Heading from './Heading.js';
import IconCircle from './IconCircle.js';
import Points from './Points.js';
import Row from './Row.js';

/** A card to read: an icon and a heading over a text, a list of `points`, or both. */
const TopicCard = ({ icon, tone, title, text, points, children, ...cardProps }) => (
  <Card {...cardProps}>
    <Row>
      <IconCircle icon={icon} tone={tone} />
      <Heading style={styles.title}>{title}</Heading>
    </Row>
    {Boolean(text) && <AppText>{text}</AppText>}
    {points && <Points points={points} tone={tone} />}
    {children}
  </Card>
);

const styles = StyleSheet.create({
  title: { flex: 1 },
});

export default TopicCard;
