import { z } from "zod";
import { idSchema, timestampSchema } from "./fields";
import { providerIdSchema } from "./provider";

export const MIN_AUTO_LOCK_MINUTES = 1;
export const MAX_AUTO_LOCK_MINUTES = 30;

/** This device's settings. Every field has a default, so a new field needs no migration. */
export const settingsSchema = z.object({
	id: idSchema,
	activeProjectId: idSchema.nullable().default(null),
	allowCloud: z.boolean().default(false),
	autoLockMinutes: z
		.number()
		.int()
		.min(MIN_AUTO_LOCK_MINUTES)
		.max(MAX_AUTO_LOCK_MINUTES)
		.default(5),
	/** The provider of new cloud runs. */
	cloudProviderId: providerIdSchema.nullable().default(null),
	/** Set during a restore, so that it remains after a crash. */
	isRestoreUnfinished: z.boolean().default(false),
	keepResearchLocal: z.boolean().default(false),
	lastBackupTime: timestampSchema.nullable().default(null),
	/** The start of the interval that ends with the next invitation to practise the passphrase. */
	practiceIntervalStartTime: timestampSchema.nullable().default(null),
	preferOnDevice: z.boolean().default(true),
	searchServiceUrl: z.string().nullable().default(null),
	/** The language of dictation and transcription. `null` selects the language of the device. */
	speechLocale: z.string().nullable().default(null),
	textToSpeechSpeed: z.number().positive().default(1),
	/** `null` selects the best voice for the language of the device. */
	textToSpeechVoiceId: z.string().nullable().default(null),
});
export type Settings = z.infer<typeof settingsSchema>;
