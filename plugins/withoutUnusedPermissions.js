const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Declared by ShortcutBadger, which expo-notifications calls only in `setBadgeCountAsync`. */
const BADGE_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** Expo's template declares the permission up to API level 32. expo-image-picker requests it only up to level 28. */
function limitStoragePermission(modConfig) {
  for (const { $: attributes } of modConfig.modResults.manifest['uses-permission']) {
    if (attributes['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE') {
      attributes['android:maxSdkVersion'] = '28';
      attributes['tools:replace'] = 'android:maxSdkVersion';
    }
  }
  return modConfig;
}

/** Removes the launchers' badge permissions, and the storage permission on Android 10 and later. */
module.exports = function withoutUnusedPermissions(config) {
  config = AndroidConfig.Permissions.withBlockedPermissions(config, BADGE_PERMISSIONS);
  return withAndroidManifest(config, limitStoragePermission);
};
