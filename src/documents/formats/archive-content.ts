import { z } from "zod";
import { AppError, hasErrorCode } from "@/src/services/app-error";
import { encodeJson, stringifyWithField } from "@/src/services/json";
import { decodeUtf8InSlices, encodeUtf8InSlices } from "@/src/services/text-encoding";
import type { YieldIfDue } from "@/src/services/time-slicing";
import type { Body } from "../body";
import {
	foldBlocks,
	parseBodyInSlices,
	serializeBodyInSlices,
	stringifyJsonInSlices,
} from "../body-slicing";
import { parseJsonInSlices } from "../json-slicing";

const MAX_CELL_SPAN = 1_000;

const commonFields = { title: z.string(), privileged: z.boolean().optional() };

const documentJsonSchema = z.object({
	kind: z.literal("document"),
	...commonFields,
	body: z.object({ type: z.literal("doc"), content: z.array(z.unknown()) }),
});

const noteSchema = z.object({
	kind: z.literal("note"),
	...commonFields,
	author: z.string(),
	publicationDate: z.string(),
	reference: z.string(),
	text: z.string(),
});

const contentJsonSchema = z.discriminatedUnion("kind", [documentJsonSchema, noteSchema]);

/** The rich-text schema accepts any value here, and a table's memory grows with its spans. */
const nodeAttributesSchema = z
	.object({
		level: z.int().min(1).max(6),
		start: z.int(),
		colspan: z.int().min(1).max(MAX_CELL_SPAN),
		rowspan: z.int().min(1).max(MAX_CELL_SPAN),
	})
	.partial();

/** A document's citations are nodes of its body, and each holds its source's details. */
export type ArchiveContent =
	| {
			readonly kind: "document";
			readonly title: string;
			readonly privileged?: boolean;
			readonly body: Body;
	  }
	| z.infer<typeof noteSchema>;

export async function serializeArchiveContent(
	content: ArchiveContent,
	yieldIfDue?: YieldIfDue,
): Promise<Uint8Array> {
	if (content.kind === "note") return encodeJson(noteSchema.parse(content));
	const { body, ...fields } = documentJsonSchema.parse({
		...content,
		body: await serializeBodyInSlices(content.body, yieldIfDue),
	});
	const bodyJson = await stringifyJsonInSlices(body, yieldIfDue);
	return encodeUtf8InSlices(stringifyWithField(fields, "body", bodyJson), yieldIfDue);
}

/** Rejects with `archiveDamaged`. The sender chose `bytes`, so authentication does not make them valid. */
export async function parseArchiveContent(
	bytes: Uint8Array,
	yieldIfDue?: YieldIfDue,
): Promise<ArchiveContent> {
	try {
		const text = await decodeUtf8InSlices(bytes, yieldIfDue);
		const json = contentJsonSchema.parse(await parseJsonInSlices(text, yieldIfDue));
		if (json.kind === "note") return json;
		const body = await parseBodyInSlices(json.body, yieldIfDue);
		await foldBlocks(body, ({ attrs }) => void nodeAttributesSchema.parse(attrs), yieldIfDue);
		return { ...json, body };
	} catch (error) {
		if (hasErrorCode(error, "aborted")) throw error;
		throw new AppError("archiveDamaged", "the plaintext does not match the archive schema");
	}
}
