import { router } from "expo-router";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import GitBranch from "lucide-react-native/icons/git-branch";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Scissors from "lucide-react-native/icons/scissors";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { formatRoute } from "@/components/branches/route-badge";
import { isInterruption, listSettingsLinks } from "@/components/branches/settings-links";
import { openPassage } from "@/components/grounding/grounding-references";
import { Badge } from "@/components/ui/badge";
import { Banner } from "@/components/ui/banner";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { formatCount } from "@/components/ui/format";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { VerificationSection } from "@/components/verification/verification-section";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { retryAnswer } from "@/src/actions/conversation";
import { createBranchFromAnswer } from "@/src/actions/conversation-branch";
import { toProposedText } from "@/src/actions/conversation-job";
import { type Failure, getFailureMessage } from "@/src/services/app-error";
import type { Answer } from "@/src/stores/schemas/conversation";
import type { Project } from "@/src/stores/schemas/project";
import { AnswerAnnouncement } from "./answer-announcement";
import { AnswerText, StreamingAnswer } from "./answer-text";

interface AnswerMessageProps {
	project: Project;
	answer: Answer;
	/** Only the latest answer can be retried. */
	isLatest: boolean;
}

export function AnswerMessage(props: AnswerMessageProps): ReactNode {
	const { answer } = props;
	return (
		<>
			<AnswerAnnouncement answer={answer} />
			{answer.state === "running" ? (
				<StreamingAnswer answerId={answer.id} />
			) : (
				<FinishedAnswer {...props} />
			)}
		</>
	);
}

function FinishedAnswer(props: AnswerMessageProps): ReactNode {
	const { state, text, citedPassages, inventedCitationCount, error } = props.answer;
	return (
		<View style={styles.answer}>
			{text !== "" && <AnswerText text={text} citedPassages={citedPassages} />}
			{citedPassages.length > 0 && (
				<ListGroup>
					{citedPassages.map((passage, index) => (
						<ListRow
							key={JSON.stringify(passage)}
							leading={<Badge label={String(index + 1)} tone="accent" />}
							title={passage.citation.title}
							value={passage.citation.locator}
							onPress={() => openPassage(passage)}
						/>
					))}
				</ListGroup>
			)}
			{inventedCitationCount > 0 && (
				<Banner
					tone="warning"
					icon={CircleAlert}
					message="The model cited a source it was never given. That citation was removed, so check the claim."
				/>
			)}
			{error && <AnswerFailure {...props} failure={error} />}
			{state === "complete" && <AnswerActions {...props} />}
		</View>
	);
}

function AnswerActions({ project, answer, isLatest }: AnswerMessageProps): ReactNode {
	const vault = useVault();
	const hasProblems = answer.problemCount > 0;
	// Expanded checks scan every source, which is too slow to do for each earlier answer.
	const [areChecksExpanded, setAreChecksExpanded] = useState(hasProblems && isLatest);
	const branching = useAction(async () =>
		router.push(`/branches/${await createBranchFromAnswer(vault, answer)}`),
	);
	return (
		<>
			{answer.isTruncated && (
				<Banner tone="warning" icon={Scissors} message="Cut off at the model’s length limit." />
			)}
			{hasProblems && !areChecksExpanded && (
				<Banner
					tone="warning"
					icon={CircleAlert}
					message={`${formatCount(answer.problemCount, "check")} failed.`}
					action={{ label: "Show", onPress: () => setAreChecksExpanded(true) }}
				/>
			)}
			{areChecksExpanded && <VerificationSection {...toProposedText(project, answer)} />}
			<View>
				<ChipGroup>
					<Chip label="Make a branch" icon={GitBranch} onPress={branching.runAction} />
					{answer.checkCount > 0 && !hasProblems && (
						<Chip
							label={`${formatCount(answer.checkCount, "check")} passed`}
							icon={CircleCheck}
							trailingIcon={areChecksExpanded ? ChevronUp : ChevronDown}
							onPress={() => setAreChecksExpanded(!areChecksExpanded)}
						/>
					)}
				</ChipGroup>
				<Text variant="caption" color="textSecondary" style={styles.route}>
					{formatRoute(answer)}
					{answer.citedPassages.length === 0 && " · Cites no source"}
				</Text>
			</View>
		</>
	);
}

function AnswerFailure({
	project,
	answer,
	isLatest,
	failure,
}: AnswerMessageProps & { failure: Failure }): ReactNode {
	const vault = useVault();
	const retry = useAction(() => retryAnswer(vault, answer));
	const isStopped = isInterruption(failure);
	const sentences = [
		!isStopped && getFailureMessage(failure),
		answer.text && "The text above has not been checked.",
	];
	return (
		<Notice
			tone={isStopped ? "warning" : "error"}
			title={isStopped ? "Stopped before the end" : "This could not be answered"}
			message={sentences.filter(Boolean).join(" ")}
		>
			{isLatest && (
				<ChipGroup>
					<Chip label="Retry" icon={RotateCw} onPress={retry.runAction} />
					{listSettingsLinks(failure, answer.modelRoute, project).map((link) => (
						<Chip key={link.label} {...link} />
					))}
				</ChipGroup>
			)}
		</Notice>
	);
}

const styles = StyleSheet.create({
	answer: { gap: 10 },
	route: { paddingHorizontal: 6, paddingTop: 2 },
});
