import { SAMPLE_SEARCH_SERVICE_URL } from "@/dev/fakes/http-search-service";
import {
	copyWebSearch,
	deleteWebSearch,
	sendWebSearch,
	startWebSearch,
} from "@/src/actions/web-search";
import { setSearchPaused } from "@/src/actions/web-search-guard";
import { saveSearchService } from "@/src/actions/web-search-service";
import { screenText } from "../../network/gateway-fixture";
import { MARKER } from "../../support/marker-scan";
import type { Scenario } from "../scenario-fixture";

async function addSearch({ vault, projectId }) {
	await saveSearchService(vault, SAMPLE_SEARCH_SERVICE_URL);
	return { requestId: await startWebSearch(vault, projectId, MARKER) };
}

async function approveSearch(app) {
	const payload = await screenText(app, MARKER);
	return { requestId: app.requestId, payload, hasGuardConsent: false };
}

export const SEARCH_SCENARIOS: Scenario[] = [
	{
		name: "saveSearchService",
		runAction: ({ vault }) => saveSearchService(vault, `https://${MARKER}.example.org`),
	},
	{
		name: "startWebSearch",
		runAction: ({ vault, projectId }) => startWebSearch(vault, projectId, MARKER),
	},
	{
		name: "sendWebSearch",
		prepareApp: addSearch,
		runAction: async (app) =>
			sendWebSearch(app.vault, await approveSearch(app), SAMPLE_SEARCH_SERVICE_URL),
	},
	{
		name: "copyWebSearch",
		prepareApp: addSearch,
		runAction: async (app) => copyWebSearch(app.vault, await approveSearch(app)),
	},
	{
		name: "deleteWebSearch",
		prepareApp: addSearch,
		runAction: ({ vault, requestId }) => deleteWebSearch(vault, requestId),
	},
	{
		name: "setSearchPaused",
		runAction: ({ vault, projectId }) => setSearchPaused(vault, projectId, true),
	},
];
