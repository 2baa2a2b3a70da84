import { downloadLink } from "@/src/network/link-download";
import { createRedirect, stubTransport } from "../actions/capture-fixture";
import { createTestProject } from "../support/test-vault";
import { addProtectedEntity, loadCrossings } from "./gateway-fixture";

const LINK_URL = "https://law.example.org/late";

/** The stubbed transport is the only one that these tests have, so no address here is contacted. */
async function createSite(createResponse) {
	const app = await createTestProject();
	const listRequestedUrls = stubTransport(app, createResponse);
	const downloadUrl = (text = LINK_URL) =>
		downloadLink(
			app.vault,
			{ projectId: app.projectId, text, isEdited: false, keptTermKeys: [] },
			{ signal: new AbortController().signal, onBlocked: jest.fn() },
		);
	return { app, downloadUrl, listRequestedUrls };
}

test("each redirect is logged as it is sent", async () => {
	const responses = [
		createRedirect("/a b#top"),
		createRedirect("http://example.org/c"),
		new Response(),
	];
	const { app, downloadUrl, listRequestedUrls } = await createSite(() => responses.shift());

	await downloadUrl();

	const expectedUrls = [LINK_URL, "https://law.example.org/a%20b", "https://example.org/c"];
	const outboundCrossings = (await loadCrossings(app)).filter(
		({ direction }) => direction === "out",
	);
	expect(listRequestedUrls()).toEqual(expectedUrls);
	expect(outboundCrossings.map(({ payload }) => payload)).toEqual(expectedUrls);
});

test("a redirect with a protected name is logged as blocked and not followed", async () => {
	const { app, downloadUrl, listRequestedUrls } = await createSite(() =>
		createRedirect("/harlow-mills"),
	);
	await addProtectedEntity(app, "Harlow Mills");

	await expect(downloadUrl()).rejects.toMatchObject({ code: "protectedTermFound" });

	expect(listRequestedUrls()).toEqual([LINK_URL]);
	expect((await loadCrossings(app)).at(-1).screenResult).toBe("blocked");
});

test.each([
	"http://127.0.0.1/",
	"http://2130706433/",
	"https://0.0.0.0/",
	"//192.168.1.1/",
	"https://169.254.0.1/",
	"https://100.64.0.1/",
	"https://[::1]/",
	"https://[fe80::1]/",
	"https://[::ffff:10.0.0.1]/",
	"https://localhost./",
	"https://app.localhost/",
	"https://printer.local/",
	"https://router/",
])("a public page cannot redirect to %s", async (location) => {
	const { downloadUrl, listRequestedUrls } = await createSite(() => createRedirect(location));

	await expect(downloadUrl()).rejects.toMatchObject({ code: "linkRedirectPrivate" });

	expect(listRequestedUrls()).toEqual([LINK_URL]);
});

test("a page on the user's own network can redirect within it", async () => {
	const responses = [createRedirect("/wiki"), new Response()];
	const { downloadUrl } = await createSite(() => responses.shift());

	expect(await downloadUrl("http://office.local/")).toMatchObject({
		url: "http://office.local/wiki",
	});
});

test("at most five redirects are followed", async () => {
	const { downloadUrl, listRequestedUrls } = await createSite(() => createRedirect(LINK_URL));

	await expect(downloadUrl()).rejects.toMatchObject({ code: "linkRedirectLimit" });

	expect(listRequestedUrls()).toHaveLength(6);
});

test("the timeout covers a link and its redirects together", async () => {
	const { app, downloadUrl, listRequestedUrls } = await createSite(async (_url, { signal }) => {
		await app.device.clock.advanceTime(20_000);
		signal.throwIfAborted();
		return createRedirect(LINK_URL);
	});

	await expect(downloadUrl()).rejects.toMatchObject({ params: { timeoutSeconds: 30 } });

	expect(listRequestedUrls()).toHaveLength(2);
});

test.each([
	["linkNotFound", () => new Response(null, { status: 404 })],
	["linkForbidden", () => new Response(null, { status: 403 })],
	["linkFailed", () => new Response(null, { status: 302 })],
	["linkRedirectInvalid", () => createRedirect("mailto:editor@example.org")],
	["linkUnreachable", () => Promise.reject(new TypeError("Network request failed"))],
	["linkTooLarge", () => new Response("a".repeat(10_000_001))],
])("a fetch can fail with %s", async (code, createResponse) => {
	const { downloadUrl } = await createSite(createResponse);

	await expect(downloadUrl()).rejects.toMatchObject({ code });
});
