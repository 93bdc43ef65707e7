import { StyleSheet } from 'react-native';

import { SPACE } from '../../constants/theme.js';
import { useRecentRecords } from '../../context/useRecords.js';
import Card from '../Card.js';
import Heading from '../Heading.js';
import DoseRow from './DoseRow.js';
import { useDoseRows } from './useDoseRows.js';

const isIdle = ({ status, lastDose }) => status === 'asNeeded' && !lastDose;

/** The doses to tick off. `hidesIdle` leaves out as-needed medicines that nobody gave lately. */
const DosesCard = ({ title, childId, medicines, hidesIdle = false, onOpen }) => {
  const doses = useRecentRecords('medDose', childId);
  const rows = useDoseRows(medicines, doses).filter((row) => !(hidesIdle && isIdle(row)));

  if (rows.length === 0) return null;

  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <Heading>{title}</Heading>
      {rows.map((row) => (
        <DoseRow key={`${row.medicine.id} ${row.plannedTime}`} {...row} onOpen={onOpen} />
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: SPACE.sm, paddingRight: SPACE.sm },
});

export default DosesCard;
