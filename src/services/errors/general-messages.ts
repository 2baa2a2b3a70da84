import type { MessageTable } from "./message-table";

export const GENERAL_MESSAGES = {
	unexpected: "Something went wrong. Try again.",
	aborted: "Stopped before it finished.",
	jobInterrupted: "Carrel was closed before this finished.",
	permissionDenied:
		"Carrel does not have permission for this. You can allow it in your device’s settings.",
	fileUnreadable: "That file could not be read. Check that it is downloaded to this device.",
	converterStopped:
		"This device could not finish working on the file. Close other apps, then try again.",
} satisfies MessageTable;
