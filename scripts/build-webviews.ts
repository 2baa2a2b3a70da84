import { createHash } from "node:crypto";
import { existsSync, mkdirSync, readdirSync, writeFileSync } from "node:fs";
import { buildSync } from "esbuild";
import { CONVERTER_PAGE_OPTIONS, createAssetElement, type PageOptions } from "./webview-assets";

const CONVERTER_DIRECTORY = "webviews/converter";
const OUTPUT_DIRECTORY = "webviews/generated";
/** An Android WebView refuses to load a longer HTML string. */
const MAX_PAGE_BYTE_COUNT = 15_000_000;

function bundleFile(entryPath: string): string {
	const { outputFiles } = buildSync({
		entryPoints: [entryPath],
		bundle: true,
		minify: true,
		write: false,
		target: ["safari16.4", "chrome100"],
		loader: { ".woff2": "dataurl" },
	});
	return outputFiles.map((file) => file.text).join("");
}

/** The policy permits the page's own script and embedded fonts, and no request of any kind. */
function createPageHtml(entryPath: string, options: PageOptions = {}): string {
	const script = bundleFile(entryPath);
	const styleSheet = options.styleSheetPath ? bundleFile(options.styleSheetPath) : "";
	const assets = options.assetPaths?.map(createAssetElement).join("") ?? "";
	const workerElement = options.workerPath
		? `<script type="text/plain" id="worker-script">${bundleFile(options.workerPath)}</script>`
		: "";
	const scriptHash = createHash("sha256").update(script).digest("base64");
	const policy = [
		"default-src 'none'",
		`script-src 'sha256-${scriptHash}'${options.workerPath ? " 'wasm-unsafe-eval'" : ""}`,
		`worker-src ${options.workerPath ? "blob:" : "'none'"}`,
		"style-src 'unsafe-inline'",
		"font-src data:",
		"base-uri 'none'",
		"form-action 'none'",
	].join("; ");
	return `<!doctype html><html><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<style>${styleSheet}</style></head><body>${assets}${workerElement}<script>${script}</script></body></html>`;
}

function writePage(pageName: string, html: string): void {
	const byteCount = Buffer.byteLength(html);
	if (byteCount > MAX_PAGE_BYTE_COUNT)
		throw new RangeError(`page ${pageName} has ${byteCount} bytes, above ${MAX_PAGE_BYTE_COUNT}`);
	mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
	writeFileSync(`${OUTPUT_DIRECTORY}/${pageName}.json`, JSON.stringify({ html }));
}

/** Builds each converter page, and a module that loads one by name when it is first needed. */
function writeConverterPages(): void {
	const pageNames = readdirSync(CONVERTER_DIRECTORY).filter((name) =>
		existsSync(`${CONVERTER_DIRECTORY}/${name}/main.ts`),
	);
	for (const name of pageNames)
		writePage(
			name,
			createPageHtml(`${CONVERTER_DIRECTORY}/${name}/main.ts`, CONVERTER_PAGE_OPTIONS[name]),
		);
	const lines = [
		"export async function loadConverterPage(pageName: string): Promise<string> {",
		...pageNames.map(
			(name) => `if (pageName === "${name}") return (await import("./${name}.json")).html;`,
		),
		'throw new Error("no converter page has pageName " + pageName);',
		"}",
	];
	writeFileSync(`${OUTPUT_DIRECTORY}/converter-pages.ts`, lines.join("\n"));
}

writePage(
	"editor",
	createPageHtml("webviews/editor/main.ts", { styleSheetPath: "webviews/editor/styles.css" }),
);
writePage(
	"reader",
	createPageHtml("webviews/reader/main.ts", { styleSheetPath: "webviews/reader/styles.css" }),
);
writeConverterPages();
