import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '../../constants/theme.js';
import { useOwnNumbers } from '../../context/EmergencyContext.js';
import { takeBackButton } from '../../context/useBackButton.js';
import AppButton from '../AppButton.js';
import CallRow from '../emergency/CallRow.js';
import EmergencyNumbers from '../emergency/EmergencyNumbers.js';
import Intro from '../Intro.js';
import RowGroup from '../RowGroup.js';
import Backdrop from './Backdrop.js';
import Header from './Header.js';
import SosButton from './SosButton.js';

const Emergency = ({ onBack }) => {
  const { t } = useTranslation();
  const ownNumbers = useOwnNumbers();

  return (
    <>
      <Header title={t('emergency.title')} onBack={onBack} />
      <ScrollView contentContainerStyle={styles.content}>
        <EmergencyNumbers>
          {ownNumbers.length > 0 && (
            <RowGroup>
              {ownNumbers.map(({ id, label, number }) => (
                <CallRow key={id} label={label} number={number} />
              ))}
            </RowGroup>
          )}
        </EmergencyNumbers>
      </ScrollView>
    </>
  );
};

/** Stands in for the app while it is locked or has failed. Emergency works without a navigator. */
const Interruption = ({ reason, onContinue }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [showsEmergency, setShowsEmergency] = useState(false);
  const words = (part) => t(`interruptions.${reason}.${part}`);

  // Left alone, Android's back button would close the screens that are hidden behind this one.
  useEffect(
    () => takeBackButton(() => (showsEmergency ? setShowsEmergency(false) : BackHandler.exitApp())),
    [showsEmergency],
  );

  return (
    <Backdrop style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      {showsEmergency ? (
        <Emergency onBack={() => setShowsEmergency(false)} />
      ) : (
        <>
          <Header>
            <SosButton onPress={() => setShowsEmergency(true)} />
          </Header>
          <ScrollView contentContainerStyle={styles.content}>
            <Intro
              icon={reason === 'lock' ? 'lock' : undefined}
              title={words('title')}
              text={words('text')}
            />
            <AppButton label={words('action')} onPress={onContinue} />
          </ScrollView>
        </>
      )}
    </Backdrop>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.md, padding: SPACE.lg },
});

export default Interruption;
