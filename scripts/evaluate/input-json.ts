import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { z } from "zod";
import { decodeUtf8 } from "@/src/services/text-encoding";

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
