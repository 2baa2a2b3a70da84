import { router } from "expo-router";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { ScreenHeader } from "@/components/ui/headers";
import { Screen } from "@/components/ui/screen";
import { VirtualList } from "@/components/ui/scrolling";
import { Section } from "@/components/ui/section";
import { EmptyState, ErrorState, LoadingState } from "@/components/ui/states";
import { UnreadableBanner } from "@/components/ui/unreadable-banner";
import { useRecord } from "@/hooks/use-records";
import { SuggestionCard } from "./suggestion-card";
import { useNameSuggestions } from "./use-name-suggestions";

const EXPLANATION =
	"Protecting a name adds it to the knowledge base and keeps it out of searches, links and remote AI.";

export function SuggestionsScreen({ projectId }: { projectId: string }): ReactNode {
	const { record: project } = useRecord("projects", projectId);
	const { value, failure, restartTask } = useNameSuggestions(projectId);
	return (
		<Screen>
			<ScreenHeader title="Names in your draft" subtitle={project?.name} />
			{failure && (
				<ErrorState
					title="Your draft could not be checked"
					failure={failure}
					onRetry={restartTask}
				/>
			)}
			{!value && !failure && <LoadingState />}
			{value && (
				<VirtualList
					data={value.suggestions}
					keyExtractor={({ name }) => name}
					renderItem={({ item }) => <SuggestionCard projectId={projectId} suggestion={item} />}
					ListHeaderComponent={
						<Section footnote={value.suggestions.length > 0 ? EXPLANATION : undefined}>
							<UnreadableBanner count={value.unreadableCount} />
						</Section>
					}
					ListEmptyComponent={
						<EmptyState
							icon={ShieldCheck}
							tone="success"
							title="No more names to review"
							message="Carrel can miss a name, such as a first name on its own. Add any others yourself."
						>
							<Button label="Done" onPress={router.back} />
						</EmptyState>
					}
				/>
			)}
		</Screen>
	);
}
