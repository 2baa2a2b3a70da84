import type { MessageTable } from "./message-table";

export const PURCHASE_MESSAGES = {
	purchaseRequired: "Buy Carrel to edit and to use the co-author. You can still read and export.",
	storeUnavailable: "The store could not be opened. Look for Carrel in your device’s app store.",
} satisfies MessageTable;
