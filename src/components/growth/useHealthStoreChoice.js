import { usePreference } from '../../context/PreferencesContext.js';
import { useAccount } from '../../context/SessionContext.js';

/** Whether this user has chosen to copy measurements. It does not pass to the phone's next user. */
export const useHealthStoreChoice = () => {
  const { user } = useAccount();
  const [choice, setChoice] = usePreference('healthStore');

  // A new object each time, so that choosing again after a refusal starts the copying afresh.
  return [
    choice?.userId === user.id ? choice : null,
    (isOn) => setChoice(isOn ? { userId: user.id } : null),
  ];
};
