import { SAMPLE_SEARCH_SERVICE_URL } from "@/dev/fakes/http-search-service";
import { sendWebSearch, startWebSearch } from "@/src/actions/web-search";
import { saveSearchService } from "@/src/actions/web-search-service";
import { screenText } from "../network/gateway-fixture";
import { createTestProject } from "../support/test-vault";

export async function createSearchProject(serviceUrl = SAMPLE_SEARCH_SERVICE_URL) {
	const app = await createTestProject();
	await saveSearchService(app.vault, serviceUrl);
	return { ...app, serviceUrl };
}

/** Starts a search and approves its query as the review first shows it. */
export async function reviewSearch(
	app,
	text,
	{ hasGuardConsent = false, keptTermKeys = [] as string[] } = {},
) {
	const requestId = await startWebSearch(app.vault, app.projectId, text);
	const { query } = await app.vault.store.loadRecord("searchRequests", requestId);
	return { requestId, hasGuardConsent, payload: await screenText(app, query, { keptTermKeys }) };
}

/** Returns the request as it is once no job is running. */
export async function runSearch(app, text, options = {}) {
	const search = await reviewSearch(app, text, options);
	await sendWebSearch(app.vault, search, app.serviceUrl);
	await app.vault.jobs.waitUntilIdle();
	return app.vault.store.loadRecord("searchRequests", search.requestId);
}
