const LIGHT_BACKGROUND = '#E6E6FA';
const DARK_BACKGROUND = '#16172A';

const FACE_ID_TEXT = 'Lullwren uses Face ID to keep your family’s entries private.';

// Whole paths, since dev/ uses this configuration from its own folder.
const asset = (name) => require.resolve(`./assets/${name}.png`);
const plugin = (name) => require.resolve(`./plugins/${name}.js`);

module.exports = {
  name: 'Lullwren',
  slug: 'lullwren',
  scheme: 'lullwren',
  version: require('./package.json').version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: asset('icon'),

  extra: {
    apiUrl: process.env.LULLWREN_API_URL,
    bugsnag: { apiKey: process.env.BUGSNAG_API_KEY },
  },

  ios: {
    bundleIdentifier: 'app.lullwren',
    config: { usesNonExemptEncryption: false },
  },

  android: {
    package: 'app.lullwren',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: asset('adaptive-foreground'),
      backgroundImage: asset('adaptive-background'),
      monochromeImage: asset('adaptive-monochrome'),
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // Libraries declare these, but the system's own pickers need none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },

  plugins: [
    'expo-font',
    // The text is English, so a phone set to Arabic must not swap Left and Right.
    ['expo-localization', { supportsRTL: false }],
    ['expo-navigation-bar', { enforceContrast: false }],
    'expo-web-browser',
    ['expo-secure-store', { faceIDPermission: FACE_ID_TEXT }],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_TEXT }],
    ['expo-notifications', { icon: asset('notification'), color: '#1F66B8' }],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Lullwren uses the camera to photograph documents for your child’s health record.',
        photosPermission:
          'Lullwren adds only the photos that you choose to your child’s health record.',
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: asset('splash'),
        imageWidth: 144,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: asset('splash'), backgroundColor: DARK_BACKGROUND },
      },
    ],
    [plugin('withStorageCap'), { megabytes: 512 }],
    plugin('withoutIosBackup'),
    plugin('withRequiredApiUrl'),
  ],
};
