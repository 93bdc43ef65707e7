import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TOUCH_TARGET } from '../../constants/theme.js';
import { joinDetails } from '../../utils/format.js';
import AppText from '../AppText.js';
import Icon from '../Icon.js';
import ListRow from '../ListRow.js';
import Row from '../Row.js';
import Tappable from '../Tappable.js';
import UploadBadge from '../UploadBadge.js';
import { GIVEN_TONE, lookOf, MEDICINE_LOOK } from './look.js';
import { useLogDose } from './useLogDose.js';

const TICKS = {
  open: { name: 'radio-button-unchecked', tone: 'border' },
  given: { name: 'check-circle', tone: GIVEN_TONE },
  asNeeded: { name: 'add-circle-outline', tone: MEDICINE_LOOK.tone },
};

/** A medicine with its tick. `status` is 'open', 'given' or 'asNeeded'. */
const DoseRow = ({ medicine, plannedTime, status, position, lines, lastDose, onOpen }) => {
  const { t } = useTranslation();
  const handleTick = useLogDose(medicine, plannedTime);
  const spokenName = [medicine.name, position].filter(Boolean).join(', ');

  return (
    <Row gap="xs">
      <ListRow
        {...lookOf(medicine)}
        title={
          <>
            {medicine.name}
            {Boolean(medicine.dose) && <AppText tone="muted"> ({medicine.dose})</AppText>}
          </>
        }
        detail={joinDetails(position, lines.join('\n'))}
        trailing={null}
        style={styles.medicine}
        onPress={onOpen && (() => onOpen(medicine))}
      >
        {lastDose && (
          <Row>
            <UploadBadge record={lastDose} />
          </Row>
        )}
      </ListRow>
      <Tappable
        aria-label={t(`medicines.tick.${status}`, { medicine: spokenName })}
        style={styles.tick}
        onPress={handleTick}
      >
        <Icon {...TICKS[status]} size={36} />
      </Tappable>
    </Row>
  );
};

const styles = StyleSheet.create({
  medicine: { flex: 1 },
  tick: {
    alignItems: 'center',
    alignSelf: 'stretch',
    justifyContent: 'center',
    width: TOUCH_TARGET,
  },
});

export default DoseRow;
