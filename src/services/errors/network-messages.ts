import type { MessageTable } from "./message-table";

export const NETWORK_MESSAGES = {
	offline: "You are offline.",
} satisfies MessageTable;
