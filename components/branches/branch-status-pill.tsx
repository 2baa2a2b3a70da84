import { router } from "expo-router";
import GitBranch from "lucide-react-native/icons/git-branch";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Badge } from "@/components/ui/badge";
import { formatCount } from "@/components/ui/format";
import { Touchable } from "@/components/ui/touchable";
import { usePagedRecords } from "@/hooks/use-records";
import { useStatusAnnouncement } from "@/hooks/use-status-announcement";
import type { Branch } from "@/src/stores/schemas/branch";
import { MIN_TOUCH_SIZE } from "@/theme/metrics";
import { STAGE_LABELS } from "./branch-labels";

/** The pill reports the first of these states that a branch is in. */
const REPORTED_STATES = ["running", "ready", "unsent", "failed"] as const;

/** Leads to the document's open branches. It renders nothing when there are none. */
export function BranchStatusPill({ documentId }: { documentId: string }): ReactNode {
	const { records } = usePagedRecords("branches", documentId);
	const state = REPORTED_STATES.find((name) => records.some((branch) => branch.state === name));
	const branches = records.filter((branch) => branch.state === state);
	const [newestBranch] = branches;
	const label = newestBranch ? formatStatus(newestBranch, branches.length) : "";
	useStatusAnnouncement(label);
	if (!newestBranch) return null;

	return (
		<Touchable
			aria-label={label}
			aria-live="polite"
			style={styles.touchTarget}
			onPress={() =>
				router.navigate(
					branches.length > 1
						? `/documents/${documentId}/branches`
						: `/branches/${newestBranch.id}`,
				)
			}
		>
			<Badge label={label} icon={GitBranch} tone={state === "failed" ? "error" : "accent"} />
		</Touchable>
	);
}

function formatStatus({ state, stage }: Branch, branchCount: number): string {
	const subject = formatCount(branchCount, "branch", "branches");
	if (state === "ready") return `${subject} ready to review`;
	if (state === "unsent") return `${subject} not sent yet`;
	if (state === "failed") return `${subject} did not finish`;
	if (branchCount > 1) return `${subject} being written`;
	return `Co-author is ${STAGE_LABELS[stage].toLowerCase()}…`;
}

const styles = StyleSheet.create({
	touchTarget: {
		minHeight: MIN_TOUCH_SIZE,
		maxWidth: "100%",
		alignSelf: "center",
		justifyContent: "center",
	},
});
