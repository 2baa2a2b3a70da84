import { captureLink, startLinkReview } from "@/src/actions/capture-link";
import { capturePdfs } from "@/src/actions/capture-pdf";
import { AppError } from "@/src/services/app-error";
import { decodeUtf8, encodeUtf8 } from "@/src/services/text-encoding";
import { screenText } from "../network/gateway-fixture";
import { serveConversionsInProcess } from "../support/in-process-converter";
import { PASSPHRASE } from "../support/test-device";
import { createTestProject, launchApp } from "../support/test-vault";

const PDF_HEADER = "%PDF-";

/** pdf.js needs a browser, so these tests use a header followed by JSON. `null` is a damaged page. */
export function createFakePdf(pages, password?: string) {
	return encodeUtf8(PDF_HEADER + JSON.stringify({ pages, password }));
}

/** `beforePage` is awaited with the text of each page that the reader reaches. */
export function serveFakeReaders({ session }, otherConverters = {}) {
	const beforePage = jest.fn();
	const readInput = async ({ input }) => decodeUtf8(await input.readRange(0, input.byteCount));
	serveConversionsInProcess(session.resources.converter, {
		...otherConverters,
		article: async (_args, context) => ({
			title: "Late delivery",
			author: "P. Raman",
			publicationDate: "2026-03-12",
			siteName: "",
			paragraphs: [await readInput(context)],
			hiddenTexts: ["Hidden"],
		}),
		pdf: async (args, context) => {
			const file = await readInput(context);
			if (!file.startsWith(PDF_HEADER)) throw new AppError("notPdf", "file has no header");
			const { pages, password } = JSON.parse(file.slice(PDF_HEADER.length));
			if (password && args.password !== password)
				throw new AppError(args.password ? "pdfPasswordIncorrect" : "pdfPasswordRequired", "");
			const metadata = { pageCount: pages.length, title: "Stated title", author: "", date: "" };
			await context.emitEvent({ type: "metadata", metadata });
			for (const [pageIndex, text] of [...pages.entries()].slice(args.firstPageIndex)) {
				await beforePage(text);
				const page = { pageIndex, text: text ?? "", kind: text === null ? "damaged" : "text" };
				await context.emitEvent({ type: "pages", pages: [page] });
			}
			return { scannedPageIndex: null };
		},
	});
	return beforePage;
}

export async function createCaptureProject() {
	const app = await createTestProject();
	return { ...app, beforePage: serveFakeReaders(app) };
}

/** Resolves when the reader reaches the page with `pageText`, which it never finishes. */
export function blockAtPage({ beforePage }, pageText) {
	return new Promise((resolve) =>
		beforePage.mockImplementation((text) => text === pageText && new Promise(() => resolve(text))),
	);
}

/** Starts the app again after a crash. With `blockedPageText`, it waits until that page is reached. */
export async function restartCapture({ device, projectId }, blockedPageText?: string) {
	const launch = await launchApp(device);
	const app = { ...launch, projectId, beforePage: serveFakeReaders(launch) };
	const block = blockedPageText && blockAtPage(app, blockedPageText);
	const vault = await app.session.unlockWithPassphrase(PASSPHRASE);
	await block;
	return { ...app, vault };
}

export function pickPdf({ device, session, projectId }, bytes, name = "Agreement.pdf") {
	device.chooseFile.mockResolvedValueOnce({ name, bytes });
	return capturePdfs(session, projectId);
}

/** Replaces the transport, so that no request reaches a socket. */
export function stubTransport({ services }, createResponse) {
	const transport = jest.fn(async (url, init) => createResponse(url, init));
	Object.assign(services, { httpTransport: transport });
	return () => transport.mock.calls.map(([url]) => url);
}

export function createRedirect(location) {
	return new Response(null, { status: 302, headers: { location } });
}

/** Starts a review and approves its link, or `editedText`. */
export async function addLink(app, url, { editedText = "", sourceId = undefined } = {}) {
	const { vault, projectId } = app;
	const requestId = await startLinkReview(vault, { projectId, purpose: "capture", url, sourceId });
	const request = await vault.store.loadRecord("linkRequests", requestId);
	const payload = await screenText(app, editedText || request.url, { isEdited: editedText !== "" });
	return captureLink(vault, request, payload);
}

/** Returns the project's sources, oldest first, with their content, once no job is running. */
export async function loadFinishedSources({ vault, projectId }) {
	await vault.jobs.waitUntilIdle();
	const { records } = await vault.store.loadRecords("sources", projectId);
	return Promise.all(
		records.map(async (source) => ({
			...source,
			...(source.state === "ready" && (await vault.store.loadContent("sources", source.id))),
		})),
	);
}
