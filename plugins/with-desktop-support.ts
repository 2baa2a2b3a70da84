import {
	AndroidConfig,
	type ConfigPlugin,
	withAndroidManifest,
	withMainApplication,
	withPlugins,
	withXcodeProject,
} from "expo/config-plugins";

/** A required feature would exclude Chromebooks. Declaring `type.pc` disables touch emulation. */
const OPTIONAL_FEATURES = [
	"android.hardware.microphone",
	"android.hardware.touchscreen",
	"android.hardware.type.pc",
];

/** Otherwise, a move to another display or a new input device would recreate the activity. */
const HANDLED_CONFIG_CHANGES = ["density", "navigation", "touchscreen"];

const ON_CREATE_CALL = "super.onCreate()";
const POINTER_EVENTS_STATEMENT =
	"com.facebook.react.config.ReactFeatureFlags.dispatchPointerEvents = true";

const withChromeOsManifest: ConfigPlugin = (config) =>
	withAndroidManifest(config, (manifestConfig) => {
		const { manifest } = manifestConfig.modResults;
		const { $: activity } = AndroidConfig.Manifest.getMainActivityOrThrow({ manifest });
		const configChanges = activity["android:configChanges"]?.split("|") ?? [];
		activity["android:resizeableActivity"] = "true";
		activity["android:configChanges"] = [
			...new Set([...configChanges, ...HANDLED_CONFIG_CHANGES]),
		].join("|");
		manifest["uses-feature"] = [
			...(manifest["uses-feature"] ?? []).filter(
				({ $: feature }) => !OPTIONAL_FEATURES.includes(feature["android:name"]),
			),
			...OPTIONAL_FEATURES.map((name) => ({
				$: { "android:name": name, "android:required": "false" as const },
			})),
		];
		return manifestConfig;
	});

/** `Touchable` needs pointer events for its hover state. */
const withAndroidPointerEvents: ConfigPlugin = (config) =>
	withMainApplication(config, (applicationConfig) => {
		const application = applicationConfig.modResults;
		if (!application.contents.includes(POINTER_EVENTS_STATEMENT)) {
			application.contents = application.contents.replace(
				ON_CREATE_CALL,
				`${ON_CREATE_CALL}\n    ${POINTER_EVENTS_STATEMENT}`,
			);
		}
		return applicationConfig;
	});

const withMacDestination: ConfigPlugin = (config) =>
	withXcodeProject(config, (projectConfig) => {
		projectConfig.modResults.addBuildProperty("SUPPORTS_MAC_DESIGNED_FOR_IPHONE_IPAD", "YES");
		return projectConfig;
	});

/** Configures the iPad build for Apple-silicon Macs and the Android build for ChromeOS. */
const withDesktopSupport: ConfigPlugin = (config) =>
	withPlugins(config, [withChromeOsManifest, withAndroidPointerEvents, withMacDestination]);

export default withDesktopSupport;
