// Permissions that Expo's template or a library adds and that no feature uses.
exports.blockedPermissions = [
  // The template and expo-file-system. Files go through the system picker and the share sheet.
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",

  // The template and expo-haptics. The app calls only performAndroidHapticsAsync.
  "android.permission.VIBRATE",

  // expo-network, for the IP address.
  "android.permission.ACCESS_WIFI_STATE",

  // androidx.biometric, from expo-secure-store and Credential Manager.
  "android.permission.USE_BIOMETRIC",
  "android.permission.USE_FINGERPRINT",

  // expo-notifications, for scheduled and push notifications, and its install referrer library.
  "android.permission.RECEIVE_BOOT_COMPLETED",
  "com.google.android.c2dm.permission.RECEIVE",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",

  // ShortcutBadger, from expo-notifications, for badge counts.
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE"
];
