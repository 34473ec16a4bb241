const withSourceFile = require('./withSourceFile');

const developmentOnly = ['INTERNET', 'ACCESS_NETWORK_STATE', 'SYSTEM_ALERT_WINDOW'];

const manifest = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
${developmentOnly.map((name) => `  <uses-permission android:name="android.permission.${name}" tools:node="remove" />`).join('\n')}
</manifest>
`;

/**
 * Takes the network away from the release build alone. `blockedPermissions` would also cut a development
 * build off from Metro.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) => withSourceFile(config, { path: 'release/AndroidManifest.xml', text: manifest });
