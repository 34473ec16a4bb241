const { AndroidConfig, withAndroidManifest, withGradleProperties } = require('expo/config-plugins');

const withSourceFile = require('./withSourceFile');

// The default of 6 MB would fill at some thousands of bin entries and remembered dates.
const ASYNC_STORAGE_MB = '200';

const domains = ['root', 'file', 'database', 'sharedpref'].flatMap((name) => [name, `device_${name}`]);
const excludeAll = [...domains, 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

// From Android 12, a transfer to a new phone ignores `allowBackup`.
const extractionRules = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${excludeAll}
  </cloud-backup>
  <device-transfer>
${excludeAll}
  </device-transfer>
</data-extraction-rules>
`;

/**
 * Keeps the bin and the vault on this phone, and makes uninstalling offer to keep them.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) => {
  config = withSourceFile(config, { path: 'main/res/xml/data_extraction_rules.xml', text: extractionRules });
  config = withAndroidManifest(config, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:dataExtractionRules': '@xml/data_extraction_rules',
      'android:hasFragileUserData': 'true',
    });
    return mod;
  });
  return withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      ASYNC_STORAGE_MB,
    );
    return mod;
  });
};
