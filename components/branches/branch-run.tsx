import Square from "lucide-react-native/icons/square";
import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button, ButtonRow } from "@/components/ui/button";
import { ScreenFooter } from "@/components/ui/screen";
import { ScrollArea } from "@/components/ui/scrolling";
import { Text } from "@/components/ui/text";
import { useServices } from "@/contexts/services-context";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { stopBranch } from "@/src/actions/branches";
import { formatDuration } from "@/src/documents/timestamps";
import type { Branch, BranchContent } from "@/src/stores/schemas/branch";
import { returnToEditor } from "./editor-navigation";
import { RouteBadge } from "./route-badge";
import { StageTimeline } from "./stage-timeline";

const SECOND_MS = 1_000;

export function BranchRun({
	branch,
	content,
}: {
	branch: Branch;
	content: BranchContent;
}): ReactNode {
	const vault = useVault();
	const stop = useAction(() => stopBranch(vault, branch.id));
	return (
		<>
			<ScrollArea>
				<View style={styles.status}>
					<RouteBadge modelRoute={branch.modelRoute} provider={branch.provider} />
					<ElapsedTime startTime={branch.startedAt} />
				</View>
				<StageTimeline branch={branch} content={content} />
			</ScrollArea>
			<ScreenFooter>
				<ButtonRow>
					<Button
						label="Stop"
						icon={Square}
						variant="secondary"
						isPending={stop.isPending}
						onPress={stop.runAction}
					/>
					<Button label="Keep writing" onPress={() => returnToEditor(branch)} />
				</ButtonRow>
			</ScreenFooter>
		</>
	);
}

function ElapsedTime({ startTime }: { startTime: number }): ReactNode {
	const { clock } = useServices();
	const [currentTime, setCurrentTime] = useState(() => clock.getTime());
	const elapsedMs = Math.max(0, currentTime - startTime);

	useEffect(
		() =>
			clock.startTimer(() => setCurrentTime(clock.getTime()), SECOND_MS - (elapsedMs % SECOND_MS)),
		[clock, elapsedMs],
	);

	return (
		<Text role="timer" variant="caption" color="textSecondary" style={styles.time}>
			{formatDuration(elapsedMs)}
		</Text>
	);
}

const styles = StyleSheet.create({
	status: { minHeight: 24, flexDirection: "row", alignItems: "center", gap: 12 },
	time: { marginLeft: "auto", fontVariant: ["tabular-nums"] },
});
