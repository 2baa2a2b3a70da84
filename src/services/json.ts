import type { z } from "zod";
import { encodeUtf8 } from "./text-encoding";

export function encodeJson(value: unknown): Uint8Array {
	return encodeUtf8(JSON.stringify(value));
}

/** Returns `undefined` unless `text` is JSON that satisfies `schema`. */
export function parseJson<Value>(schema: z.ZodType<Value>, text: string): Value | undefined {
	try {
		return schema.parse(JSON.parse(text));
	} catch {
		return undefined;
	}
}

/** Stringifies `fields`, which must not be empty, with a last field whose value is already JSON. */
export function stringifyWithField(fields: object, name: string, valueJson: string): string {
	return `${JSON.stringify(fields).slice(0, -1)},"${name}":${valueJson}}`;
}
