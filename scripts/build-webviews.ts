import { createHash } from "node:crypto";
import { mkdirSync, writeFileSync } from "node:fs";
import { buildSync } from "esbuild";

const OUTPUT_DIRECTORY = "webviews/generated";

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
function createPageHtml(script: string, styleSheet: string): string {
	const scriptHash = createHash("sha256").update(script).digest("base64");
	const policy = [
		"default-src 'none'",
		`script-src 'sha256-${scriptHash}'`,
		"style-src 'unsafe-inline'",
		"font-src data:",
		"base-uri 'none'",
		"form-action 'none'",
	].join("; ");
	return `<!doctype html><html><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<style>${styleSheet}</style></head><body><script>${script}</script></body></html>`;
}

function writePage(pageName: string, html: string): void {
	mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
	writeFileSync(`${OUTPUT_DIRECTORY}/${pageName}.json`, JSON.stringify({ html }));
}

writePage(
	"editor",
	createPageHtml(bundleFile("webviews/editor/main.ts"), bundleFile("webviews/editor/styles.css")),
);
