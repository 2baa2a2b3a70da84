import { requireNativeModule } from "expo";
import { sendHttpRequest } from "@/src/device/http-transport";

test("the native request disables cookies, redirects and caching", async () => {
	const { NativeRequest } = requireNativeModule("ExpoFetchModule");
	const startRequest = jest.spyOn(NativeRequest.prototype, "start");

	await sendHttpRequest("https://example.test/", {
		method: "GET",
		headers: { accept: "text/html" },
		credentials: "omit",
		redirect: "manual",
	});

	expect(startRequest.mock.lastCall?.[1]).toMatchObject({
		credentials: "omit",
		redirect: "manual",
		headers: [
			["accept", "text/html"],
			["cache-control", "no-store"],
		],
	});
});
