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

/** A prompt for one provider, with placeholders in place of its protected terms. */
export const cloudPromptSchema = z.object({
	projectId: idSchema,
	providerId: providerIdSchema,
	/** The host that the review names. */
	destination: z.string(),
	text: z.string(),
	isEdited: z.boolean(),
	keptTermKeys: z.array(z.string()).readonly(),
	placeholders: placeholderTableSchema,
	/** What `text` included before the user edited it. */
	grounding: z.array(groundingReferenceSchema).optional(),
});
export type CloudPrompt = z.infer<typeof cloudPromptSchema>;
