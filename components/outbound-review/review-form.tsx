import type { LucideIcon } from "lucide-react-native";
import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { type PropsWithChildren, type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/button";
import { formatCount } from "@/components/ui/format";
import { ScreenFooter } from "@/components/ui/screen";
import { ScrollArea } from "@/components/ui/scrolling";
import { Section } from "@/components/ui/section";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useStoreSnapshot } from "@/hooks/use-records";
import { matchProtectedTerms } from "@/src/screening/outbound/match-protected-terms";
import type { ProtectedMatch } from "@/src/screening/outbound/protected-match";
import type { ProtectedTermIndex } from "@/src/screening/outbound/protected-term-index";
import {
	isBlockingMatch,
	type ScreenedPayload,
	screenOutboundText,
} from "@/src/screening/screened-payload";
import { getTermIndex } from "@/src/screening/term-index-cache";
import type { Project } from "@/src/stores/schemas/project";
import { type PayloadAppearance, PayloadField } from "./payload-field";
import { TermList } from "./term-list";
import { UnlistedNameList } from "./unlisted-name-list";
import type { ReviewState } from "./use-outbound-review";

/** Its children are the channel's own notices, which follow the findings. */
export interface ReviewFormProps extends PropsWithChildren {
	review: ReviewState;
	/** Shown above the text. */
	summary?: ReactNode;
	appearance?: PayloadAppearance;
	/** Adds a button that is shown while matches block the text. */
	onInsertPlaceholders?(): void;
	/** Disables Send and says why. */
	blockReason?: string;
	sendButton?: { label: string; icon: LucideIcon };
	/** Receives the field's current text, screened after the press. A rejection is shown. */
	onSend(payload: ScreenedPayload): Promise<unknown>;
}

const SEND_BUTTON = { label: "Send", icon: ArrowUpRight };

export function ReviewForm({
	project,
	review,
	summary,
	appearance,
	onInsertPlaceholders,
	blockReason,
	sendButton = SEND_BUTTON,
	onSend,
	onCancel,
	children,
}: ReviewFormProps & { project: Project; onCancel(): void }): ReactNode {
	const { store, services } = useVault();
	const index = useTermIndex(project.id);
	const matches = matchProtectedTerms(index, review.debouncedText);
	const sending = useAction(() => screenOutboundText(store, review.outbound).then(onSend));
	const blockingMatches = matches.filter((match) =>
		isBlockingMatch(match, review.outbound.keptTermKeys),
	);
	const isBlocked = blockingMatches.length > 0;
	const hint = isBlocked ? describeBlock(listDistinctTerms(blockingMatches)) : blockReason;

	useEffect(() => {
		if (isBlocked) services.systemUi.playHaptic("warning");
	}, [isBlocked, services]);

	return (
		<>
			<ScrollArea contentStyle={styles.content}>
				{summary && <View style={styles.summary}>{summary}</View>}
				<Section label="These exact words will be sent">
					<PayloadField
						text={review.text}
						matches={blockingMatches}
						{...appearance}
						onChangeText={review.typeText}
					/>
				</Section>
				<TermList
					review={review}
					index={index}
					registerId={project.register}
					terms={listDistinctTerms(matches)}
				/>
				<UnlistedNameList projectId={project.id} text={review.debouncedText} />
				{children}
			</ScrollArea>
			<ScreenFooter hint={hint}>
				{isBlocked && onInsertPlaceholders && (
					<Button
						label="Use placeholders"
						variant="secondary"
						icon={ShieldCheck}
						onPress={onInsertPlaceholders}
					/>
				)}
				<View style={styles.buttons}>
					<View style={styles.button}>
						<Button label="Cancel" variant="secondary" onPress={onCancel} />
					</View>
					<View style={styles.button}>
						<Button
							{...sendButton}
							isDisabled={hint !== undefined}
							isPending={sending.isPending}
							onPress={sending.runAction}
						/>
					</View>
				</View>
			</ScreenFooter>
		</>
	);
}

/** The index has two source tables, and a change to either renders again. */
function useTermIndex(projectId: string): ProtectedTermIndex {
	useStoreSnapshot("allowedTerms", (store) => getTermIndex(store, projectId));
	return useStoreSnapshot("entities", (store) => getTermIndex(store, projectId));
}

/** An exact match represents its term, if it has one. */
function listDistinctTerms(matches: readonly ProtectedMatch[]): ProtectedMatch[] {
	const terms = new Map<string, ProtectedMatch>();
	for (const match of matches) {
		if (terms.get(match.termKey)?.certainty !== "exact") terms.set(match.termKey, match);
	}
	return [...terms.values()];
}

function describeBlock(terms: readonly ProtectedMatch[]): string {
	const exactCount = terms.filter(({ certainty }) => certainty === "exact").length;
	return exactCount > 0
		? `Remove ${formatCount(exactCount, "protected name")} to send.`
		: `Generalise or keep ${formatCount(terms.length, "highlighted term")} to send.`;
}

const styles = StyleSheet.create({
	content: { gap: 10 },
	summary: { gap: 10, marginBottom: 8 },
	// Unlike in a `ButtonRow`, a long label takes the width that it needs.
	buttons: { flexDirection: "row", flexWrap: "wrap-reverse", gap: 10 },
	button: { flexGrow: 1, maxWidth: "100%" },
});
