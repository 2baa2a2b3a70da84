import ChevronDown from "lucide-react-native/icons/chevron-down";
import CircleCheck from "lucide-react-native/icons/circle-check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type PropsWithChildren, type ReactNode, useState } from "react";
import { formatNumber } from "@/components/ui/format";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { Spinner } from "@/components/ui/spinner";
import { useVault } from "@/contexts/vault-context";
import { type ProposedText, verifyProposedText } from "@/src/actions/verification";
import { isProblem } from "@/src/ai/verification/describe-findings";
import { getFailureMessage } from "@/src/services/app-error";
import { CoverageBanners } from "./coverage-banners";
import { FindingRow } from "./finding-row";
import { useVerification } from "./use-verification";

/** Problems are always shown, however many there are. */
const COLLAPSED_ROW_COUNT = 4;

interface VerificationSectionProps extends PropsWithChildren<ProposedText> {
	onVerified?(problemCount: number): void;
}

/** The "Checks" card for what `text` adds to `baseText`. Its children are further rows of the card. */
export function VerificationSection({
	children,
	onVerified,
	...proposal
}: VerificationSectionProps): ReactNode {
	const vault = useVault();
	const [isExpanded, setIsExpanded] = useState(false);
	const { report, failure, restartVerification } = useVerification(
		JSON.stringify(proposal),
		async (options) => {
			const result = await verifyProposedText(vault, proposal, options);
			onVerified?.(result.findings.filter(isProblem).length);
			return result;
		},
	);
	const findings = report?.findings ?? [];
	const problems = findings.filter(isProblem);
	const rowCount = isExpanded ? findings.length : Math.max(problems.length, COLLAPSED_ROW_COUNT);

	return (
		<Section label="Checks">
			{report && problems.length > 0 && <CoverageBanners report={report} />}
			<ListGroup>
				{!report && !failure && (
					<ListRow leading={<Spinner />} title="Checking against your sources…" />
				)}
				{failure && (
					<ListRow
						icon={TriangleAlert}
						isDestructive
						title="This text has not been checked"
						description={getFailureMessage(failure)}
						value="Retry"
						onPress={restartVerification}
					/>
				)}
				{report?.findings.length === 0 && (
					<ListRow
						icon={CircleCheck}
						title="Nothing new to check"
						description="It adds no quotation, citation, figure or date"
					/>
				)}
				{[...new Set([...problems, ...findings])].slice(0, rowCount).map((finding) => (
					<FindingRow key={`${finding.range.from}/${finding.text}`} finding={finding} />
				))}
				{findings.length > rowCount && (
					<ListRow
						icon={ChevronDown}
						title={`${formatNumber(findings.length - rowCount)} more found`}
						trailing={null}
						onPress={() => setIsExpanded(true)}
					/>
				)}
				{children}
			</ListGroup>
		</Section>
	);
}
