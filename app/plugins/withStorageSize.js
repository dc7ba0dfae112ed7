const { withGradleProperties } = require('expo/config-plugins');

const key = 'AsyncStorage_db_size_in_MB';

/** Android caps AsyncStorage at 6 MB, about 5,000 documents. This is a ceiling, and reserves nothing. */
module.exports = config =>
  withGradleProperties(config, gradle => ({
    ...gradle,
    modResults: [
      ...gradle.modResults.filter(item => item.key !== key),
      { type: 'property', key, value: '1024' },
    ],
  }));
