import { existsSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { z } from "zod";
import { decodeUtf8 } from "@/src/services/text-encoding";

/** Returns the sorted names of the files that match `namePattern`. Throws if there is none. */
export function listInputFiles(inputDirectory: string, namePattern: RegExp): string[] {
	const fileNames = readdirSync(inputDirectory).filter((name) => namePattern.test(name));
	if (fileNames.length === 0)
		throw new Error(`no file in ${inputDirectory} matches ${namePattern}`);
	return fileNames.sort();
}

/** Throws an error that names `location` and the cause if `json` does not match `schema`. */
export function parseInputJson<Value>(
	schema: z.ZodType<Value>,
	json: string,
	location: string,
): Value {
	try {
		return schema.parse(JSON.parse(json));
	} catch (error) {
		const cause = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
		throw new Error(`Invalid JSON at ${location}: ${cause}`);
	}
}

/** Returns the entries of the directory's `expected.json`, or none if it has no such file. */
export function readExpectations<Entry>(
	entrySchema: z.ZodType<Entry>,
	inputDirectory: string,
): Entry[] {
	const path = join(inputDirectory, "expected.json");
	if (!existsSync(path)) return [];
	return parseInputJson(z.array(entrySchema), decodeUtf8(readFileSync(path)), path);
}
