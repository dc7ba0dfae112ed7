const { existsSync } = require('node:fs');
const path = require('node:path');

// On EAS the files are secrets, whose paths arrive in these variables.
const files = {
  android: process.env.GOOGLE_SERVICES_JSON ?? './google-services.json',
  ios: process.env.GOOGLE_SERVICE_INFO_PLIST ?? './GoogleService-Info.plist',
};

const present = Object.values(files).every(file => existsSync(path.resolve(__dirname, '..', file)));

/** Null unless both are there: Firebase's config plugins stop the build when one is missing. */
module.exports = present ? files : null;
