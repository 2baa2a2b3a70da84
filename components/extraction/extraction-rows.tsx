import type { LucideIcon } from "lucide-react-native";
import Asterisk from "lucide-react-native/icons/asterisk";
import AudioLines from "lucide-react-native/icons/audio-lines";
import BookOpen from "lucide-react-native/icons/book-open";
import Check from "lucide-react-native/icons/check";
import FileText from "lucide-react-native/icons/file-text";
import Landmark from "lucide-react-native/icons/landmark";
import Link from "lucide-react-native/icons/link";
import Scale from "lucide-react-native/icons/scale";
import StickyNote from "lucide-react-native/icons/sticky-note";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/ui/badge";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useIsLargeText } from "@/hooks/use-text-space";
import type { Claim, ExtractedCitation } from "@/src/stores/schemas/extraction";

const CITATION_ICONS: Record<ExtractedCitation["kind"], LucideIcon> = {
	link: Link,
	pdf: FileText,
	note: StickyNote,
	audio: AudioLines,
	case: Scale,
	statute: Landmark,
	authorYear: BookOpen,
	doi: BookOpen,
	url: Link,
	footnote: Asterisk,
};

export function CitationRow({
	citation,
	onPress,
}: {
	citation: ExtractedCitation;
	onPress(): void;
}): ReactNode {
	return (
		<ListRow
			icon={CITATION_ICONS[citation.kind]}
			title={citation.text}
			value={citation.locator || undefined}
			trailing={null}
			onPress={onPress}
		/>
	);
}

export function ClaimRow({ claim, onPress }: { claim: Claim; onPress(): void }): ReactNode {
	const isLargeText = useIsLargeText();
	return (
		<Touchable
			accessibilityHint="Shows the sentence on your page"
			onPress={onPress}
			style={isLargeText ? styles.stackedClaim : styles.claim}
		>
			<Text variant="excerpt" numberOfLines={5} style={!isLargeText && styles.claimText}>
				{claim.text}
			</Text>
			<View style={!isLargeText && styles.badge}>
				{claim.isCited ? (
					<Badge tone="success" icon={Check} label="Cited" />
				) : (
					<Badge tone="warning" label="No source" />
				)}
			</View>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	claim: {
		minHeight: 52,
		flexDirection: "row",
		alignItems: "center",
		gap: 12,
		paddingVertical: 11,
	},
	stackedClaim: { alignItems: "flex-start", gap: 8, paddingVertical: 11 },
	claimText: { flex: 1 },
	badge: { maxWidth: "45%" },
});
