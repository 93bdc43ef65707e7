import { lightFormat } from 'date-fns/lightFormat';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import WrenMark from '../../src/components/WrenMark.js';
import { RADIUS, SPACE } from '../../src/constants/theme.js';
import { dismissNotification, openNotification } from '../services/local/notifications.js';
import { palette, PANEL_WIDTH } from './look.js';
import { Action, Label } from './parts.js';

const NotificationBanner = ({ notification }) => {
  const { top } = useSafeAreaInsets();

  return (
    <View role="status" aria-label="Notification" style={[styles.banner, { marginTop: top }]}>
      <Pressable
        role="button"
        style={styles.message}
        onPress={() => openNotification(notification)}
      >
        <WrenMark size={36} />
        <View style={styles.text}>
          <Label type="caption" muted>
            Lullwren · {lightFormat(notification.at, 'HH:mm')}
          </Label>
          <Label type="detail">{notification.text}</Label>
        </View>
      </Pressable>
      <Action label="Clear" onPress={() => dismissNotification(notification)} />
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: SPACE.sm,
    alignSelf: 'center',
    width: '96%',
    maxWidth: PANEL_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
    boxShadow: palette.shadow,
  },
  message: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  text: { flex: 1 },
});

export default NotificationBanner;
