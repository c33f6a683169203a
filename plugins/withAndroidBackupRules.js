// @ts-check
const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

// Another phone cannot decrypt secure storage. With no <include> rule, all else is backed up.
const EXCLUDE_SECURE_STORE = '<exclude domain="sharedpref" path="SecureStore.xml" />';

const RULE_FILES = {
  // Android 11 and earlier.
  backup_rules: `<full-backup-content>${EXCLUDE_SECURE_STORE}</full-backup-content>`,
  // Android 12 and later.
  data_extraction_rules: `<data-extraction-rules>
  <cloud-backup>${EXCLUDE_SECURE_STORE}</cloud-backup>
  <device-transfer>${EXCLUDE_SECURE_STORE}</device-transfer>
</data-extraction-rules>`,
};

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withRuleFiles = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(directory, { recursive: true });
      for (const [name, xml] of Object.entries(RULE_FILES)) {
        await writeFile(path.join(directory, `${name}.xml`), `${xml}\n`);
      }
      return modConfig;
    },
  ]);

/**
 * Includes the AsyncStorage database in Android's device backups, and leaves out secure storage.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAndroidManifest(withRuleFiles(config), (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return manifestConfig;
  });
