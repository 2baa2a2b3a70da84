import { dismissBrowser, openBrowserAsync } from "expo-web-browser";
import { Platform } from "react-native";
import { AppError } from "@/src/services/app-error";
import type { Browser } from "@/src/services/browser";

export const browser: Browser = {
	openUrl: async (url, signal) => {
		// It rejects if the user has already closed the browser.
		const closeBrowser = (): void => void dismissBrowser().catch(() => undefined);
		// Android opens a Custom Tab in a task of its own, which the app cannot close.
		if (Platform.OS === "ios") signal.addEventListener("abort", closeBrowser);
		try {
			await openBrowserAsync(url);
		} catch {
			throw new AppError("browserUnavailable", "openBrowserAsync rejected");
		} finally {
			signal.removeEventListener("abort", closeBrowser);
		}
	},
};
