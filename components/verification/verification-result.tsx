import { router } from "expo-router";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Library from "lucide-react-native/icons/library";
import SearchCheck from "lucide-react-native/icons/search-check";
import { type ReactElement, type ReactNode, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { openTab } from "@/components/navigation/tabs";
import { Button } from "@/components/ui/button";
import { formatCount, formatNumber } from "@/components/ui/format";
import { GroupedList } from "@/components/ui/grouped-list";
import { Notice } from "@/components/ui/notice";
import { ProgressBar } from "@/components/ui/progress-bar";
import { EmptyState, ErrorState } from "@/components/ui/states";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { revealFinding, verifyDocument } from "@/src/actions/verification";
import type { Finding } from "@/src/ai/verification/check";
import { isProblem } from "@/src/ai/verification/describe-findings";
import type { Body, BodyRange } from "@/src/documents/body";
import type { DocumentController } from "@/src/editor/document-controller";
import { CoverageBanners } from "./coverage-banners";
import { FindingRow } from "./finding-row";
import { useVerification } from "./use-verification";

interface VerificationResultProps {
	controller: DocumentController;
	/** `undefined` checks the whole document. */
	range: BodyRange | undefined;
}

export function VerificationResult({ controller, range }: VerificationResultProps): ReactNode {
	const vault = useVault();
	const { documentId } = controller;
	const checkedBodyRef = useRef<Body>(undefined);
	const { report, failure, fraction, restartVerification } = useVerification(
		JSON.stringify([documentId, range]),
		async (options) => {
			checkedBodyRef.current = (await controller.readState()).body;
			return verifyDocument(vault, documentId, range, options);
		},
	);

	const { runAction: showInDocument } = useAction(async (finding: Finding) => {
		if (checkedBodyRef.current) await revealFinding(controller, checkedBodyRef.current, finding);
		router.dismissTo(`/documents/${documentId}`);
	});

	function renderRow(finding: Finding): ReactElement {
		return <FindingRow finding={finding} onShowInDocument={() => showInDocument(finding)} />;
	}

	if (failure)
		return (
			<ErrorState
				title="The check did not finish"
				failure={failure}
				onRetry={restartVerification}
			/>
		);
	if (!report) {
		return (
			<EmptyState
				icon={SearchCheck}
				tone="accent"
				title="Checking"
				message="Looking up each quotation, citation, figure and date in your sources."
			>
				<View style={styles.progress}>
					<ProgressBar label="Sources searched" fraction={fraction} />
				</View>
			</EmptyState>
		);
	}
	const { findings, searchedCount, emptyCount, unreadableCount } = report;
	if (findings.length === 0) {
		return (
			<EmptyState
				icon={SearchCheck}
				title="Nothing to check"
				message={`This ${range ? "selection" : "document"} has no quotation, citation, figure or date.`}
			>
				<Button label="Keep writing" onPress={router.back} />
			</EmptyState>
		);
	}
	if (searchedCount + emptyCount + unreadableCount === 0) {
		return (
			<EmptyState
				icon={Library}
				title="No sources yet"
				message="Add the papers that you rely on, and your quotations, citations, figures and dates can be checked against them."
			>
				<Button label="Go to Research" onPress={() => openTab("/research")} />
			</EmptyState>
		);
	}

	const problems = findings.filter(isProblem);
	const confirmations = findings.filter((finding) => !isProblem(finding));
	return (
		<GroupedList
			header={
				<>
					<Notice
						tone={problems.length > 0 ? "warning" : "success"}
						icon={problems.length > 0 ? undefined : CircleCheck}
						title={`${formatNumber(confirmations.length)} of ${formatNumber(findings.length)} found`}
						message={`Checked against ${formatCount(searchedCount, "source")}.`}
					/>
					<CoverageBanners report={report} />
				</>
			}
			groups={[
				{ label: "Needs a look", rows: problems.map(renderRow) },
				{ label: "Found", rows: confirmations.map(renderRow) },
			]}
			footnote="Found means that a source has the same words or value. Open it to judge whether it supports your point."
		/>
	);
}

const styles = StyleSheet.create({
	progress: { width: 200 },
});
