import type { ReactNode } from "react";
import { View } from "react-native";
import { describeInterruptions } from "@/components/recording/interruption-banner";
import { Badge } from "@/components/ui/badge";
import { formatCount } from "@/components/ui/format";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { useVault } from "@/contexts/vault-context";
import { useObservableSelector } from "@/hooks/use-observable";
import { getRecoveryStep } from "@/src/actions/capture";
import { type Failure, getFailureMessage } from "@/src/services/app-error";
import type { Source } from "@/src/stores/schemas/source";
import { RADII } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme";

const ACTIVE_STATE_LABELS: Partial<Record<Source["state"], string>> = {
	reading: "Reading",
	transcribing: "Transcribing",
	summarising: "Summarising",
};

/** It renders nothing for a source that is ready. */
export function SourceStateBadge({ source }: { source: Source }): ReactNode {
	const label = getActivityLabel(source);
	if (label) return <Badge label={label} tone="accent" />;
	if (source.state === "ready") return null;
	if (source.state === "queued") return <Badge label="Queued" />;
	return (
		<Badge label={getRecoveryStep(source) === "enterPassword" ? "Locked" : "Failed"} tone="error" />
	);
}

/** Shows a source's progress, the cause of its failure, or its summary. */
export function SourceRowBody({
	source,
	recoveryLabel,
}: {
	source: Source;
	recoveryLabel?: string;
}): ReactNode {
	const { error, summary, summaryMethod, damagedPageCount = 0, interruptions = [] } = source;
	const label = getActivityLabel(source);
	if (label) return <SourceProgress sourceId={source.id} label={label} />;
	if (error) return <SourceFailure failure={error} recoveryLabel={recoveryLabel} />;
	return (
		<>
			{summary !== "" && (
				<Text variant="callout" color="textSecondary" numberOfLines={3}>
					{summaryMethod === "keyPassages" && <Text variant="callout">Key passages: </Text>}
					{summary.replace(/\s+/g, " ")}
				</Text>
			)}
			{interruptions.length > 0 && (
				<Text variant="caption" color="warning">
					{describeInterruptions(interruptions)}
				</Text>
			)}
			{damagedPageCount > 0 && (
				<Text variant="caption" color="warning">
					{formatCount(damagedPageCount, "damaged page")} could not be read.
				</Text>
			)}
		</>
	);
}

/** The whole row is the button, because a screen reader could not reach one inside it. */
function SourceFailure({
	failure,
	recoveryLabel,
}: {
	failure: Failure;
	recoveryLabel?: string;
}): ReactNode {
	const styles = useStyles();
	return (
		<View style={styles.failure}>
			<Text variant="caption" color="error" style={styles.failureMessage}>
				{getFailureMessage(failure)}
			</Text>
			<View style={styles.action}>
				<Text variant="label">{recoveryLabel}</Text>
			</View>
		</View>
	);
}

function SourceProgress({ sourceId, label }: { sourceId: string; label: string }): ReactNode {
	const percent = useObservableSelector(useVault().jobs.observeProgress(sourceId), (progress) =>
		Math.round(100 * (progress.fraction ?? 0)),
	);
	return <ProgressBar label={label} fraction={percent / 100} />;
}

function getActivityLabel({ kind, blobRef, pendingBlobKey, state }: Source): string | undefined {
	if (state === "queued" && pendingBlobKey) return "Recording";
	const isCopying = state === "queued" && kind === "pdf" && !blobRef;
	return isCopying ? "Encrypting" : ACTIVE_STATE_LABELS[state];
}

const useStyles = createStylesHook((colors) => ({
	failure: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 10 },
	failureMessage: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
	action: {
		minHeight: 36,
		justifyContent: "center",
		paddingHorizontal: 13,
		borderRadius: RADII.pill,
		backgroundColor: colors.surfaceRaised,
	},
}));
