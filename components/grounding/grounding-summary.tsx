import { router } from "expo-router";
import Library from "lucide-react-native/icons/library";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { formatCount } from "@/components/ui/format";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { GroundingScope, ResolvedSelection } from "@/src/ai/grounding/selection";
import { MIN_TOUCH_SIZE } from "@/theme/metrics";
import { FONTS } from "@/theme/typography";
import { useGroundingSelection } from "./use-grounding-selection";

export function openGroundingScreen({ projectId, ownerId, isRemote }: GroundingScope): void {
	router.push({
		pathname: "/projects/[projectId]/grounding",
		params: { projectId, ownerId, target: isRemote ? "remote" : "local" },
	});
}

/** One line that says what a model may read, and opens the choice. */
export function GroundingSummary({ scope }: { scope: GroundingScope }): ReactNode {
	const { value: selection } = useGroundingSelection(scope);
	return (
		<Touchable onPress={() => openGroundingScreen(scope)} style={styles.row}>
			<Icon icon={Library} size={16} color="textSecondary" />
			<Text
				variant="caption"
				color="textSecondary"
				maxFontSizeMultiplier={1.5}
				style={styles.summary}
			>
				{selection ? describeSelection(selection) : "Sources and entries"}
			</Text>
			<Text variant="label" color="textSecondary" maxFontSizeMultiplier={1.5} style={styles.action}>
				Change
			</Text>
		</Touchable>
	);
}

function describeSelection({ sourceIds, entityIds }: ResolvedSelection): string {
	const counts = [
		sourceIds.length > 0 && formatCount(sourceIds.length, "source"),
		entityIds.length > 0 && formatCount(entityIds.length, "entry", "entries"),
	];
	return `Uses ${counts.filter(Boolean).join(" and ") || "no sources or entries"}`;
}

const styles = StyleSheet.create({
	row: {
		minHeight: MIN_TOUCH_SIZE,
		flexDirection: "row",
		alignItems: "center",
		gap: 8,
		padding: 8,
	},
	summary: { flex: 1 },
	action: { fontFamily: FONTS.bold },
});
