import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/button";
import { formatCount, formatNumber } from "@/components/ui/format";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { Sheet, type SheetControlProps } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { REMOVAL_KINDS, type Removal, type RemovalKind } from "@/src/screening/inbound/removal";
import type { TextVariant } from "@/theme/typography";

const PAGE_SIZE = 10;
const MAX_EXCERPT_LENGTH = 600;

const KIND_LABELS: Record<RemovalKind, { title: string; reason: string; variant: TextVariant }> = {
	instruction: {
		title: "Instructions to an AI",
		reason: "These try to tell the co-author what to do.",
		variant: "excerpt",
	},
	hiddenText: {
		title: "Hidden text",
		reason: "A person reading the original would not see this.",
		variant: "excerpt",
	},
	roleMarker: {
		title: "Fake chat markers",
		reason: "These make text look as if it came from you or from Carrel.",
		variant: "code",
	},
	script: {
		title: "Scripts",
		reason: "Code meant for a browser. Carrel never runs it.",
		variant: "code",
	},
	invisibleCharacters: {
		title: "Invisible characters",
		reason: "Often harmless, but they can disguise words or change their order.",
		variant: "code",
	},
};

interface RemovalsProps {
	removals: readonly Removal[];
}

export function RemovedContentSheet({
	removals,
	...sheet
}: RemovalsProps & SheetControlProps): ReactNode {
	return (
		<Sheet {...sheet} title="Kept from the co-author">
			<Text variant="callout" color="textSecondary">
				Carrel takes these out before the co-author reads this text. Your copy is unchanged.
			</Text>
			<View style={styles.sections}>
				{REMOVAL_KINDS.map((kind) => (
					<RemovalSection
						key={kind}
						kind={kind}
						removals={removals.filter((removal) => removal.kind === kind)}
					/>
				))}
			</View>
			<Button label="Done" variant="secondary" onPress={sheet.onClose} />
		</Sheet>
	);
}

function RemovalSection({ kind, removals }: RemovalsProps & { kind: RemovalKind }): ReactNode {
	const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
	if (removals.length === 0) return null;
	const { title, reason, variant } = KIND_LABELS[kind];
	const texts = [...new Set(removals.map((removal) => removal.text))];
	return (
		<Section label={`${title} · ${formatNumber(removals.length)}`} footnote={reason}>
			<ListGroup>
				{texts.slice(0, visibleCount).map((text) => (
					<Excerpt key={text} text={text} variant={variant} />
				))}
				{texts.length > visibleCount && (
					<ListRow
						title="Show more"
						value={`${formatNumber(texts.length - visibleCount)} left`}
						trailing={null}
						onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
					/>
				)}
			</ListGroup>
		</Section>
	);
}

function Excerpt({ text, variant }: { text: string; variant: TextVariant }): ReactNode {
	const omittedLength = text.length - MAX_EXCERPT_LENGTH;
	return (
		<View style={styles.excerpt}>
			<Text variant={variant}>{text.slice(0, MAX_EXCERPT_LENGTH)}</Text>
			{omittedLength > 0 && (
				<Text variant="caption" color="textSecondary">
					… and {formatCount(omittedLength, "more character")}
				</Text>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	sections: { gap: 20, paddingVertical: 8 },
	excerpt: { gap: 4, paddingVertical: 12 },
});
