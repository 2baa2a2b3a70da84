import { z } from "zod";
import { TYPED_CITATION_KINDS } from "@/src/documents/typed-citations-patterns";
import { countSchema, failureSchema, idSchema, timestampSchema } from "./fields";
import { sourceSchema } from "./source";

export const extractionSchema = z.object({
	id: idSchema,
	documentId: idSchema,
	/** The Version that the content's ranges refer to. */
	versionId: idSchema,
	/** The content comes from the rules alone until this is "done". */
	modelState: z.enum(["unused", "running", "done", "failed"]),
	error: failureSchema.nullable(),
	createdAt: timestampSchema,
});
export type Extraction = z.infer<typeof extractionSchema>;

const rangeSchema = z.object({ from: countSchema, to: countSchema });

const citationSchema = z.object({
	/** A clipped citation has its source's kind. */
	kind: z.enum([...sourceSchema.shape.kind.options, ...TYPED_CITATION_KINDS, "footnote"]),
	text: z.string(),
	sourceId: z.string().nullable(),
	locator: z.string(),
	/** Its first occurrence. */
	range: rangeSchema,
});
export type ExtractedCitation = z.infer<typeof citationSchema>;

const claimSchema = z.object({ text: z.string(), isCited: z.boolean(), range: rangeSchema });
export type Claim = z.infer<typeof claimSchema>;

export const extractionContentSchema = z.object({
	citations: z.array(citationSchema),
	claims: z.array(claimSchema),
	followUps: z.array(z.string()),
});
export type ExtractionContent = z.infer<typeof extractionContentSchema>;
