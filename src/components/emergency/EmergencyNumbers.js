import { useTranslation } from 'react-i18next';

import { useEmergencyCountry } from '../../context/EmergencyContext.js';
import { ELSEWHERE, phoneLinesIn } from '../../data/phoneNumbers/index.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import CountryRow from '../CountryRow.js';
import Heading from '../Heading.js';
import RowGroup from '../RowGroup.js';
import Section from '../Section.js';
import CallButton from './CallButton.js';
import PublicLines from './PublicLines.js';

const ALWAYS_SHOWN = ['outOfHours', 'poison'];
const SHOWN_IF_KNOWN = ['crisis', 'violence', 'police', 'parents'];

/** Every public number for the country. `children` go straight after the ambulance. */
const EmergencyNumbers = ({ children }) => {
  const { t } = useTranslation();
  const { country, isTravelling, setCountry } = useEmergencyCountry();
  const lines = phoneLinesIn(country);
  const [, alternative] = lines.ambulance;
  const purposes = [...ALWAYS_SHOWN, ...SHOWN_IF_KNOWN.filter((name) => lines[name].length > 0)];

  return (
    <>
      <RowGroup>
        <CountryRow
          label={t(isTravelling ? 'emergency.travelling' : 'emergency.changeCountry')}
          country={country}
          onChange={setCountry}
        />
      </RowGroup>

      <Card>
        <Heading>{t('emergency.lifeAtRisk')}</Heading>
        <AppText tone="muted">{t('emergency.lifeAtRiskSigns')}</AppText>
        <CallButton purpose="ambulance" />
        {(alternative || country === ELSEWHERE) && (
          <AppText variant="detail" tone="muted" centred>
            {alternative ? t('emergency.alsoWorks', alternative) : t('emergency.outsideEu')}
          </AppText>
        )}
      </Card>

      {children}

      {purposes.map((purpose) => (
        <Section key={purpose} title={t(`emergency.section.${purpose}`)}>
          <RowGroup>
            <PublicLines country={country} purpose={purpose} />
          </RowGroup>
        </Section>
      ))}
    </>
  );
};

export default EmergencyNumbers;
