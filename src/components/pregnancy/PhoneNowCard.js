import { StyleSheet } from 'react-native';

import { SPACE } from '../../constants/theme.js';
import { useAnnouncement } from '../../context/useAnnouncement.js';
import { useTone } from '../../context/usePalette.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import Heading from '../Heading.js';
import MaternityCall from './MaternityCall.js';

/** A reason to phone, with the maternity unit's number. Short, so that a timer still fits below. */
const PhoneNowCard = ({ title, text, ...cardProps }) => {
  const { ink } = useTone('danger');

  useAnnouncement(cardProps.role === 'alert' && title);

  return (
    <Card style={[styles.card, { borderColor: ink }]} {...cardProps}>
      <Heading tone="danger">{title}</Heading>
      <AppText>{text}</AppText>
      <MaternityCall />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, borderWidth: 2 },
});

export default PhoneNowCard;
