import type { MessageTable } from "./message-table";

export const AI_MESSAGES = {
	noPermittedModel: "No permitted model available",
} satisfies MessageTable;
