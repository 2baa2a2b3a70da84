// Runs `expo prebuild` on a temporary copy of the project and checks the generated settings.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { cpSync, readFileSync, symlinkSync } from "node:fs";
import { join, resolve } from "node:path";
import { AndroidConfig } from "expo/config-plugins";
import { runWithTemporaryDirectory } from "./temporary-directory";

const { getMainApplicationMetaDataValue, getMainApplicationOrThrow, readAndroidManifestAsync } =
	AndroidConfig.Manifest;

const PREBUILD_INPUTS = ["app.json", "package.json", "assets", "modules", "patches", "plugins"];
const EXPECTED_IOS_USAGE_KEYS = [
	"NSFaceIDUsageDescription",
	"NSLocalNetworkUsageDescription",
	"NSMicrophoneUsageDescription",
	"NSSpeechRecognitionUsageDescription",
];
const EXPECTED_ANDROID_PERMISSIONS = {
	INTERNET: "requested",
	MODIFY_AUDIO_SETTINGS: "requested",
	RECORD_AUDIO: "requested",
	USE_BIOMETRIC: "requested",
	USE_FINGERPRINT: "requested",
	VIBRATE: "requested",
	CHANGE_NETWORK_STATE: "blocked",
	READ_EXTERNAL_STORAGE: "blocked",
	READ_MEDIA_IMAGES: "blocked",
	SYSTEM_ALERT_WINDOW: "blocked",
	WRITE_EXTERNAL_STORAGE: "blocked",
};

function readText(directory: string, path: string): string {
	return readFileSync(join(directory, path), "utf8");
}

function runPrebuild(projectRoot: string): void {
	for (const path of PREBUILD_INPUTS) cpSync(path, join(projectRoot, path), { recursive: true });
	symlinkSync(resolve("node_modules"), join(projectRoot, "node_modules"));
	execFileSync("npx", ["expo", "prebuild", "--no-install"], { cwd: projectRoot, stdio: "inherit" });
}

function checkIosProject(directory: string): void {
	const infoPlist = readText(directory, "Carrel/Info.plist");

	assert.deepEqual(infoPlist.match(/NS\w+UsageDescription/g)?.sort(), EXPECTED_IOS_USAGE_KEYS);
	assert.doesNotMatch(infoPlist, /Allow \$\(PRODUCT_NAME\)/, "Info.plist has default usage text");
	assert.doesNotMatch(infoPlist, /UIBackgroundModes|UIFileSharingEnabled/);
	assert.match(infoPlist, /<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
	assert.match(infoPlist, /<key>NSAllowsLocalNetworking<\/key>\s*<true\/>/);
	assert.match(infoPlist, /<key>NSBonjourServices<\/key>\s*<array>\s*<string>_carrel\._tcp</);
	const appDelegate = readText(directory, "Carrel/AppDelegate.swift");
	assert.match(appDelegate, /shouldAllowExtensionPointIdentifier/);
	assert.match(appDelegate, /builder\.remove\(menu: \.lookup\)/);
	assert.match(
		readText(directory, "Carrel.xcodeproj/project.pbxproj"),
		/TARGETED_DEVICE_FAMILY = "1,2"/,
	);
	assert.match(readText(directory, "Podfile"), /^ENV\['RNLLAMA_BUILD_FROM_SOURCE'\] = '1'$/m);
}

async function checkAndroidProject(directory: string): Promise<void> {
	const manifest = await readAndroidManifestAsync(
		join(directory, "app/src/main/AndroidManifest.xml"),
	);
	const { $: application, service: services = [] } = getMainApplicationOrThrow(manifest);
	const getWebViewSetting = (name: string): string | null =>
		getMainApplicationMetaDataValue(manifest, `android.webkit.WebView.${name}`);
	const permissions = (manifest.manifest["uses-permission"] ?? []).map(({ $: attributes }) => [
		attributes["android:name"].replace("android.permission.", ""),
		attributes["tools:node"] === "remove" ? "blocked" : "requested",
	]);

	assert.deepEqual(Object.fromEntries(permissions), EXPECTED_ANDROID_PERMISSIONS);
	assert.deepEqual(services, [], "AndroidManifest.xml declares a service");
	assert.equal(application["android:allowBackup"], "false");
	assert.equal(application["android:fullBackupContent"], "false");
	assert.equal(application["android:dataExtractionRules"], "@xml/carrel_data_extraction_rules");
	assert.equal(application["android:usesCleartextTraffic"], "true");
	assert.equal(getWebViewSetting("MetricsOptOut"), "true");
	assert.equal(getWebViewSetting("EnableSafeBrowsing"), "false");
	assert.match(readText(directory, "gradle.properties"), /^rnllamaBuildFromSource=true$/m);
}

function checkDesktopSupport(projectRoot: string): void {
	const manifest = readText(projectRoot, "android/app/src/main/AndroidManifest.xml");

	assert.match(
		readText(projectRoot, "ios/Carrel/Info.plist"),
		/<key>UIRequiresFullScreen<\/key>\s*<false\/>/,
	);
	assert.match(
		readText(projectRoot, "ios/Carrel.xcodeproj/project.pbxproj"),
		/SUPPORTS_MAC_DESIGNED_FOR_IPHONE_IPAD = YES/,
	);
	assert.match(manifest, /android:resizeableActivity="true"/);
	assert.match(
		manifest,
		/android:configChanges="[^"]*screenSize[^"]*smallestScreenSize[^"]*density/,
	);
	assert.match(manifest, /"android.hardware.touchscreen" android:required="false"/);
	assert.match(
		readText(projectRoot, "android/app/src/main/java/app/carrel/studio/MainApplication.kt"),
		/dispatchPointerEvents = true/,
	);
}

async function checkNativeConfig(projectRoot: string): Promise<void> {
	runPrebuild(projectRoot);
	checkIosProject(join(projectRoot, "ios"));
	await checkAndroidProject(join(projectRoot, "android"));
	checkDesktopSupport(projectRoot);
	console.log("The generated iOS and Android projects have the expected settings");
}

void runWithTemporaryDirectory(checkNativeConfig);
