// Generates the iOS and Android projects, checks their configuration, and deletes them again.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';

import { LANGUAGES } from '@/constants/languages';

const APP_GROUP = /<string>group\.app\.paytide<\/string>/;
const WIDGET_MODULE_DIRECTORY = 'modules/paytide-widgets/android/src/main';

const readText = (path: string) => readFileSync(path, 'utf8');

function checkIosProject(): void {
  const infoPlist = readText('ios/Paytide/Info.plist');
  assert.match(infoPlist, /<string>paytide<\/string>/);
  assert.match(infoPlist, /RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/);
  assert.doesNotMatch(infoPlist, /NSCameraUsage|NSMicrophoneUsage|remote-notification/);

  for (const target of ['Paytide', 'ExpoWidgetsTarget']) {
    const entitlements = readText(`ios/${target}/${target}.entitlements`);
    assert.match(entitlements, APP_GROUP);
    assert.doesNotMatch(entitlements, /aps-environment/);
  }
  assert.match(readText('ios/ExpoWidgetsTarget/EarningsWidget.swift'), /\[\.systemSmall\]/);
  assert.match(readText('ios/ExpoWidgetsTarget/PaydayWidget.swift'), /\[\.systemMedium\]/);

  const permissionTexts = LANGUAGES.map((language) => {
    assert.match(infoPlist, new RegExp(`<string>${language}</string>`));
    const strings = readText(`ios/Paytide/Supporting/${language}.lproj/InfoPlist.strings`);
    assert.match(strings, /NSPhotoLibraryUsageDescription/);
    return strings;
  });
  assert.equal(new Set(permissionTexts).size, LANGUAGES.length);
}

function checkAndroidProject(): void {
  const manifest = readText('android/app/src/main/AndroidManifest.xml');
  assert.match(manifest, /android:scheme="paytide"/);
  assert.match(manifest, /android:allowBackup="true"/);
  for (const permission of ['CAMERA', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW']) {
    assert.match(manifest, new RegExp(`permission\\.${permission}" tools:node="remove"`));
  }
  for (const name of ['backup_rules', 'data_extraction_rules']) {
    assert.match(manifest, new RegExp(`"@xml/${name}"`));
    assert.match(
      readText(`android/app/src/main/res/xml/${name}.xml`),
      /exclude domain="file" path="images"/,
    );
  }
  assert.match(readText('android/gradle.properties'), /AsyncStorage_db_size_in_MB=512/);

  assert.match(
    execSync('npx expo-modules-autolinking resolve -p android --json').toString(),
    /PaytideWidgetsModule/,
  );
  assert.match(
    readText(`${WIDGET_MODULE_DIRECTORY}/AndroidManifest.xml`),
    /EarningsWidgetProvider[^]*PaydayWidgetProvider/,
  );
  for (const language of LANGUAGES) {
    assert.match(
      readText('android/app/src/main/res/xml/locales_config.xml'),
      new RegExp(`"${language}"`),
    );
    const valuesDirectory = language === 'en' ? 'values' : `values-${language}`;
    assert.match(
      readText(`${WIDGET_MODULE_DIRECTORY}/res/${valuesDirectory}/strings.xml`),
      /widget_set_up/,
    );
  }
}

assert.ok(
  !existsSync('ios') && !existsSync('android'),
  'Delete ios/ and android/ before this check',
);

// Prebuild adds scripts to package.json.
const packageJson = readText('package.json');
try {
  execSync('npx expo prebuild --no-install', { stdio: 'inherit' });
  checkIosProject();
  checkAndroidProject();
  console.log('Both native projects are configured as expected.');
} finally {
  writeFileSync('package.json', packageJson);
  for (const directory of ['ios', 'android']) rmSync(directory, { recursive: true, force: true });
}
