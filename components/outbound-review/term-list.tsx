import WandSparkles from "lucide-react-native/icons/wand-sparkles";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { formatCount } from "@/components/ui/format";
import { Text } from "@/components/ui/text";
import { useRecords } from "@/hooks/use-records";
import { listGeneralisations } from "@/src/screening/outbound/generalisations";
import { matchProtectedTerms } from "@/src/screening/outbound/match-protected-terms";
import type { ProtectedMatch } from "@/src/screening/outbound/protected-match";
import type { ProtectedTermIndex } from "@/src/screening/outbound/protected-term-index";
import { generaliseAllTerms, replaceTerm } from "@/src/screening/outbound/replace-terms";
import { findBlockingMatches, isBlockingMatch } from "@/src/screening/screened-payload";
import type { RegisterId } from "@/src/stores/schemas/project";
import { ROOT_ID } from "@/src/stores/tables";
import { describeMatch } from "./match-description";
import { TermCard } from "./term-card";
import type { ReviewState } from "./use-outbound-review";

const MAX_CARD_COUNT = 20;

interface TermListProps {
	review: ReviewState;
	index: ProtectedTermIndex;
	registerId: RegisterId;
	/** One match for each distinct term. */
	terms: readonly ProtectedMatch[];
}

/** Each edit matches the current text again, because the offsets in `terms` can be out of date. */
export function TermList({ review, index, registerId, terms }: TermListProps): ReactNode {
	const { records: projects } = useRecords("projects", ROOT_ID);
	const { text, outbound, replaceText } = review;
	const blockingTerms = terms.filter((term) => isBlockingMatch(term, outbound.keptTermKeys));
	const hiddenTerms = new Set(blockingTerms.slice(MAX_CARD_COUNT));

	function generaliseText(): void {
		const matches = findBlockingMatches(index, { ...outbound, text });
		replaceText(generaliseAllTerms(index, text, matches, registerId));
	}

	return (
		<>
			{blockingTerms.length > 1 && (
				<Button
					label="Generalise all"
					variant="secondary"
					icon={WandSparkles}
					onPress={generaliseText}
				/>
			)}
			{terms
				.filter((term) => !hiddenTerms.has(term))
				.map((term) => (
					<TermCard
						key={term.termKey}
						review={review}
						match={term}
						description={describeMatch(term, projects)}
						phrases={listGeneralisations(index, term, registerId)}
						onReplace={(phrase) =>
							replaceText(replaceTerm(text, matchProtectedTerms(index, text), term.termKey, phrase))
						}
					/>
				))}
			{hiddenTerms.size > 0 && (
				<Text variant="caption" color="textSecondary" isCentered>
					{formatCount(hiddenTerms.size, "more term")} will appear as you settle these.
				</Text>
			)}
		</>
	);
}
