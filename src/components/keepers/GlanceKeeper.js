import { useEffect } from 'react';

import { glanceAt, liveFeedsOf } from '../../../rules/care/glances.js';
import { isBorn } from '../../../rules/children/index.js';
import { useChildren } from '../../context/ChildContext.js';
import { useTimeZone } from '../../context/PhoneContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useNow } from '../../context/useClock.js';
import { useDeferredEntries } from '../../context/useRecords.js';

/** Tells a service of a list whenever that changes, and clears it when the household is left. */
const usePublishedList = (service, list) => {
  const json = JSON.stringify(list);

  useEffect(() => {
    service?.update(JSON.parse(json));
  }, [service, json]);

  useEffect(
    () => () => {
      service?.update([]);
    },
    [service],
  );
};

const Glances = ({ widgets, liveActivity }) => {
  const { children } = useChildren();
  const events = useDeferredEntries();
  const now = useNow();
  const timeZone = useTimeZone();
  const days = children.filter(isBorn).map((child) => ({ child, events, now, timeZone }));

  usePublishedList(widgets, days.map(glanceAt));
  usePublishedList(liveActivity, days.flatMap(liveFeedsOf));

  return null;
};

/** Keeps the widgets and the live activity up to date, where the phone has them. */
const GlanceKeeper = () => {
  const { widgets, liveActivity } = useServices();

  return widgets || liveActivity ? <Glances widgets={widgets} liveActivity={liveActivity} /> : null;
};

export default GlanceKeeper;
