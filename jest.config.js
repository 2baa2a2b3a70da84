const { availableParallelism } = require("node:os");
const expoPreset = require("jest-expo/jest-preset");
const { createTestMatch, listEntryFiles, listTestFiles } = require("./test/runner/test-files");

/** Jest runs CommonJS, so it must compile these. Each entry is a prefix of package names. */
const ES_MODULE_PACKAGES = [
	"@noble",
	"@panva",
	"@scure",
	"ccount",
	"character-entities",
	"decode-named-character-reference",
	"devlop",
	"dom-serializer",
	"domelementtype",
	"domhandler",
	"domutils",
	"entities",
	"escape-string-regexp",
	"fault",
	"hpke",
	"htmlparser2",
	"llama.rn",
	"longest-streak",
	"lucide-react-native",
	"markdown-table",
	"marked",
	"mdast-util-",
	"micromark",
	"stemmer",
	"tinybase",
	"unist-util-",
	"uuid",
	"zwitch",
];

const SCRIPT_PATTERN = "\\.(m?js|jsx|tsx?)$";
const PRESET_SCRIPT_PATTERN = "\\.[jt]sx?$";
/** SWC is faster, but React Native is written in Flow, and the root calls `require.context`. */
const BABEL_PATTERN = "/node_modules/@?react-native/.*\\.js$|/components/root\\.tsx$";

const sharedConfig = {
	moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
	modulePathIgnorePatterns: ["<rootDir>/dev/dist"],
	setupFilesAfterEnv: [
		"<rootDir>/test/runner/limit-stack-traces.js",
		"<rootDir>/test/support/test-cleanup.ts",
	],
	// Reading a global of Jest's sandbox is many times slower than reading a variable.
	sandboxInjectedGlobals: ["Array", "JSON", "Math", "Object"],
	transformIgnorePatterns: [
		"/node_modules/.*/lib/commonjs/.*\\.js$",
		...expoPreset.transformIgnorePatterns.map((pattern) =>
			pattern.replace("(?!(", `(?!(${ES_MODULE_PACKAGES.join("|")}|`),
		),
	],
};

/** `inlinedVariables` maps the name of an environment variable to the source of its value. */
function createSwcTransform(inlinedVariables = {}) {
	const transform = {
		optimizer: { simplify: false, globals: { envs: inlinedVariables } },
		react: { runtime: "automatic" },
		useDefineForClassFields: false,
	};
	const parser = { syntax: "typescript", tsx: true };
	return ["@swc/jest", { jsc: { parser, transform }, inputSourceMap: false, sourceMaps: true }];
}

function createNativeConfig(platform) {
	const [transformer, babelOptions] = expoPreset.transform[PRESET_SCRIPT_PATTERN];
	const caller = { ...babelOptions.caller, engine: "hermes", platform };
	const plugins = [require.resolve("./test/device/require-context-plugin.js")];
	return {
		...sharedConfig,
		preset: "jest-expo",
		haste: { defaultPlatform: platform, platforms: [platform, "native"] },
		transform: {
			[BABEL_PATTERN]: [transformer, { ...babelOptions, caller, plugins }],
			[SCRIPT_PATTERN]: createSwcTransform({ EXPO_OS: JSON.stringify(platform) }),
		},
		clearMocks: true,
	};
}

/** Runs the phone adapters and their libraries' JavaScript over fake native modules. */
function createDeviceProject(platform) {
	return {
		...createNativeConfig(platform),
		displayName: `device-${platform}`,
		testMatch: createTestMatch(listTestFiles("device")),
		testPathIgnorePatterns: [platform === "ios" ? "-android\\.test" : "-ios\\.test"],
		setupFiles: [
			"<rootDir>/test/support/mock-ui-libraries.js",
			"<rootDir>/test/device/native/install-native-modules.ts",
		],
	};
}

module.exports = {
	maxWorkers: availableParallelism(),
	// Jest warns if a worker takes 500 ms to exit, and freeing a combined suite's heap can take that.
	workerIdleMemoryLimit: "400MB",
	testSequencer: "<rootDir>/test/runner/sequencer.js",
	// Routes compile inside the first test that renders them.
	testTimeout: 180_000,
	projects: [
		{
			...sharedConfig,
			displayName: "logic",
			testMatch: createTestMatch(listEntryFiles("logic")),
			testEnvironment: "node",
			transform: { [SCRIPT_PATTERN]: createSwcTransform() },
		},
		{
			...createNativeConfig("ios"),
			displayName: "screens",
			testMatch: createTestMatch(listEntryFiles("screens")),
			setupFiles: ["<rootDir>/test/support/mock-ui-libraries.js"],
		},
		createDeviceProject("ios"),
		createDeviceProject("android"),
	],
};
