import type { Duration } from "date-fns";
import { sub } from "date-fns/sub";
import { createEntity } from "@/src/actions/entities";
import { cancelOutboundText } from "@/src/actions/outbound-review";
import { sendWebSearch, startWebSearch } from "@/src/actions/web-search";
import { createBlankValues } from "@/src/entities/entity-form";
import { getEntityType } from "@/src/entities/entity-types";
import { getSearchTarget } from "@/src/network/search/search-target";
import { screenOutboundText } from "@/src/screening/screened-payload";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import type { RegisterId } from "@/src/stores/schemas/project";
import { ROOT_ID } from "@/src/stores/tables";
import { SAMPLE_SEARCH_SERVICE_URL } from "../fakes/http-search-service";
import type { ManualClock } from "../fakes/manual-clock";
import { SAMPLE_ENTITIES } from "./sample-entities";

interface SampleSearch {
	/** How long before the present the search was made. */
	readonly age: Duration;
	readonly query: string;
	/** The query that is sent, if the review changes it. */
	readonly editedQuery?: string;
	/** Cancels the review, which logs a `query` with a protected term as blocked. */
	readonly isCancelled?: boolean;
}

/** By the register of the sample project, oldest first. */
const SAMPLE_SEARCHES: Partial<Record<RegisterId, SampleSearch[]>> = {
	legal: [
		{ age: { days: 1, hours: 1 }, query: "force majeure notice periods" },
		{ age: { minutes: 41 }, query: "Ostrava turbine recall", isCancelled: true },
		{
			age: { minutes: 24 },
			query: "Harlow Mills remedies for late delivery",
			editedQuery: "remedies for late delivery",
		},
	],
	journalism: [
		{ age: { days: 10 }, query: "contract splitting in public procurement" },
		{ age: { days: 6, minutes: 12 }, query: "Imogen Thackeray grievance", isCancelled: true },
		{
			age: { days: 6 },
			query: "Selwyn Harbour Board whistleblower protection",
			editedQuery: "whistleblower protection",
		},
	],
};

/** Gives each sample project its entities, then runs its searches through the real gateway. */
export async function addSampleKnowledge(vault: UnlockedVault, clock: ManualClock): Promise<void> {
	const currentTime = clock.getTime();
	const { records: projects } = await vault.store.loadRecords("projects", ROOT_ID);
	for (const { id: projectId, register } of projects) {
		for (const values of SAMPLE_ENTITIES[register] ?? []) {
			const blankValues = createBlankValues(getEntityType(register, values.type));
			await createEntity(vault, projectId, { ...blankValues, ...values });
		}
		for (const search of SAMPLE_SEARCHES[register] ?? []) {
			clock.setTime(sub(currentTime, search.age).getTime());
			await runSearch(vault, projectId, search);
		}
		clock.setTime(currentTime);
	}
}

async function runSearch(
	vault: UnlockedVault,
	projectId: string,
	{ query, editedQuery: text = query, isCancelled }: SampleSearch,
): Promise<void> {
	const outbound = { projectId, text, isEdited: text !== query, keptTermKeys: [] };
	if (isCancelled) {
		return cancelOutboundText(vault, outbound, getSearchTarget(SAMPLE_SEARCH_SERVICE_URL));
	}
	const requestId = await startWebSearch(vault, projectId, query);
	const payload = await screenOutboundText(vault.store, outbound);
	await sendWebSearch(
		vault,
		{ requestId, payload, hasGuardConsent: false },
		SAMPLE_SEARCH_SERVICE_URL,
	);
	await vault.jobs.waitUntilIdle();
}
