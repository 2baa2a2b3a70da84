// Collects the license of every package that the app or one of its WebView pages can include.
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { z } from "zod";

const OUTPUT_PATH = "components/about/generated/licenses.json";
const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|copyright|notice)/i;

/** Development dependencies that are embedded in the WebView pages. */
const EMBEDDED_PACKAGE_NAMES = ["@fontsource/inter", "@fontsource/literata"];

/** Expo and React Native declare their build tools as production dependencies. */
const BUILD_TOOL_PATTERNS = [
	/^@types\//,
	/^@testing-library\//,
	/^@babel\/(?!runtime$)/,
	/^babel-/,
	/^metro-(?!runtime$)/,
	/^@expo\/(cli|config.*|env|fingerprint|image-utils|local-build.*|metro|metro-config|plist|prebuild-config)$/,
	/^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
	/^(expo-modules-autolinking|expo-build-properties|hermes-compiler|yargs)$/,
];

/** By package, the subdirectories whose code or data has a license of its own. */
const VENDORED_DIRECTORIES: Record<string, string[]> = {
	"llama.rn": ["cpp"],
	"pdfjs-dist": ["cmaps", "standard_fonts", "wasm"],
	"react-native-quick-crypto": ["deps/blake3", "deps/ncrypto", "deps/simdutf"],
	"react-native-zeroconf": ["android/src/main/jni/mdnsresponder"],
};

const manifestSchema = z.object({
	name: z.string(),
	version: z.string(),
	license: z.string().default("Other"),
	dependencies: z.record(z.string(), z.string()).default({}),
});
type Manifest = z.infer<typeof manifestSchema>;

function readManifest(directory: string): Manifest {
	return manifestSchema.parse(JSON.parse(readFileSync(join(directory, "package.json"), "utf8")));
}

/** `require.resolve` fails for a package whose `exports` omit its manifest. */
function findPackageDirectory(packageName: string, startDirectory: string): string {
	const directory = join(startDirectory, "node_modules", packageName);
	if (existsSync(directory)) return directory;
	if (startDirectory === ".") throw new Error(`package ${packageName} is not installed`);
	return findPackageDirectory(packageName, dirname(startDirectory));
}

function listDependencyDirectories(directory: string): string[] {
	return Object.keys(readManifest(directory).dependencies)
		.filter((name) => !BUILD_TOOL_PATTERNS.some((pattern) => pattern.test(name)))
		.map((name) => findPackageDirectory(name, directory));
}

function listShippedDirectories(): string[] {
	const directories = new Set([
		...listDependencyDirectories("."),
		...EMBEDDED_PACKAGE_NAMES.map((name) => findPackageDirectory(name, ".")),
	]);
	// The loop also visits the entries that it adds.
	for (const directory of directories) {
		for (const dependency of listDependencyDirectories(directory)) directories.add(dependency);
	}
	return [...directories];
}

function readLicenseFiles(directory: string): string[] {
	return readdirSync(directory, { withFileTypes: true })
		.filter((entry) => entry.isFile() && LICENSE_FILE_PATTERN.test(entry.name))
		.map((entry) => readFileSync(join(directory, entry.name), "utf8"));
}

/** License files are wrapped at 80 columns, which is wider than a phone. */
function unwrapParagraphs(text: string): string {
	return text
		.trim()
		.split(/\n\s*\n/)
		.map((paragraph) => paragraph.trim().replace(/\s+/g, " "))
		.join("\n\n");
}

function readLicense(directory: string): Omit<Manifest, "dependencies"> & { text: string } {
	const { name, version, license } = readManifest(directory);
	const texts = [".", ...(VENDORED_DIRECTORIES[name] ?? [])].flatMap((subdirectory) =>
		readLicenseFiles(join(directory, subdirectory)),
	);
	return { name, version, license, text: unwrapParagraphs(texts.join("\n\n")) };
}

const licenses = listShippedDirectories()
	.map((directory, index) => ({ id: String(index), ...readLicense(directory) }))
	.sort((first, second) => first.name.localeCompare(second.name, "en"));
const licensesByRelease = new Map(
	licenses.map((entry) => [`${entry.name}@${entry.version}`, entry]),
);

mkdirSync(dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, JSON.stringify([...licensesByRelease.values()]));
