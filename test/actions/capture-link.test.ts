import { retrySource } from "@/src/actions/capture";
import { openLink, startLinkReview } from "@/src/actions/capture-link";
import { renameSource } from "@/src/actions/sources";
import {
	addProtectedEntity,
	keepProjectResearchLocal,
	keepVaultResearchLocal,
	loadCrossings,
	screenText,
} from "../network/gateway-fixture";
import {
	addLink,
	blockAtPage,
	createCaptureProject,
	createFakePdf,
	createRedirect,
	loadFinishedSources,
	restartCapture,
	stubTransport,
} from "./capture-fixture";

const LINK_URL = "https://law.example.org/late";
const PROTECTED_URL = "https://law.example.org/?q=Harlow%20Mills";

test("a link becomes a ready source with the article's text and details", async () => {
	const app = await createCaptureProject();
	stubTransport(app, () => new Response("Time is of the essence."));

	await addLink(app, LINK_URL);

	expect(await loadFinishedSources(app)).toMatchObject([
		{
			state: "ready",
			title: "Late delivery",
			author: "P. Raman",
			origin: LINK_URL,
			segments: [{ locator: "", text: "Time is of the essence." }],
			hiddenTexts: ["Hidden"],
		},
	]);
});

test("an edited link is logged exactly as it is sent", async () => {
	const app = await createCaptureProject();
	const listRequestedUrls = stubTransport(app, () => new Response("Text"));

	await addLink(app, PROTECTED_URL, { editedText: "http://law.example.org/?q=a company#top" });

	await app.vault.jobs.waitUntilIdle();
	const expectedUrl = "https://law.example.org/?q=a%20company";
	expect(listRequestedUrls()).toEqual([expectedUrl]);
	expect((await loadCrossings(app))[0]).toMatchObject({
		payload: expectedUrl,
		screenResult: "edited",
	});
});

test("a link to a PDF is read as a PDF, whatever its Content-Type", async () => {
	const app = await createCaptureProject();
	const headers = { "content-type": "application/octet-stream" };
	stubTransport(app, () => new Response(Buffer.from(createFakePdf(["First"])), { headers }));

	await addLink(app, LINK_URL);

	expect(await loadFinishedSources(app)).toMatchObject([
		{ kind: "pdf", title: "Stated title", segments: [{ locator: "p. 1", text: "First" }] },
	]);
});

test("a fetched PDF finishes offline after a restart", async () => {
	const app = await createCaptureProject();
	stubTransport(app, () => new Response(Buffer.from(createFakePdf(["First"]))));
	await Promise.all([blockAtPage(app, "First"), addLink(app, LINK_URL)]);

	app.device.conditions.setActive("offline", true);

	expect(await loadFinishedSources(await restartCapture(app))).toMatchObject([{ state: "ready" }]);
});

test("a link to an image fails with its cause", async () => {
	const app = await createCaptureProject();
	stubTransport(app, () => new Response("GIF89a", { headers: { "content-type": "image/gif" } }));

	await addLink(app, LINK_URL);

	expect(await loadFinishedSources(app)).toMatchObject([
		{ error: { code: "linkTypeUnsupported" } },
	]);
});

test("retrySource fetches a failed link again", async () => {
	const app = await createCaptureProject();
	const responses = [new Response(null, { status: 503 }), new Response("Text")];
	stubTransport(app, () => responses.shift());
	const sourceId = await addLink(app, LINK_URL);
	await app.vault.jobs.waitUntilIdle();

	await retrySource(app.vault, sourceId);

	expect(await loadFinishedSources(app)).toMatchObject([{ state: "ready", error: null }]);
});

test("a redirect with a protected name returns to review, which completes the same source", async () => {
	const app = await createCaptureProject();
	await addProtectedEntity(app, "Harlow Mills");
	stubTransport(app, (url) =>
		url === LINK_URL ? createRedirect(PROTECTED_URL) : new Response("Text"),
	);
	await addLink(app, LINK_URL);
	const [{ id, pendingLink }] = await loadFinishedSources(app);
	expect(pendingLink.url).toBe(PROTECTED_URL);

	await addLink(app, pendingLink.url, { sourceId: id, editedText: "https://law.example.org/" });

	expect(await loadFinishedSources(app)).toMatchObject([{ id, state: "ready" }]);
});

test.each([keepVaultResearchLocal, keepProjectResearchLocal])(
	"after %p, a link is refused without a Crossing",
	async (keepResearchLocal) => {
		const app = await createCaptureProject();
		await keepResearchLocal(app);

		await expect(addLink(app, LINK_URL)).rejects.toMatchObject({ code: "researchKeptLocal" });

		expect(await loadCrossings(app)).toEqual([]);
	},
);

describe("a link added offline", () => {
	async function createQueuedLink() {
		const app = await createCaptureProject();
		app.device.conditions.setActive("offline", true);
		const sourceId = await addLink(app, LINK_URL);
		return {
			app,
			sourceId,
			restoreConnection: () => app.device.conditions.setActive("offline", false),
		};
	}

	test("waits for a connection", async () => {
		const { app, restoreConnection } = await createQueuedLink();
		expect(await loadFinishedSources(app)).toMatchObject([{ state: "queued" }]);

		restoreConnection();

		expect(await loadFinishedSources(app)).toMatchObject([{ state: "ready" }]);
	});

	test("keeps the title that the user gave it meanwhile", async () => {
		const { app, sourceId, restoreConnection } = await createQueuedLink();
		await renameSource(app.vault, sourceId, "My title");

		restoreConnection();

		expect(await loadFinishedSources(app)).toMatchObject([{ state: "ready", title: "My title" }]);
	});

	test("is refused without a Crossing if research is kept local meanwhile", async () => {
		const { app, restoreConnection } = await createQueuedLink();
		await keepProjectResearchLocal(app);

		restoreConnection();

		expect(await loadFinishedSources(app)).toMatchObject([
			{ error: { code: "researchKeptLocal" } },
		]);
		expect(await loadCrossings(app)).toEqual([]);
	});
});

describe("openLink", () => {
	async function reviewCitedLink(url) {
		const app = await createCaptureProject();
		const { vault, session, projectId } = app;
		const requestId = await startLinkReview(vault, { projectId, purpose: "open", url });
		const payload = await screenText(app, url);
		return { app, openReviewedLink: () => openLink(session, requestId, payload) };
	}

	test("logs the address that the browser receives", async () => {
		const url = `${LINK_URL}#remedies`;
		const { app, openReviewedLink } = await reviewCitedLink(url);

		await openReviewedLink();

		expect(app.device.browser.openUrl).toHaveBeenCalledWith(url, expect.anything());
		expect(await loadCrossings(app)).toMatchObject([{ direction: "out", payload: url }]);
	});

	test("opens nothing if a name in the link was protected after the review", async () => {
		const { app, openReviewedLink } = await reviewCitedLink(PROTECTED_URL);
		await addProtectedEntity(app, "Harlow Mills");

		await expect(openReviewedLink()).rejects.toMatchObject({ code: "protectedTermFound" });

		expect(app.device.browser.openUrl).not.toHaveBeenCalled();
	});

	test("closes the browser when the vault locks", async () => {
		const { app, openReviewedLink } = await reviewCitedLink(LINK_URL);
		app.device.browser.openUrl.mockImplementation(async () => void (await app.session.lockVault()));

		await openReviewedLink();

		expect(app.device.browser.openUrl.mock.calls[0][1].aborted).toBe(true);
	});
});
