import { StyleSheet } from 'react-native';

import { SPACE } from '../constants/theme.js';
import AppText from './AppText.js';
import Card from './Card.js';
import Heading from './Heading.js';
import IconCircle from './IconCircle.js';
import WrenMark from './WrenMark.js';

/** Stands where content would, and says what to do next. Without an icon it shows the wren. */
const MessageCard = ({ icon, tone, title, text, children }) => (
  <Card style={styles.card}>
    {icon ? <IconCircle icon={icon} tone={tone} size={64} /> : <WrenMark size={96} />}
    <Heading centred>{title}</Heading>
    <AppText tone="muted" centred>
      {text}
    </AppText>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: SPACE.xl },
});

export default MessageCard;
