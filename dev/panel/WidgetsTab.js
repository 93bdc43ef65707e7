import { format } from 'date-fns/format';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import WrenMark from '../../src/components/WrenMark.js';
import { RADIUS, SPACE } from '../../src/constants/theme.js';
import { usePhoneState, useTickingNow } from './hooks.js';
import { GLASS, palette } from './look.js';
import { Label } from './parts.js';
import { clockText, lastFeedTexts, liveFeedTexts, nextFeedTexts } from './widgetTexts.js';

const { breast, primary, sleep, teal } = palette.tones;

const Wallpaper = ({ name, colors, children }) => (
  <View role="group" aria-label={name} style={styles.frame}>
    <Label type="label" muted>
      {name}
    </Label>
    <LinearGradient colors={colors} style={styles.wallpaper}>
      {children}
    </LinearGradient>
  </View>
);

const Widget = ({ title, value, detail, backgroundColor }) => (
  <View style={[styles.widget, { backgroundColor }]}>
    <Label type="caption" numberOfLines={1}>
      {title}
    </Label>
    <Label type="heading">{value}</Label>
    <Label type="caption">{detail}</Label>
  </View>
);

const WidgetRows = ({ glances, colors }) =>
  glances.map((glance) => (
    <View key={glance.childId} style={styles.row}>
      <Widget {...lastFeedTexts(glance)} backgroundColor={colors[0]} />
      <Widget {...nextFeedTexts(glance)} backgroundColor={colors[1]} />
    </View>
  ));

const LiveFeed = ({ title, value, detail }) => (
  <View role="timer" aria-label="Live activity" style={styles.liveFeed}>
    <WrenMark size={44} />
    <View style={styles.liveText}>
      <Label type="label">{title}</Label>
      <Label type="detail" muted>
        {detail}
      </Label>
    </View>
    <Label type="display" style={styles.elapsed}>
      {value}
    </Label>
  </View>
);

const WidgetsTab = () => {
  const { widgets, liveActivity } = usePhoneState();
  const now = useTickingNow();

  return (
    <>
      <Wallpaper name="Lock screen" colors={[sleep.fill, breast.soft]}>
        <View style={styles.clock}>
          <Label type="strong">{format(now, 'EEEE d MMMM')}</Label>
          <Label style={styles.time}>{clockText(now)}</Label>
        </View>
        <WidgetRows glances={widgets} colors={[GLASS, GLASS]} />
        {liveActivity.map((feed) => (
          <LiveFeed key={feed.id} {...liveFeedTexts(feed, now)} />
        ))}
      </Wallpaper>
      <Wallpaper name="Home screen" colors={[teal.soft, sleep.soft]}>
        <WidgetRows glances={widgets} colors={[breast.fill, primary.fill]} />
        <View style={styles.app}>
          <View style={styles.appIcon}>
            <WrenMark size={48} />
          </View>
          <Label type="caption">Lullwren</Label>
        </View>
      </Wallpaper>
    </>
  );
};

const styles = StyleSheet.create({
  frame: { gap: SPACE.sm },
  wallpaper: { gap: SPACE.md, padding: SPACE.lg, borderRadius: RADIUS.sheet },
  clock: { alignItems: 'center', paddingTop: SPACE.md },
  time: { fontSize: 72, lineHeight: 80, fontWeight: '600' },
  row: { flexDirection: 'row', gap: SPACE.md },
  widget: { flex: 1, gap: 2, padding: SPACE.md, borderRadius: RADIUS.tile },
  liveFeed: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    marginTop: SPACE.xl,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    backgroundColor: palette.inset,
  },
  liveText: { flex: 1 },
  elapsed: { color: breast.ink, fontVariant: ['tabular-nums'] },
  app: { alignSelf: 'flex-start', alignItems: 'center', gap: SPACE.xs },
  appIcon: { padding: 6, borderRadius: 14, backgroundColor: sleep.fill },
});

export default WidgetsTab;
