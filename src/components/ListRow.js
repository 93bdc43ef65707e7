import { StyleSheet, View } from 'react-native';

import { SPACE } from '../constants/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import IconCircle from './IconCircle.js';
import Tappable from './Tappable.js';

/** A row for a RowGroup. With `onPress` it ends in a chevron, unless `trailing` replaces that. */
const ListRow = ({ icon, tone, leading, title, detail, trailing, children, style, ...props }) => {
  const Surface = props.onPress ? Tappable : View;
  const chevron = props.onPress && <Icon name="chevron-right" tone="muted" />;

  return (
    <Surface style={[styles.row, style]} {...props}>
      {icon ? <IconCircle icon={icon} tone={tone} /> : leading}
      <View style={styles.text}>
        <AppText variant="strong">{title}</AppText>
        {Boolean(detail) && (
          <AppText variant="detail" tone="muted">
            {detail}
          </AppText>
        )}
        {children}
      </View>
      {trailing === undefined ? chevron : trailing}
    </Surface>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 60,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: 1 },
});

export default ListRow;
