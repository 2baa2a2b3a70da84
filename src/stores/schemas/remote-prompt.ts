import { z } from "zod";
import { idSchema } from "./fields";
import { groundingReferenceSchema } from "./grounding";
import { providerIdSchema } from "./provider";

const placeholderSchema = z.object({
	/** For example "Party 1". A text holds it in square brackets. */
	label: z.string(),
	/** The surface form that the label replaces. */
	text: z.string(),
	/** Equal for the surface forms of one name. */
	referentKey: z.string(),
});
export type Placeholder = z.infer<typeof placeholderSchema>;

const placeholderTableSchema = z.object({
	entries: z.array(placeholderSchema),
	/** The keys of the user's own words that look like labels. They are never assigned or restored. */
	literalKeys: z.array(z.string()),
});
export type PlaceholderTable = z.infer<typeof placeholderTableSchema>;

const remoteTargetSchema = z.discriminatedUnion("kind", [
	z.object({ kind: z.literal("cloud"), providerId: providerIdSchema }),
	z.object({ kind: z.literal("nearby"), hostId: idSchema }),
]);
export type RemoteTarget = z.infer<typeof remoteTargetSchema>;

/** A prompt for one model off this device, with placeholders in place of its protected terms. */
export const remotePromptSchema = z.object({
	projectId: idSchema,
	target: remoteTargetSchema,
	/** The host or device that the review names. */
	destination: z.string(),
	text: z.string(),
	isEdited: z.boolean(),
	keptTermKeys: z.array(z.string()).readonly(),
	placeholders: placeholderTableSchema,
	/** What `text` included before the user edited it. */
	grounding: z.array(groundingReferenceSchema).optional(),
});
export type RemotePrompt = z.infer<typeof remotePromptSchema>;
