import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from 'expo/config-plugins';

// Android skips the whole Auto Backup above 25 MB, which images would soon exceed.
const EXCLUSIONS =
  '<exclude domain="file" path="images" /><exclude domain="sharedpref" path="paytide_widgets.xml" />';

const RULE_FILES = [
  {
    attribute: 'android:fullBackupContent',
    name: 'backup_rules',
    xml: `<full-backup-content>${EXCLUSIONS}</full-backup-content>`,
  },
  {
    attribute: 'android:dataExtractionRules',
    name: 'data_extraction_rules',
    xml: `<data-extraction-rules><cloud-backup>${EXCLUSIONS}</cloud-backup></data-extraction-rules>`,
  },
];

const withRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const outputDirectory = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      mkdirSync(outputDirectory, { recursive: true });
      for (const { name, xml } of RULE_FILES)
        writeFileSync(
          path.join(outputDirectory, `${name}.xml`),
          `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`,
        );
      return mod;
    },
  ]);

const withBackupRules: ConfigPlugin = (config) =>
  withAndroidManifest(withRuleFiles(config), (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const { attribute, name } of RULE_FILES) application.$[attribute] = `@xml/${name}`;
    return mod;
  });

export default withBackupRules;
