import type { Browser } from "@/src/services/browser";
import { showDialog } from "./show-dialog";

/** Covers the app as the browser on iOS does, and shows the address instead of loading it. */
export const dialogBrowser: Browser = {
	openUrl: async (url, signal) => {
		await showDialog(`A phone would now open ${url}`, ["Done"], signal);
	},
};
