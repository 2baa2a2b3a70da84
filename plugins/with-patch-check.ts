import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { applyPatch, parsePatch, reversePatch, type StructuredPatch } from "diff";
import { type ConfigPlugin, type Mod, withDangerousMod } from "expo/config-plugins";

/** A file contains a change exactly when the reverse of that change applies to it. */
function isFilePatched(projectRoot: string, filePatch: StructuredPatch): boolean {
	const relativePath = (filePatch.newFileName ?? "").replace(/^b\//, "");
	const contents = readFileSync(join(projectRoot, relativePath), "utf8");
	return applyPatch(contents, reversePatch(filePatch)) !== false;
}

export function assertPatchesApplied(projectRoot: string): void {
	const patchDirectory = join(projectRoot, "patches");
	for (const fileName of readdirSync(patchDirectory).filter((name) => name.endsWith(".patch"))) {
		const filePatches = parsePatch(readFileSync(join(patchDirectory, fileName), "utf8"));
		if (!filePatches.every((filePatch) => isFilePatched(projectRoot, filePatch))) {
			throw new Error(`patches/${fileName} is not applied; run "npm run build:assets"`);
		}
	}
}

const checkPatches: Mod<unknown> = (config) => {
	assertPatchesApplied(config.modRequest.projectRoot);
	return config;
};

/** Install scripts are disabled, so `npm ci` leaves the libraries unpatched. */
const withPatchCheck: ConfigPlugin = (config) =>
	withDangerousMod(withDangerousMod(config, ["ios", checkPatches]), ["android", checkPatches]);

export default withPatchCheck;
