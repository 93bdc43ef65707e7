/**
 * @typedef {object} Biometrics
 * @property {(prompt: string) => Promise<'unlocked' | 'refused' | 'unavailable'>} authenticate
 *   Falls back to the phone's passcode. 'unavailable' means that the phone has no lock at all.
 * @property {(isHidden: boolean) => Promise<void>} hideInAppSwitcher
 *   On Android this blocks screenshots too.
 */
