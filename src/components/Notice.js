import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE, TOUCH_TARGET } from '../constants/theme.js';
import { useAnnouncement } from '../context/useAnnouncement.js';
import { useTone } from '../context/usePalette.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Tappable from './Tappable.js';

/** A tinted remark: a state, a hint or an error. */
const Notice = ({ icon = 'info-outline', tone = 'primary', title, text, children, ...props }) => {
  const { soft } = useTone(tone);
  const Surface = props.onPress ? Tappable : View;
  const isAlert = props.role === 'alert';

  useAnnouncement(isAlert && (title ?? text));

  return (
    <Surface
      aria-live={isAlert ? undefined : 'polite'}
      style={[styles.notice, { backgroundColor: soft }]}
      {...props}
    >
      <Icon name={icon} tone={tone} size={20} style={styles.icon} />
      <View style={styles.text}>
        {Boolean(title) && (
          <AppText variant="label" tone={tone}>
            {title}
          </AppText>
        )}
        {Boolean(text) && <AppText variant="detail">{text}</AppText>}
        {children}
      </View>
      {props.onPress && <Icon name="chevron-right" tone={tone} />}
    </Surface>
  );
};

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.md,
    paddingVertical: 14,
    borderRadius: RADIUS.row,
  },
  icon: { alignSelf: 'flex-start' },
  text: { flex: 1, gap: SPACE.xs },
});

export default Notice;
