import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { formatTime } from "@/components/ui/format";
import { IconTile } from "@/components/ui/icon-tile";
import { MatchSpans } from "@/components/ui/match-spans";
import { Text } from "@/components/ui/text";
import { useIsNarrow } from "@/hooks/use-text-space";
import { type CrossingMatch, getCrossingStatus } from "@/src/actions/crossings";
import type { Crossing } from "@/src/stores/schemas/crossing";
import { RADII } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme";
import { CHANNEL_LABELS, isScreened, RESULT_BADGES, STATUSES } from "./crossing-labels";

export function CrossingCard({ crossing, excerpt }: CrossingMatch): ReactNode {
	const styles = useStyles();
	return (
		<Card onPress={() => router.push(`/crossings/${crossing.id}`)}>
			<CrossingHeading crossing={crossing} />
			<View style={styles.payload}>
				<Text variant="code" numberOfLines={excerpt ? 3 : 2}>
					{excerpt ? <MatchSpans {...excerpt} /> : crossing.preview}
				</Text>
			</View>
		</Card>
	);
}

function CrossingHeading({ crossing }: { crossing: Crossing }): ReactNode {
	const styles = useStyles();
	const status = getCrossingStatus(crossing);
	const { label, icon, tone } = STATUSES[status];
	const isNarrow = useIsNarrow();
	const badge = isScreened(crossing) && <Badge {...RESULT_BADGES[crossing.screenResult]} />;
	return (
		<View style={styles.heading}>
			<View role="img" aria-label={label}>
				<IconTile icon={icon} tone={tone} />
			</View>
			<View style={styles.titles}>
				<Text variant="rowTitle" numberOfLines={2}>
					{status === "blocked" ? "Never left this device" : crossing.destination}
				</Text>
				<View style={styles.details}>
					<Text variant="caption" color="textSecondary">
						{CHANNEL_LABELS[crossing.channel]} · {formatTime(crossing.at)}
					</Text>
					{isNarrow && badge}
				</View>
			</View>
			{!isNarrow && badge}
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	heading: { flexDirection: "row", alignItems: "center", gap: 12 },
	titles: { flex: 1, gap: 1 },
	details: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		columnGap: 8,
	},
	payload: {
		paddingHorizontal: 12,
		paddingVertical: 10,
		borderRadius: RADII.tile,
		backgroundColor: colors.surfaceRaised,
	},
}));
