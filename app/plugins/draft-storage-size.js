const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';
const MEGABYTES = 512;

/** On Android AsyncStorage refuses writes past 6 MB in all, and drafts are kept until deleted. */
module.exports = (config) =>
  withGradleProperties(config, (withProperties) => {
    withProperties.modResults = [
      ...withProperties.modResults.filter(({ key }) => key !== KEY),
      { type: 'property', key: KEY, value: String(MEGABYTES) },
    ];
    return withProperties;
  });
