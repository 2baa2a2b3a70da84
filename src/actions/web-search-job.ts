import { screenUnattendedText } from "@/src/network/gateway";
import { getSearchTarget } from "@/src/network/search/search-target";
import { createSearxngProvider } from "@/src/network/search/searxng-provider";
import { AppError } from "@/src/services/app-error";
import type { VaultJobHandler } from "@/src/session/unlocked-vault";
import { updateRecord } from "@/src/stores/changes";
import { getSettings } from "@/src/stores/settings";
import { assertSearchNotPaused } from "./web-search-guard";
import { saveSearchResults } from "./web-search-notes";

export const WEB_SEARCH_HANDLER: VaultJobHandler = {
	kind: "webSearch",
	isResumable: true,
	requiresNetwork: true,
	runJob: async (vault, { targetId, signal }) => {
		const request = await vault.store.loadRecord("searchRequests", targetId);
		// The app can end between storing the results and removing the job.
		if (request.state !== "queued") return [];
		const { projectId, query, originalQuery, keptTermKeys, serviceUrl } = request;
		if (!serviceUrl || serviceUrl !== getSettings(vault.store).searchServiceUrl) {
			throw new AppError("searchServiceChanged", "searchServiceUrl differs from the reviewed one");
		}
		await assertSearchNotPaused(vault, projectId);
		const outbound = { projectId, text: query, isEdited: query !== originalQuery, keptTermKeys };
		const payload = await screenUnattendedText(vault, outbound, getSearchTarget(serviceUrl));
		const results = await createSearxngProvider(vault, serviceUrl).searchWeb(payload, signal);
		await saveSearchResults(vault, request, results);
		return [];
	},
	createFailureChanges: (targetId, error) => [
		updateRecord("searchRequests", targetId, { state: "failed", error }),
	],
};
