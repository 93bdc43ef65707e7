import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { UNIT_CHOICES } from '../../../rules/units/index.js';
import { usePreference } from '../../context/PreferencesContext.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import Choices from '../Choices.js';
import Row from '../Row.js';
import Section from '../Section.js';

const THEMES = ['system', 'light', 'dark'];

const DisplaySettings = () => {
  const { t } = useTranslation();
  const [theme, setTheme] = usePreference('theme');
  const [units, setUnits] = usePreference('units');

  return (
    <Section title={t('settings.display')}>
      <Card>
        <Choices
          label={t('settings.theme')}
          options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
          value={theme}
          onChange={setTheme}
        />
        {Object.entries(UNIT_CHOICES).map(([quantity, choices]) => (
          <Row key={quantity} spread wrap>
            <AppText variant="strong">{t(`settings.units.${quantity}`)}</AppText>
            <View style={styles.units}>
              <Choices
                label={t(`settings.units.${quantity}`)}
                options={choices.map((value) => ({ value, label: value }))}
                value={units[quantity]}
                onChange={(unit) => setUnits({ ...units, [quantity]: unit })}
              />
            </View>
          </Row>
        ))}
      </Card>
    </Section>
  );
};

const styles = StyleSheet.create({
  units: { minWidth: 160 },
});

export default DisplaySettings;
