import type { Browser } from "@/src/services/browser";

/** Covers the app as the browser on iOS does, and shows the address instead of loading it. */
export const dialogBrowser: Browser = {
	openUrl: async (url, signal) => {
		const dialog = document.createElement("dialog");
		dialog.style.cssText =
			"font: 16px system-ui; overflow-wrap: anywhere; border: 0; border-radius: 16px";
		const closeDialog = (): void => dialog.close();
		dialog.append(
			Object.assign(document.createElement("p"), { textContent: `A phone would now open ${url}` }),
			Object.assign(document.createElement("button"), {
				textContent: "Done",
				onclick: closeDialog,
			}),
		);
		signal.addEventListener("abort", closeDialog);
		document.body.append(dialog);
		dialog.showModal();
		await new Promise((resolve) => dialog.addEventListener("close", resolve));
		dialog.remove();
	},
};
