import { StyleSheet, View } from 'react-native';

import { SPACE } from '../constants/theme.js';
import Heading from './Heading.js';
import Row from './Row.js';

const Section = ({ title, action, children }) => (
  <View style={styles.section}>
    <Row spread style={styles.heading}>
      <Heading style={styles.title}>{title}</Heading>
      {action}
    </Row>
    {children}
  </View>
);

const styles = StyleSheet.create({
  section: { gap: SPACE.md, marginTop: SPACE.sm },
  heading: { paddingLeft: SPACE.xs },
  title: { flexShrink: 1 },
});

export default Section;
