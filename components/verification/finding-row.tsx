import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleX from "lucide-react-native/icons/circle-x";
import PencilLine from "lucide-react-native/icons/pencil-line";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { Finding } from "@/src/ai/verification/check";
import type { Tone } from "@/theme/colors";
import { openSourceLocation } from "./open-source-location";

const KIND_LABELS: Record<Finding["kind"], string> = {
	quotation: "Quotation",
	citation: "Citation",
	figure: "Figure",
	date: "Date",
};

const STATUSES: Record<Finding["status"], { label: string; icon: LucideIcon; tone: Tone }> = {
	found: { label: "found in your sources", icon: CircleCheck, tone: "success" },
	foundInDocument: { label: "found only on your page", icon: CircleCheck, tone: "info" },
	notFound: { label: "not in your sources", icon: CircleAlert, tone: "warning" },
	wrongSource: { label: "is from another source", icon: CircleX, tone: "error" },
	wrongLocator: { label: "points to the wrong place", icon: CircleX, tone: "error" },
};

interface FindingRowProps {
	finding: Finding;
	/** Omit it if the checked text is not in the document. */
	onShowInDocument?(): void;
}

/** A press opens the source where there is one, and otherwise the document. */
export function FindingRow({ finding, onShowInDocument }: FindingRowProps): ReactNode {
	const { kind, status, text, location } = finding;
	const { label, icon, tone } = STATUSES[status];
	const detail = describeLocation(finding);
	const onPress = location ? () => openSourceLocation(location) : onShowInDocument;
	const content = (
		<>
			<Icon icon={icon} color={tone} />
			<View style={styles.label}>
				<Text variant="rowTitle">{`${KIND_LABELS[kind]} ${label}`}</Text>
				<Text variant="excerpt" numberOfLines={3}>
					{text}
				</Text>
				{detail !== undefined && detail !== text && (
					<Text variant="caption" color="textSecondary" numberOfLines={4}>
						{detail}
					</Text>
				)}
			</View>
		</>
	);
	if (!onPress) return <View style={styles.content}>{content}</View>;
	return (
		<View style={styles.row}>
			<Touchable onPress={onPress} style={[styles.content, styles.touchable]}>
				{content}
				{!onShowInDocument && <Icon icon={ChevronRight} size={18} color="textSecondary" />}
			</Touchable>
			{onShowInDocument && (
				<IconButton
					icon={PencilLine}
					label="Show on your page"
					color="textSecondary"
					onPress={onShowInDocument}
				/>
			)}
		</View>
	);
}

function describeLocation({ kind, location, citedAs }: Finding): string | undefined {
	if (!location) return undefined;
	const { sourceTitle, locator } = location;
	if (citedAs && kind === "citation")
		return `${sourceTitle} has nothing there. It ends at ${locator}.`;
	const reference = [sourceTitle, locator].filter(Boolean).join(", ");
	return citedAs ? `Found in ${reference}\nCited as ${citedAs}` : reference;
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: 8 },
	content: { flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 11 },
	touchable: { flex: 1 },
	label: { flex: 1, gap: 1 },
});
