import Check from "lucide-react-native/icons/check";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { formatCount } from "@/components/ui/format";
import { IconTile } from "@/components/ui/icon-tile";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import { useVault } from "@/contexts/vault-context";
import { useObservable } from "@/hooks/use-observable";
import { isStageComplete } from "@/src/ai/branch-state";
import { countTextWords } from "@/src/documents/word-count";
import { type Branch, type BranchContent, STAGES, type Stage } from "@/src/stores/schemas/branch";
import { RADII } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme";
import { STAGE_LABELS } from "./branch-labels";

const STATUS_LABELS = {
	complete: "done",
	running: "in progress",
	failed: "not finished",
	pending: "not started",
};
type StageStatus = keyof typeof STATUS_LABELS;

interface StageProps {
	branch: Branch;
	stage: Stage;
	text: string;
}

/** The four stages of a branch that is running or did not finish. */
export function StageTimeline({
	branch,
	content,
}: {
	branch: Branch;
	content: BranchContent;
}): ReactNode {
	return STAGES.map((stage) => (
		<StageRow key={stage} branch={branch} stage={stage} text={content[stage]} />
	));
}

function StageRow(props: StageProps): ReactNode {
	const styles = useStyles();
	const status = getStageStatus(props.branch, props.stage);
	const label = STAGE_LABELS[props.stage];
	return (
		<View style={styles.row}>
			<StageIcon status={status} />
			<View style={styles.details}>
				<Text
					role="heading"
					aria-level={2}
					aria-label={`${label}, ${STATUS_LABELS[status]}`}
					variant="button"
					color={status === "pending" ? "textSecondary" : "text"}
				>
					{label}
				</Text>
				{status === "running" ? (
					<StreamingText branchId={props.branch.id} />
				) : (
					<StoredText {...props} />
				)}
			</View>
		</View>
	);
}

function StageIcon({ status }: { status: StageStatus }): ReactNode {
	const styles = useStyles();
	if (status === "complete") return <IconTile icon={Check} tone="success" size="small" />;
	if (status === "failed") return <IconTile icon={X} tone="error" size="small" />;
	if (status === "pending") return <View style={[styles.tile, styles.pendingTile]} />;
	return (
		<View style={[styles.tile, styles.runningTile]}>
			<Spinner size={16} color="accent" />
		</View>
	);
}

/** The only component that renders again for each token. */
function StreamingText({ branchId }: { branchId: string }): ReactNode {
	const { text } = useObservable(useVault().jobs.observeProgress(branchId));
	return (
		<Card>
			<Text variant="excerpt" color={text ? "text" : "textSecondary"}>
				{text || "Reading…"}
				<Text aria-hidden variant="excerpt" color="success">
					|
				</Text>
			</Text>
		</Card>
	);
}

function StoredText({ branch, stage, text }: StageProps): ReactNode {
	if (!text) return null;
	if (branch.state === "running") {
		return (
			<Text variant="callout" color="textSecondary" numberOfLines={3}>
				{stage === "draft" ? formatCount(countTextWords(text), "word") : text}
			</Text>
		);
	}
	return (
		<Card>
			<Text variant="excerpt">{text}</Text>
		</Card>
	);
}

function getStageStatus(branch: Branch, stage: Stage): StageStatus {
	if (isStageComplete(branch, stage)) return "complete";
	if (stage !== branch.stage) return "pending";
	return branch.state === "running" ? "running" : "failed";
}

const useStyles = createStylesHook((colors) => ({
	row: { flexDirection: "row", gap: 12 },
	details: { flex: 1, gap: 8, paddingTop: 5 },
	tile: {
		width: 32,
		height: 32,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADII.pill,
	},
	pendingTile: { borderWidth: 1.5, borderColor: colors.switchOff },
	runningTile: { backgroundColor: colors.accentContainer },
}));
