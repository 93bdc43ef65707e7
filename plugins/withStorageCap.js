const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY = 'AsyncStorage_db_size_in_MB';

/** On Android, async-storage stops at 6 MB unless this property says otherwise. */
const withStorageCap = (config, { megabytes }) =>
  withGradleProperties(config, (gradle) => ({
    ...gradle,
    modResults: [
      ...gradle.modResults.filter(({ key }) => key !== PROPERTY),
      { type: 'property', key: PROPERTY, value: String(megabytes) },
    ],
  }));

module.exports = withStorageCap;
