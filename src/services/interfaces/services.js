/**
 * What an entry point hands to `<App services>`. Where an optional service is missing, its screen
 * says that it is unavailable.
 *
 * @typedef {object} Services
 * @property {string} apiUrl
 * @property {Storage} storage
 * @property {Secrets} secrets
 * @property {Network} network
 * @property {Haptics} haptics
 * @property {Links} links
 * @property {NotificationService} notifications
 * @property {Biometrics} biometrics
 * @property {Pickers} pickers
 * @property {Images} images
 * @property {Files} files
 * @property {Sharing} sharing
 * @property {Printing} printing
 * @property {SignInBrowser} signInBrowser
 * @property {KeepAwake} keepAwake
 * @property {Splash} splash
 * @property {Billing} [billing]
 * @property {HealthStore} [healthStore]
 * @property {Widgets} [widgets]
 * @property {LiveActivity} [liveActivity]
 * @property {CrashReports} [crashReports]
 */

/** @typedef {'granted' | 'denied' | 'undetermined'} Permission */
