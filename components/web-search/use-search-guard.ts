import { useRecords } from "@/hooks/use-records";
import { suggestBroaderQueries } from "@/src/screening/broader-queries";
import {
	assessSearchRisk,
	collectEntityStems,
	type GuardAssessment,
} from "@/src/screening/search-guard";

export interface SearchGuard extends GuardAssessment {
	readonly isPaused: boolean;
	readonly broaderQueries: readonly string[];
}

export function useSearchGuard(projectId: string, query: string): SearchGuard {
	const state = useRecords("searchGuardStates", projectId).records[0];
	const entityStems = useEntityStems(projectId);
	const recentQueries = state?.recentQueries ?? [];
	const assessment = assessSearchRisk(recentQueries, query, entityStems);
	return {
		...assessment,
		isPaused: state?.isPaused ?? false,
		broaderQueries: assessment.needsConsent
			? suggestBroaderQueries(recentQueries, query, entityStems)
			: [],
	};
}

function useEntityStems(projectId: string): ReadonlySet<string> {
	return collectEntityStems(useRecords("entities", projectId).records);
}
