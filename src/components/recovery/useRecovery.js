import { recoveryOn, recoveryProfileId } from '../../../rules/recovery/index.js';
import { useAccount } from '../../context/SessionContext.js';
import { useToday } from '../../context/useClock.js';
import { useRecord, useRecords } from '../../context/useRecords.js';

/** Where the user stands (`pregnancyWeek`, or `weeks` since a birth), and her `path`. */
export const useRecovery = () => {
  const profileId = recoveryProfileId(useAccount().user.id);
  const profile = useRecord('recoveryProfile', profileId);
  const situation = recoveryOn({ children: useRecords('child'), profile, date: useToday() });

  return {
    ...situation,
    isPregnant: situation.pregnancyWeek !== null,
    path: profile?.path ?? 'standard',
    profile,
    profileId,
  };
};
