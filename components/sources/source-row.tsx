import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Eye from "lucide-react-native/icons/eye";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSourceRecovery } from "@/components/capture/use-source-recovery";
import { Card } from "@/components/ui/card";
import { CardHeader } from "@/components/ui/card-header";
import { Icon } from "@/components/ui/icon";
import { SwipeRow } from "@/components/ui/swipe-row";
import { useRecords } from "@/hooks/use-records";
import { useIsNarrow } from "@/hooks/use-text-space";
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
	const isReady = source.state === "ready";
	const badge = !isReady && <SourceStateBadge source={source} />;
	const isNarrow = useIsNarrow();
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
					<CardHeader
						icon={SOURCE_ICONS[source.kind]}
						title={source.title}
						titleVariant="rowTitle"
						subtitle={describeSource(source, clipCount)}
						accessory={!isNarrow && badge}
						trailing={isReady && <Icon icon={ChevronRight} size={18} color="textSecondary" />}
					/>
					{isNarrow && badge && <View style={styles.badgeLine}>{badge}</View>}
					<SourceRowBody source={source} recoveryLabel={(action ?? openItem).label} />
				</Card>
			</SwipeRow>
			{sheets}
			{recovery.sheet}
		</>
	);
}

const styles = StyleSheet.create({
	badgeLine: { flexDirection: "row" },
});
