import { z } from "zod";
import { citationSchema } from "@/src/documents/schema/citation";
import { countSchema, idSchema } from "./fields";

/** The sources and entities that a model may read. Local and remote runs have one record each. */
export const groundingSelectionSchema = z.object({
	id: idSchema,
	/** A document, or a project for its conversation. */
	ownerId: idSchema,
	isRemote: z.boolean(),
	/** The user's choice by source or entity id. Any other id follows the default. */
	overrides: z.record(idSchema, z.boolean()),
});

/** It holds no source text, so deleting a source leaves no copy here. */
export const passageReferenceSchema = z.object({
	citation: citationSchema,
	match: z.object({ segmentIndex: countSchema, offset: countSchema, length: countSchema }),
});
export type PassageReference = z.infer<typeof passageReferenceSchema>;

/** One thing that a prompt included. */
export const groundingReferenceSchema = z.discriminatedUnion("kind", [
	passageReferenceSchema.extend({ kind: z.literal("passage") }),
	z.object({ kind: z.literal("entity"), entityId: idSchema, name: z.string() }),
]);
export type GroundingReference = z.infer<typeof groundingReferenceSchema>;
