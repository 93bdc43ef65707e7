import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { PaperProvider, Portal } from 'react-native-paper';

import { THEMES } from '../../constants/theme.js';
import { FeedbackContext } from '../../context/FeedbackContext.js';
import { FormatProvider } from '../../context/FormatContext.js';
import { PhoneProvider } from '../../context/PhoneContext.js';
import { PreferencesContext, usePreference } from '../../context/PreferencesContext.js';
import { ServicesContext } from '../../context/ServicesContext.js';
import { createFeedback } from '../../services/feedback.js';
import Icon from '../Icon.js';
import FeedbackHost from './FeedbackHost.js';
import PhoneColumn from './PhoneColumn.js';

const PAPER_SETTINGS = { icon: (iconProps) => <Icon {...iconProps} /> };

const Look = ({ children }) => {
  const systemScheme = useColorScheme();
  const [chosenScheme] = usePreference('theme');
  const theme = THEMES[chosenScheme] ?? THEMES[systemScheme] ?? THEMES.light;
  const barStyle = theme.dark ? 'light' : 'dark';

  // The phone's own sheets, pickers and prompts follow the choice too.
  useEffect(() => {
    if (Platform.OS === 'web') return;
    Appearance.setColorScheme(chosenScheme in THEMES ? chosenScheme : 'unspecified');
  }, [chosenScheme]);

  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      <StatusBar style={barStyle} />
      <NavigationBar style={barStyle} />
      <PhoneColumn>
        <Portal.Host>{children}</Portal.Host>
        <FeedbackHost />
      </PhoneColumn>
    </PaperProvider>
  );
};

/** Everything that screens rely on whether or not anyone is signed in. */
const AppProviders = ({ services, preferences, children }) => {
  const [feedback] = useState(createFeedback);

  return (
    <ServicesContext value={services}>
      <FeedbackContext value={feedback}>
        <PreferencesContext value={preferences}>
          <PhoneProvider>
            <FormatProvider>
              <Look>{children}</Look>
            </FormatProvider>
          </PhoneProvider>
        </PreferencesContext>
      </FeedbackContext>
    </ServicesContext>
  );
};

export default AppProviders;
