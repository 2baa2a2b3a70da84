import ShieldCheck from "lucide-react-native/icons/shield-check";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { Card } from "@/components/ui/card";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { formatCount } from "@/components/ui/format";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { MatchSpans } from "@/components/ui/match-spans";
import { Text } from "@/components/ui/text";
import { useShowToast } from "@/contexts/toast-context";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import {
	dismissSuggestion,
	type NameSuggestion,
	restoreSuggestion,
} from "@/src/actions/name-suggestions";
import { protectUnlistedName } from "@/src/actions/unlisted-names";
import { getTypeIcon } from "./entity-icons";

interface SuggestionCardProps {
	projectId: string;
	suggestion: NameSuggestion;
}

export function SuggestionCard({ projectId, suggestion }: SuggestionCardProps): ReactNode {
	const { name, kind, count, documentTitle, excerpt } = suggestion;
	const vault = useVault();
	const showToast = useShowToast();
	// The list is updated later than the store, and a second tap must not add the name again.
	const [isProtected, setIsProtected] = useState(false);
	const protection = useAction(async () => {
		await protectUnlistedName(vault, projectId, suggestion);
		setIsProtected(true);
		vault.services.systemUi.playHaptic("success");
	});
	const restoration = useAction((dismissalId: string) => restoreSuggestion(vault, dismissalId));
	const dismissal = useAction(async () => {
		const dismissalId = await dismissSuggestion(vault, projectId, name);
		showToast({
			message: `“${name}” will not be suggested again`,
			action: { label: "Undo", onPress: () => restoration.runAction(dismissalId) },
		});
	});
	if (isProtected) return null;
	return (
		<Card style={styles.card}>
			<ListRow
				title={name}
				description={`${formatCount(count, "mention")} · ${documentTitle}`}
				leading={<IconTile icon={getTypeIcon(kind)} />}
			/>
			<Text variant="excerpt" numberOfLines={3}>
				<MatchSpans {...excerpt} tone="accent" />
			</Text>
			<ChipGroup>
				<Chip
					label="Add and protect"
					accessibilityLabel={`Add and protect ${name}`}
					icon={ShieldCheck}
					isPrimary
					onPress={protection.runAction}
				/>
				<Chip
					label="Dismiss"
					accessibilityLabel={`Dismiss ${name}`}
					onPress={dismissal.runAction}
				/>
			</ChipGroup>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { paddingTop: 4, paddingBottom: 12, gap: 8 },
});
