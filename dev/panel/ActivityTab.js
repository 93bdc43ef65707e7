import { sort } from 'd3-array';
import { format } from 'date-fns/format';

import { joinDetails } from '../../src/utils/format.js';
import { usePhoneState } from './hooks.js';
import { Lines } from './parts.js';

const describeReminder = ({ at, text }) => ({
  title: format(at, 'EEE d MMM yyyy, HH:mm'),
  detail: text,
});

const describeSample = ({ date, weightG, lengthMm }) => ({
  title: date,
  detail: joinDetails(weightG && `${weightG} g`, lengthMm && `${lengthMm} mm`),
});

const ActivityTab = () => {
  const { openedLinks, shared, healthSamples, scheduledNotifications } = usePhoneState();
  const handedOver = [...openedLinks, ...shared.map(({ name, text }) => name ?? text)];

  return (
    <>
      <Lines
        title="Calls, links and shares"
        lines={handedOver.map((detail) => ({ detail }))}
        emptyText="Nothing has left the app."
      />
      <Lines
        title="Health store"
        lines={healthSamples.map(describeSample)}
        emptyText="No measurement has been written."
      />
      <Lines
        title="Scheduled notifications"
        lines={sort(scheduledNotifications, ({ at }) => at).map(describeReminder)}
        emptyText="None is scheduled."
      />
    </>
  );
};

export default ActivityTab;
