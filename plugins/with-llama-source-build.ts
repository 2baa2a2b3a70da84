import {
	AndroidConfig,
	type ConfigPlugin,
	withGradleProperties,
	withPodfile,
} from "expo/config-plugins";

const PODFILE_SETTING = "ENV['RNLLAMA_BUILD_FROM_SOURCE'] = '1'\n";

const withIosSourceBuild: ConfigPlugin = (config) =>
	withPodfile(config, (podfileConfig) => {
		const podfile = podfileConfig.modResults;
		if (!podfile.contents.includes(PODFILE_SETTING)) {
			podfile.contents = PODFILE_SETTING + podfile.contents;
		}
		return podfileConfig;
	});

const withAndroidSourceBuild: ConfigPlugin = (config) =>
	withGradleProperties(config, (gradleConfig) => {
		gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
			gradleConfig.modResults,
			"rnllamaBuildFromSource",
			"true",
		);
		return gradleConfig;
	});

/** llama.rn's prebuilt binaries log each prompt; only a source build includes the patch. */
const withLlamaSourceBuild: ConfigPlugin = (config) =>
	withAndroidSourceBuild(withIosSourceBuild(config));

export default withLlamaSourceBuild;
