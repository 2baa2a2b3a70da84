import ShieldAlert from "lucide-react-native/icons/shield-alert";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import { Card } from "@/components/ui/card";
import { CardHeader } from "@/components/ui/card-header";
import { Chip } from "@/components/ui/chip";
import { ScreenHeader } from "@/components/ui/headers";
import { LoadBoundary } from "@/components/ui/load-boundary";
import { Screen } from "@/components/ui/screen";
import { VirtualList } from "@/components/ui/scrolling";
import { EmptyState } from "@/components/ui/states";
import { UnreadableBanner } from "@/components/ui/unreadable-banner";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useRecords } from "@/hooks/use-records";
import { deleteAllowedTerm } from "@/src/actions/outbound-review";
import { ANY_PARENT_ID } from "@/src/stores/record-cache";
import { ROOT_ID } from "@/src/stores/tables";

/** Lists the terms kept with "Keep for this project", so that the choice can be undone. */
export function AllowedTermsScreen(): ReactNode {
	const vault = useVault();
	const terms = useRecords("allowedTerms", ANY_PARENT_ID);
	const projects = useRecords("projects", ROOT_ID);
	const deletion = useAction((termId: string) => deleteAllowedTerm(vault, termId));

	return (
		<Screen>
			<ScreenHeader title="Kept words" subtitle="Sent without asking" />
			<VirtualList
				data={terms.records}
				ListHeaderComponent={<UnreadableBanner count={terms.unreadableCount} />}
				ListEmptyComponent={
					<LoadBoundary list={terms} errorTitle="Kept words could not be loaded">
						<EmptyState
							icon={ShieldCheck}
							title="No kept words"
							message="When you choose “Keep for this project” before sending, Carrel stops asking about that word and lists it here."
						/>
					</LoadBoundary>
				}
				renderItem={({ item: { id, projectId, text } }) => (
					<Card>
						<CardHeader
							icon={ShieldAlert}
							title={text}
							titleVariant="rowTitle"
							subtitle={projects.records.find((project) => project.id === projectId)?.name ?? ""}
							accessory={
								<Chip
									label="Ask again"
									accessibilityLabel={`Ask again about ${text}`}
									onPress={() => deletion.runAction(id)}
								/>
							}
						/>
					</Card>
				)}
			/>
		</Screen>
	);
}
