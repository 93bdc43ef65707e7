import { StyleSheet, View } from 'react-native';

import AppText from '../AppText.js';
import Icon from '../Icon.js';
import Row from '../Row.js';

/** A coloured label over a title. `opens` adds the chevron of a card that can be tapped. */
const CardHeading = ({
  leading,
  label,
  title,
  detail,
  tone,
  variant = 'heading',
  opens = false,
}) => (
  <Row>
    {leading}
    <View style={styles.text}>
      <AppText variant="label" tone={tone}>
        {label}
      </AppText>
      <AppText variant={variant} {...(!opens && { role: 'heading', 'aria-level': 2 })}>
        {title}
      </AppText>
      {Boolean(detail) && (
        <AppText variant="detail" tone="muted">
          {detail}
        </AppText>
      )}
    </View>
    {opens && <Icon name="chevron-right" tone="muted" />}
  </Row>
);

const styles = StyleSheet.create({
  text: { flex: 1, gap: 2 },
});

export default CardHeading;
