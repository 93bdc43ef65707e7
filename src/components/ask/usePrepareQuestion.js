import { useEffect } from 'react';

import { createNameFinder } from '../../../rules/ask/names.js';
import { prepareQuestion } from '../../../rules/ask/request.js';
import { DAY, MINUTE, SECOND, WEEK_DAYS } from '../../../rules/time/index.js';
import { findWarning } from '../../../rules/warnings/index.js';
import { useChild } from '../../context/ChildContext.js';
import { useFormat } from '../../context/FormatContext.js';
import { useTimeZone } from '../../context/PhoneContext.js';
import { useAccount } from '../../context/SessionContext.js';
import { useStore } from '../../context/useRecords.js';
import { guides } from '../../data/guides/index.js';
import { searchGuides, usePreparedSearch } from '../guides/library.js';

const findNames = createNameFinder(guides);

/** Gives `prepareQuestion` with this household filled in, as it stands when the question is asked. */
export const usePrepareQuestion = () => {
  const store = useStore();
  const { user, household } = useAccount();
  const selectedChild = useChild();
  const timeZone = useTimeZone();
  const { units } = useFormat();

  usePreparedSearch();

  // The first check compiles its tables, which an urgent question should not have to wait for.
  useEffect(() => {
    const timer = setTimeout(() => findWarning(''), SECOND / 2);
    return () => clearTimeout(timer);
  }, []);

  return (typed) => {
    // History counts a running timer to the last whole minute, and the figures must agree.
    const now = Math.floor(Date.now() / MINUTE) * MINUTE;

    return prepareQuestion(typed, {
      findNames,
      searchGuides,
      people: {
        children: store.list({ kind: 'child' }),
        contacts: store.list({ kind: 'emergencyContact' }),
        members: household.members,
      },
      events: store.list({ kind: 'careEvent', from: now - (WEEK_DAYS + 2) * DAY }),
      selectedChild,
      userId: user.id,
      country: household.country,
      volumeUnit: units.volume,
      now,
      timeZone,
    });
  };
};
