/** Package names of each navigation app, current one first. */
export const NAVIGATION_APP_PACKAGES = {
  kakaonavi: ["com.locnall.KimGiSa"],
  tmap: ["com.skt.tmap.ku", "com.skt.skaf.l001mtm091"],
  naver: ["com.nhn.android.nmap"],
  kakaomap: ["net.daum.android.map"]
};

export const NAVIGATION_APP_IDS = Object.keys(NAVIGATION_APP_PACKAGES);

export function isNavigationPackage(packageName) {
  return Object.values(NAVIGATION_APP_PACKAGES).flat().includes(packageName);
}

/** Resolves to the installed package name of `navApp`, or null. */
export async function findInstalledPackage(device, navApp) {
  for (const packageName of NAVIGATION_APP_PACKAGES[navApp]) {
    if (await device.isAppInstalled(packageName)) return packageName;
  }
  return null;
}
