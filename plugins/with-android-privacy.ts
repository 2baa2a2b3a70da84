import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from "expo/config-plugins";

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

/** The resource is in modules/carrel-system. */
const DATA_EXTRACTION_RULES = "@xml/carrel_data_extraction_rules";

const WEBVIEW_META_DATA = {
	"android.webkit.WebView.MetricsOptOut": "true",
	"android.webkit.WebView.EnableSafeBrowsing": "false",
};

/** Disables device-to-device transfer, and the WebView's usage metrics and Safe Browsing lookups. */
const withAndroidPrivacy: ConfigPlugin = (config) =>
	withAndroidManifest(config, (manifestConfig) => {
		const application = getMainApplicationOrThrow(manifestConfig.modResults);
		application.$["android:dataExtractionRules"] = DATA_EXTRACTION_RULES;
		application.$["android:fullBackupContent"] = "false";
		for (const [name, value] of Object.entries(WEBVIEW_META_DATA)) {
			addMetaDataItemToMainApplication(application, name, value);
		}
		return manifestConfig;
	});

export default withAndroidPrivacy;
