import ShieldAlert from "lucide-react-native/icons/shield-alert";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Card } from "@/components/ui/card";
import { CardHeader } from "@/components/ui/card-header";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { allowTerm } from "@/src/actions/outbound-review";
import type { ProtectedMatch } from "@/src/screening/outbound/protected-match";
import { isBlockingMatch } from "@/src/screening/screened-payload";
import type { ReviewState } from "./use-outbound-review";

interface TermCardProps {
	review: ReviewState;
	match: ProtectedMatch;
	description: string;
	/** Generalisations, best first. */
	phrases: readonly string[];
	/** An empty `phrase` removes the term. */
	onReplace(phrase: string): void;
}

export function TermCard({
	review,
	match,
	description,
	phrases,
	onReplace,
}: TermCardProps): ReactNode {
	const vault = useVault();
	const { projectId, keptTermKeys } = review.outbound;
	const allowance = useAction(() => allowTerm(vault, projectId, match.text));
	const isExact = match.certainty === "exact";

	if (!isBlockingMatch(match, keptTermKeys)) {
		return (
			<Card>
				<CardHeader
					icon={ShieldAlert}
					title={match.text}
					titleVariant="rowTitle"
					subtitle="Kept this time. It will be sent."
					accessory={<Chip label="Undo" onPress={() => review.setTermKept(match.termKey, false)} />}
				/>
			</Card>
		);
	}
	return (
		<Card style={styles.card}>
			<CardHeader
				icon={isExact ? ShieldCheck : ShieldAlert}
				tone={isExact ? "error" : "warning"}
				title={match.text}
				titleVariant="rowTitle"
				subtitle={description}
			/>
			<ChipGroup>
				{phrases.map((phrase, index) => (
					<Chip
						key={phrase}
						label={`Use “${phrase}”`}
						isPrimary={index === 0}
						onPress={() => onReplace(phrase)}
					/>
				))}
				<Chip label="Remove" onPress={() => onReplace("")} />
				{!isExact && (
					<>
						<Chip label="Keep once" onPress={() => review.setTermKept(match.termKey, true)} />
						<Chip label="Keep for this project" onPress={allowance.runAction} />
					</>
				)}
			</ChipGroup>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { paddingBottom: 12 },
});
