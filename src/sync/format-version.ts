import { z } from "zod";
import { AppError } from "@/src/services/app-error";
import { parseJson } from "@/src/services/json";

/** A new table or field does not change it. A new shape of key file, pack or entry does. */
export const SYNC_FORMAT_VERSION = 1;

const versionedSchema = z.object({ formatVersion: z.number() });

/** Throws `syncFormatTooNew` if `text` is a JSON object with a greater `formatVersion`. */
export function assertKnownFormat(text: string): void {
	const formatVersion = parseJson(versionedSchema, text)?.formatVersion ?? SYNC_FORMAT_VERSION;
	if (formatVersion <= SYNC_FORMAT_VERSION) return;
	throw new AppError(
		"syncFormatTooNew",
		`formatVersion must be at most ${SYNC_FORMAT_VERSION}, received ${formatVersion}`,
	);
}
