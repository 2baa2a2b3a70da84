import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { formatRelativeTime } from "@/components/ui/format";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { useCurrentTime } from "@/hooks/use-current-time";
import { useIsLargeText } from "@/hooks/use-text-space";
import type { ErrorCode } from "@/src/services/app-error";
import type { Branch, BranchState } from "@/src/stores/schemas/branch";
import type { Tone } from "@/theme/colors";
import { getBranchLabel } from "./branch-labels";
import { formatRoute } from "./route-badge";

interface StatusBadge {
	readonly label: string;
	readonly tone?: Tone;
}

const FAILURE_BADGES: Partial<Record<ErrorCode, StatusBadge>> = {
	aborted: { label: "Stopped" },
	placeholderInvented: { label: "Has a gap", tone: "warning" },
};

const STATE_BADGES: Record<BranchState, StatusBadge> = {
	unsent: { label: "Not sent", tone: "warning" },
	running: { label: "Writing", tone: "accent" },
	ready: { label: "Ready", tone: "accent" },
	adopted: { label: "Adopted", tone: "success" },
	discarded: { label: "Discarded" },
	failed: { label: "Failed", tone: "error" },
};

export function BranchCard({ branch }: { branch: Branch }): ReactNode {
	const currentTime = useCurrentTime();
	const isLargeText = useIsLargeText();
	const { title, icon } = getBranchLabel(branch);
	const failureBadge =
		branch.state === "failed" && branch.error && FAILURE_BADGES[branch.error.code];
	const summary = branch.excerpt || branch.prompt;
	return (
		<Card onPress={() => router.push(`/branches/${branch.id}`)}>
			<View style={isLargeText ? styles.stackedHeader : styles.header}>
				{!isLargeText && <IconTile icon={icon} />}
				<View style={!isLargeText && styles.titles}>
					<Text variant="button">{title}</Text>
					<Text variant="caption" color="textSecondary">
						{formatRelativeTime(branch.createdAt, currentTime)}
					</Text>
				</View>
				<Badge {...(failureBadge || STATE_BADGES[branch.state])} />
			</View>
			{summary ? (
				<Text variant="excerpt" numberOfLines={2}>
					{summary}
				</Text>
			) : null}
			{branch.modelRoute && (
				<Text variant="caption" color="textSecondary" numberOfLines={1}>
					{formatRoute(branch)}
				</Text>
			)}
		</Card>
	);
}

const styles = StyleSheet.create({
	header: { flexDirection: "row", alignItems: "center", gap: 12 },
	stackedHeader: { alignItems: "flex-start", gap: 8 },
	titles: { flex: 1 },
});
