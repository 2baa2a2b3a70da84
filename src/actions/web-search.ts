import { v4 as createId } from "uuid";
import { checkChannelPolicy, commitOutboundCrossing } from "@/src/network/gateway";
import { findQueryError, normalizeSearchQuery } from "@/src/network/search/search-query";
import { getSearchTarget } from "@/src/network/search/search-target";
import type { ScreenedPayload } from "@/src/screening/screened-payload";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { type Change, deleteRecord, insertRecord, updateRecord } from "@/src/stores/changes";
import { admitQuery, assertSearchNotPaused } from "./web-search-guard";
import { WEB_SEARCH_HANDLER } from "./web-search-job";

interface ReviewedSearch {
	readonly requestId: string;
	/** Its text must be a result of `normalizeSearchQuery`. */
	readonly payload: ScreenedPayload;
	/** Whether the user chose Continue on the guard's warning. */
	readonly hasGuardConsent: boolean;
}

/** Stores `text` as a search to review and returns its id. Rejects with `researchKeptLocal`. */
export async function startWebSearch(
	vault: UnlockedVault,
	projectId: string,
	text: string,
): Promise<string> {
	await checkChannelPolicy(vault, projectId, "search");
	const { records: requests } = await vault.store.loadRecords("searchRequests", projectId);
	const query = normalizeSearchQuery(text).replace(/ +/g, " ").trim();
	const id = createId();
	await vault.store.commitChanges([
		// A finished request serves only its results screen. Its notes and Crossings remain.
		...requests.filter(({ state }) => state === "done").map((request) => deleteRecord(request.id)),
		insertRecord("searchRequests", {
			id,
			projectId,
			originalQuery: query,
			query,
			keptTermKeys: [],
			serviceUrl: null,
			state: "draft",
			error: null,
			sourceIds: [],
			createdAt: vault.services.clock.getTime(),
		}),
	]);
	return id;
}

/** Queues the search for `serviceUrl`. It is sent at once if the device is online. */
export async function sendWebSearch(
	vault: UnlockedVault,
	search: ReviewedSearch,
	serviceUrl: string,
): Promise<void> {
	const { text, keptTermKeys } = search.payload.content;
	await vault.jobs.startJob(WEB_SEARCH_HANDLER, search.requestId, [
		...(await admitSearch(vault, search)),
		updateRecord("searchRequests", search.requestId, {
			query: text,
			keptTermKeys: [...keptTermKeys],
			serviceUrl,
			state: "queued",
			error: null,
		}),
	]);
}

/** Logs the query as a Crossing, then puts it on the clipboard. */
export async function copyWebSearch(vault: UnlockedVault, search: ReviewedSearch): Promise<void> {
	const guardChanges = await admitSearch(vault, search);
	await commitOutboundCrossing(vault, search.payload, getSearchTarget(null));
	await vault.services.systemUi.copyText(search.payload.content.text);
	await vault.store.commitChanges([...guardChanges, deleteRecord(search.requestId)]);
}

/** Also stops the search if it is queued or running. Its notes remain. */
export function deleteWebSearch({ store }: UnlockedVault, requestId: string): Promise<void> {
	return store.commitChanges([deleteRecord(requestId)]);
}

/** Rejects if the search may not leave, and otherwise returns the changes to the guard's state. */
async function admitSearch(
	vault: UnlockedVault,
	{ requestId, payload, hasGuardConsent }: ReviewedSearch,
): Promise<Change[]> {
	const { projectId, text } = payload.content;
	if (text !== normalizeSearchQuery(text)) throw new RangeError("payload text is not normalized");
	const queryError = findQueryError(text);
	if (queryError) throw queryError;
	await checkChannelPolicy(vault, projectId, "search");
	await assertSearchNotPaused(vault, projectId);
	const request = await vault.store.loadRecord("searchRequests", requestId);
	const isRetry = request.state === "failed" && request.query === text;
	return isRetry ? [] : [await admitQuery(vault, projectId, text, hasGuardConsent)];
}
