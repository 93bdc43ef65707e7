import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../context/FormatContext.js';
import {
  describeAppointment,
  describeDates,
  describeUsualAge,
} from '../../utils/describeAppointment.js';
import AppText from '../AppText.js';
import ListRow from '../ListRow.js';
import Row from '../Row.js';
import UploadBadge from '../UploadBadge.js';

const LOOKS = {
  due: { icon: 'event-available', tone: 'primary' },
  upcoming: { icon: 'event', tone: 'sleep' },
  earlier: { icon: 'history', tone: 'amber' },
  closed: { icon: 'history', tone: 'neutral' },
  done: { icon: 'check', tone: 'nappy' },
  skipped: { icon: 'remove', tone: 'neutral' },
};

const AppointmentRow = ({ appointment }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { id, kind, childId, record, status } = appointment;
  const remark = record?.note || describeUsualAge(appointment);

  return (
    <ListRow
      {...LOOKS[status]}
      title={describeAppointment(appointment, { t })}
      detail={describeDates(appointment, { t, format })}
      onPress={() => navigation.navigate('Appointment', { kind, childId, id })}
    >
      {Boolean(remark) && (
        <AppText variant="caption" tone="muted" numberOfLines={4}>
          {remark}
        </AppText>
      )}
      {record && (
        <Row>
          <UploadBadge record={record} />
        </Row>
      )}
    </ListRow>
  );
};

export default AppointmentRow;
