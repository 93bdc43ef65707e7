import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { SPACE } from '../constants/theme.js';
import Card from './Card.js';

/** A card of rows with a line between each. */
const RowGroup = ({ children, ...cardProps }) => (
  <Card style={styles.group} {...cardProps}>
    {Children.toArray(children).map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider />}
        {row}
      </Fragment>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  group: { gap: 0, paddingVertical: SPACE.xs },
});

export default RowGroup;
