import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ListRow from '../ListRow.js';

const LOOK = {
  signOut: { icon: 'logout', tone: 'neutral' },
  signOutEverywhere: { icon: 'devices', tone: 'neutral' },
  leaveHousehold: { icon: 'door-open', tone: 'neutral' },
  deleteHousehold: { icon: 'delete-outline', tone: 'danger' },
  deleteAccount: { icon: 'person-remove', tone: 'danger' },
};

/** Leads to the sheet that explains one way of going, before anything happens. */
const PartingRow = ({ way }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      {...LOOK[way]}
      title={t(`parting.${way}.title`)}
      onPress={() => navigation.navigate('Parting', { way })}
    />
  );
};

export default PartingRow;
