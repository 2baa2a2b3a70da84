import { browser } from "@/src/device/browser";
import { nativeWebBrowser } from "./native/system-modules";

const PAGE_URL = "https://law.example.org/";

test("an abort dismisses the open browser", async () => {
	const controller = new AbortController();
	const opening = browser.openUrl(PAGE_URL, controller.signal);

	controller.abort();

	await opening;
	expect(nativeWebBrowser.dismissBrowser).toHaveBeenCalledTimes(1);
});

test("a native failure becomes browserUnavailable", async () => {
	nativeWebBrowser.openBrowserAsync.mockRejectedValueOnce(new Error(PAGE_URL));

	await expect(browser.openUrl(PAGE_URL, new AbortController().signal)).rejects.toMatchObject({
		code: "browserUnavailable",
	});
});
