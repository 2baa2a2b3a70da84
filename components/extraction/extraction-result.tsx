import { router } from "expo-router";
import Globe from "lucide-react-native/icons/globe";
import ListChecks from "lucide-react-native/icons/list-checks";
import PencilLine from "lucide-react-native/icons/pencil-line";
import type { ReactNode } from "react";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { GroupedList } from "@/components/ui/grouped-list";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { EmptyState, ErrorState, LoadingState } from "@/components/ui/states";
import { useStartWebSearch } from "@/components/web-search/use-start-web-search";
import { useVault } from "@/contexts/vault-context";
import { useAsyncValue } from "@/hooks/use-async-value";
import { isExtractionEmpty, loadExtractionResult } from "@/src/actions/extraction";
import type { Extraction } from "@/src/stores/schemas/extraction";
import { CitationRow, ClaimRow } from "./extraction-rows";
import { ModelStatus } from "./model-status";
import { useExtractionNavigation } from "./use-extraction-navigation";

interface ExtractionResultProps {
	extraction: Extraction;
	projectId: string;
	onRefresh(): void;
}

export function ExtractionResult({
	extraction,
	projectId,
	onRefresh,
}: ExtractionResultProps): ReactNode {
	const vault = useVault();
	const startWebSearch = useStartWebSearch();
	const { showRange, openCitation } = useExtractionNavigation(extraction);
	const { value, failure } = useAsyncValue(`${extraction.id}/${extraction.modelState}`, () =>
		loadExtractionResult(vault, extraction),
	);

	if (failure)
		return <ErrorState title="This list cannot be opened" failure={failure} onRetry={onRefresh} />;
	if (!value) return <LoadingState />;
	const { content, isOutdated } = value;
	if (isExtractionEmpty(content) && extraction.modelState === "unused") {
		return (
			<EmptyState
				icon={ListChecks}
				title="Nothing to extract yet"
				message="Write a few sentences, and their citations, claims and follow-up topics will be listed here."
			>
				<Button label="Keep writing" onPress={router.back} />
			</EmptyState>
		);
	}
	return (
		<GroupedList
			header={
				isOutdated ? (
					<Banner
						tone="warning"
						icon={PencilLine}
						message="Outdated: you have edited the page since."
						action={{ label: "Update", onPress: onRefresh }}
					/>
				) : (
					<ModelStatus extraction={extraction} onRetry={onRefresh} />
				)
			}
			groups={[
				{
					label: "Citations",
					emptyMessage: "None yet. Clip a passage from a source, or type a citation.",
					rows: content.citations.map((citation) => (
						<CitationRow
							key={citation.text}
							citation={citation}
							onPress={() => openCitation(citation)}
						/>
					)),
				},
				{
					label: "Claims",
					emptyMessage: "No sentence makes a claim that could be checked.",
					rows: content.claims.map((claim) => (
						<ClaimRow key={claim.range.from} claim={claim} onPress={() => showRange(claim.range)} />
					)),
				},
				{
					label: "Follow up",
					emptyMessage: "No topic stands out yet.",
					rows: content.followUps.map((topic) => (
						<ListRow
							key={topic}
							title={topic}
							trailing={<Icon icon={Globe} size={18} color="textSecondary" />}
							onPress={() => startWebSearch(projectId, topic)}
						/>
					)),
				},
			]}
			footnote={
				extraction.modelState === "done"
					? "The on-device model chose the claims and topics. You review a topic before it is searched."
					: "You review a topic before it is searched."
			}
		/>
	);
}
