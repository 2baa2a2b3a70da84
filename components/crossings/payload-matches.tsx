import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import { Card } from "@/components/ui/card";
import { formatCount } from "@/components/ui/format";
import { MatchSpans } from "@/components/ui/match-spans";
import { VirtualList } from "@/components/ui/scrolling";
import { SectionLabel } from "@/components/ui/section";
import { EmptyState, ErrorState, LoadingState } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { useVault } from "@/contexts/vault-context";
import { useAbortableTask } from "@/hooks/use-abortable-task";
import { findPayloadExcerpts } from "@/src/actions/crossings";
import { createTimeSlicer } from "@/src/services/time-slicing";

const MAX_MATCH_COUNT = 500;

/** Lists each match of `query` in one payload, with the text around it. */
export function PayloadMatches({ payload, query }: { payload: string; query: string }): ReactNode {
	const { clock } = useVault().services;
	const { value: excerpts, failure } = useAbortableTask(query, (signal) =>
		findPayloadExcerpts(payload, query, MAX_MATCH_COUNT, createTimeSlicer(clock, signal)),
	);
	if (failure) return <ErrorState title="The search failed" failure={failure} />;
	if (!excerpts) return <LoadingState />;
	if (excerpts.length === 0) {
		return <EmptyState icon={SearchX} title="No matches" message="Try other words." />;
	}
	const countLabel = formatCount(excerpts.length, "match", "matches");
	return (
		<VirtualList
			data={excerpts}
			renderItem={({ item }) => (
				<Card>
					<Text variant="code">
						<MatchSpans {...item} />
					</Text>
				</Card>
			)}
			keyboardDismissMode="on-drag"
			ListHeaderComponent={
				<SectionLabel
					label={excerpts.length < MAX_MATCH_COUNT ? countLabel : `First ${countLabel}`}
				/>
			}
		/>
	);
}
