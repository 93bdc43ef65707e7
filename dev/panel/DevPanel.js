import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { SPACE } from '../../src/constants/theme.js';
import ActivityTab from './ActivityTab.js';
import LoginsTab from './LoginsTab.js';
import { palette, PANEL_WIDTH } from './look.js';
import MailTab from './MailTab.js';
import { Action, Label, Segments } from './parts.js';
import PhoneTab from './PhoneTab.js';
import WidgetsTab from './WidgetsTab.js';

const TABS = {
  Logins: LoginsTab,
  Mail: MailTab,
  Phone: PhoneTab,
  Activity: ActivityTab,
  Widgets: WidgetsTab,
};
const TAB_LABELS = Object.fromEntries(Object.keys(TABS).map((name) => [name, name]));

const DevPanel = ({ services, onRestart, onClose }) => {
  const [tabName, setTabName] = useState('Logins');
  const Tab = TABS[tabName];

  return (
    <SafeAreaView role="region" aria-label="Dev panel" style={styles.panel}>
      <View style={styles.header}>
        <View style={styles.titleRow}>
          <Label type="title">Dev panel</Label>
          <Action label="Back to the app" onPress={onClose} />
        </View>
        <Segments name="Section" options={TAB_LABELS} value={tabName} onChange={setTabName} />
      </View>
      <ScrollView contentContainerStyle={styles.content}>
        <Tab services={services} onRestart={onRestart} />
      </ScrollView>
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  // In a wide window it stands beside the app.
  panel: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: '100%',
    maxWidth: PANEL_WIDTH,
    backgroundColor: palette.inset,
  },
  header: { gap: SPACE.md, padding: SPACE.lg },
  titleRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  content: { gap: SPACE.lg, padding: SPACE.lg, paddingTop: 0 },
});

export default DevPanel;
