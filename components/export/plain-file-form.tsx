import Share from "lucide-react-native/icons/share";
import { type ReactNode, useState } from "react";
import { Button } from "@/components/ui/button";
import { formatCount } from "@/components/ui/format";
import { ListGroup } from "@/components/ui/list-group";
import { SwitchRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { ErrorText } from "@/components/ui/text-field";
import { useVault } from "@/contexts/vault-context";
import { useAbortableTask } from "@/hooks/use-abortable-task";
import { exportPlainFile } from "@/src/actions/export";
import { PLAIN_FORMATS, type PlainFormatName } from "@/src/actions/export-formats";
import { type ExportItem, listProtectedNames } from "@/src/actions/export-items";
import { getDefaultPaperSize } from "@/src/documents/formats/page-layouts";
import { PaperSizeRow } from "./paper-size-row";
import { PlaintextNotice } from "./plaintext-notice";
import type { ExportAction } from "./use-export-action";

const DESCRIPTIONS: Record<PlainFormatName, string> = {
	word: "Keeps headings, tables and footnotes, with no author or device details.",
	pdf: "Numbered pages with the footnotes at the end, and no author or device details.",
	markdown: "Plain text that keeps headings, simple tables and footnotes.",
};

interface PlainFileFormProps {
	item: ExportItem;
	action: ExportAction;
	formatName: PlainFormatName;
}

export function PlainFileForm({ item, formatName, action }: PlainFileFormProps): ReactNode {
	const vault = useVault();
	const [paperSize, setPaperSize] = useState(() =>
		getDefaultPaperSize(new Intl.DateTimeFormat().resolvedOptions().locale),
	);
	const [includesConfidentialCitations, setIncludesConfidentialCitations] = useState(false);
	// The sheet can rename the document, and the title is checked too.
	const checkKey = `${includesConfidentialCitations}/${item.content.title}`;
	const names = useAbortableTask(checkKey, (signal) =>
		listProtectedNames(vault, item, includesConfidentialCitations, signal),
	);
	const citationCount = item.confidentialCitationCount;
	const hasPages = formatName !== "markdown";

	function startExport(): void {
		const options = { formatName, paperSize, includesConfidentialCitations };
		void action.runAction((signal, onStage) =>
			exportPlainFile(vault, item, options, signal, onStage),
		);
	}

	return (
		<>
			<Text variant="callout" color="textSecondary">
				{DESCRIPTIONS[formatName]}
			</Text>
			<PlaintextNotice protectedNames={names.value} isChecking={names.isRunning} />
			{(hasPages || citationCount > 0) && (
				<ListGroup>
					{hasPages && <PaperSizeRow paperSize={paperSize} onChange={setPaperSize} />}
					{citationCount > 0 && (
						<SwitchRow
							title="Cite recordings and notes"
							description={`${formatCount(citationCount, "citation")} could identify a confidential source.`}
							isOn={includesConfidentialCitations}
							onChange={setIncludesConfidentialCitations}
						/>
					)}
				</ListGroup>
			)}
			<ErrorText message={action.errorMessage} />
			<Button
				label={`Share ${PLAIN_FORMATS[formatName].label} file`}
				icon={Share}
				isPending={names.isRunning}
				onPress={startExport}
			/>
		</>
	);
}
