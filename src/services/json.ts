import type { z } from "zod";

/** Returns `undefined` unless `text` is JSON that satisfies `schema`. */
export function parseJson<Value>(schema: z.ZodType<Value>, text: string): Value | undefined {
	try {
		return schema.parse(JSON.parse(text));
	} catch {
		return undefined;
	}
}
