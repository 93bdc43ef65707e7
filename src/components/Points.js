import { StyleSheet, View } from 'react-native';

import { SPACE } from '../constants/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Row from './Row.js';

/** A list whose points each open with the `icon`, or else with a bullet. */
const Points = ({ points, icon, tone }) => (
  <View role="list" style={styles.list}>
    {points.map((point) => (
      <Row key={point} role="listitem" gap={icon ? 'md' : 'sm'} style={styles.point}>
        {icon ? (
          <Icon name={icon} tone={tone} size={18} style={styles.icon} />
        ) : (
          <AppText aria-hidden tone={tone}>
            •
          </AppText>
        )}
        <AppText style={styles.text}>{point}</AppText>
      </Row>
    ))}
  </View>
);

const styles = StyleSheet.create({
  list: { gap: SPACE.md },
  point: { alignItems: 'flex-start' },
  icon: { marginTop: 3 },
  text: { flex: 1 },
});

export default Points;
