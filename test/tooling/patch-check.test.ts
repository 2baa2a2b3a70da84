import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createTwoFilesPatch } from "diff";
import { assertPatchesApplied } from "@/plugins/with-patch-check";

const ORIGINAL_SOURCE = "tokenize();\nlog(prompt);\ndecode();\n";
const PATCHED_SOURCE = "tokenize();\ndecode();\n";

const projectRoot = mkdtempSync(join(tmpdir(), "carrel-patches-"));

beforeAll(() => {
	mkdirSync(join(projectRoot, "patches"));
	writeFileSync(
		join(projectRoot, "patches/library.patch"),
		createTwoFilesPatch("a/library.cpp", "b/library.cpp", ORIGINAL_SOURCE, PATCHED_SOURCE),
	);
});

afterAll(() => rmSync(projectRoot, { recursive: true }));

test("an unapplied patch is named in the error", () => {
	writeFileSync(join(projectRoot, "library.cpp"), ORIGINAL_SOURCE);

	expect(() => assertPatchesApplied(projectRoot)).toThrow("patches/library.patch is not applied");
});

test("an applied patch passes", () => {
	writeFileSync(join(projectRoot, "library.cpp"), PATCHED_SOURCE);

	expect(() => assertPatchesApplied(projectRoot)).not.toThrow();
});
