// Checks the project that `expo prebuild --platform android` generates against the privacy rules.
const assert = require("node:assert/strict");
const fs = require("node:fs");
const path = require("node:path");

const { AndroidConfig, XML } = require("expo/config-plugins");

const { packages } = require("../package-lock.json");

const MAIN_DIRECTORY = "android/app/src/main";
const ACCESSIBILITY_CONFIG_PATH =
  "modules/rider-assistant/android/src/main/res/xml/rider_assistant_accessibility.xml";

// docs/device.md names the feature that uses each.
const EXPECTED_PERMISSIONS = [
  "ACCESS_COARSE_LOCATION",
  "ACCESS_FINE_LOCATION",
  "ACCESS_NETWORK_STATE",
  "FOREGROUND_SERVICE",
  "FOREGROUND_SERVICE_LOCATION",
  "FOREGROUND_SERVICE_SPECIAL_USE",
  "INTERNET",
  "MODIFY_AUDIO_SETTINGS",
  "POST_NOTIFICATIONS",
  "SYSTEM_ALERT_WINDOW",
  "WAKE_LOCK"
].map((name) => `android.permission.${name}`);

const resolvePath = (...segments) => path.resolve(__dirname, "..", ...segments);
const readXml = (...segments) => XML.readXMLAsync({ path: resolvePath(...segments) });

function readLibraryManifests() {
  const manifestPaths = [...Object.keys(packages), "modules/rider-assistant"]
    .map((directory) => resolvePath(directory, "android/src/main/AndroidManifest.xml"))
    .filter((manifestPath) => fs.existsSync(manifestPath));
  return Promise.all(manifestPaths.map((manifestPath) => readXml(manifestPath)));
}

/** Libraries that Gradle downloads are not visible here; only a built APK shows theirs. */
async function checkPermissions(appManifest) {
  const entries = [appManifest, ...(await readLibraryManifests())]
    .flatMap(({ manifest }) => manifest["uses-permission"] ?? [])
    .map(({ $: attributes }) => attributes);
  const permissions = new Set(entries.map((entry) => entry["android:name"]));
  entries
    .filter((entry) => entry["tools:node"] === "remove")
    .forEach((entry) => permissions.delete(entry["android:name"]));
  assert.deepEqual([...permissions].sort(), EXPECTED_PERMISSIONS);
}

async function checkBackup(application) {
  assert.equal(application["android:allowBackup"], "false", "allowBackup must be false");
  assert.equal(application["android:dataExtractionRules"], "@xml/data_extraction_rules");
  const rulesXml = await readXml(MAIN_DIRECTORY, "res/xml/data_extraction_rules.xml");
  for (const sectionName of ["cloud-backup", "device-transfer"]) {
    const [{ include, exclude }] = rulesXml["data-extraction-rules"][sectionName];
    const excludedDomains = exclude.map(({ $: attributes }) => attributes.domain);
    assert.equal(include, undefined, `${sectionName} must include nothing`);
    for (const domain of ["root", "file", "database", "sharedpref", "external"]) {
      assert.ok(excludedDomains.includes(domain), `${sectionName} must exclude ${domain}`);
    }
  }
}

function checkTransportSecurity(application) {
  assert.equal(application["android:usesCleartextTraffic"], "false", "HTTP must be disabled");
  assert.ok(
    !application["android:networkSecurityConfig"],
    "networkSecurityConfig would override usesCleartextTraffic"
  );
}

function checkGradleProperties() {
  const text = fs.readFileSync(resolvePath("android/gradle.properties"), "utf8");
  const items = AndroidConfig.Properties.parsePropertiesFile(text);
  const getNumber = (key) => Number(items.find((item) => item.key === key)?.value);
  assert.ok(getNumber("android.minSdkVersion") >= 26, "Overlay windows need minSdkVersion 26");
  assert.ok(getNumber("AsyncStorage_db_size_in_MB") >= 50, "AsyncStorage needs at least 50 MB");
}

async function checkAccessibilityScope() {
  const { $: attributes } = (await readXml(ACCESSIBILITY_CONFIG_PATH))["accessibility-service"];
  const applicationId = await AndroidConfig.Package.getApplicationIdAsync(resolvePath());
  assert.equal(attributes["android:packageNames"], applicationId);
}

async function checkAndroidProject() {
  const appManifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    resolvePath(MAIN_DIRECTORY, "AndroidManifest.xml")
  );
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(appManifest).$;
  await checkPermissions(appManifest);
  await checkBackup(application);
  checkTransportSecurity(application);
  checkGradleProperties();
  await checkAccessibilityScope();
  console.log("The Android project passes every check.");
}

checkAndroidProject();
