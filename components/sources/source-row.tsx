import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Eye from "lucide-react-native/icons/eye";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSourceRecovery } from "@/components/capture/use-source-recovery";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { SwipeRow } from "@/components/ui/swipe-row";
import { Text } from "@/components/ui/text";
import { useRecords } from "@/hooks/use-records";
import { getRecordingDurationMs } from "@/src/actions/recordings";
import type { Source } from "@/src/stores/schemas/source";
import { describeSource, SOURCE_ICONS } from "./source-labels";
import { SourceRowBody, SourceStateBadge } from "./source-row-status";
import { useSourceActions } from "./use-source-actions";

/** Pressing it opens the source, or takes the step that a failed source's button names. */
export function SourceRow({ source }: { source: Source }): ReactNode {
	const { menuItems, sheets } = useSourceActions(source);
	const recovery = useSourceRecovery(source);
	// A recording can be played even if its transcription failed.
	const hasAudio = getRecordingDurationMs(source) !== undefined;
	const action = hasAudio ? undefined : recovery.action;
	const clipCount = useRecords("clips", source.id).records.length;
	const openSource = (): void => router.push(`/sources/${source.id}`);
	const openItem = { label: "Open", icon: Eye, onPress: openSource };
	return (
		<>
			<SwipeRow
				title={source.title}
				actions={action ? [openItem, ...menuItems] : menuItems}
				onPress={(action ?? openItem).onPress}
			>
				<Card>
					<View style={styles.header}>
						<IconTile icon={SOURCE_ICONS[source.kind]} />
						<View style={styles.labels}>
							<Text variant="rowTitle" numberOfLines={source.pendingLink ? 1 : 2}>
								{source.title}
							</Text>
							<Text variant="caption" color="textSecondary" numberOfLines={1}>
								{describeSource(source, clipCount)}
							</Text>
						</View>
						<SourceStateBadge source={source} />
						{source.state === "ready" && (
							<Icon icon={ChevronRight} size={18} color="textSecondary" />
						)}
					</View>
					<SourceRowBody source={source} recoveryLabel={(action ?? openItem).label} />
				</Card>
			</SwipeRow>
			{sheets}
			{recovery.sheet}
		</>
	);
}

const styles = StyleSheet.create({
	header: { flexDirection: "row", alignItems: "center", gap: 12 },
	labels: { flex: 1, gap: 1 },
});
