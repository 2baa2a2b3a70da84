import { router } from "expo-router";
import ExternalLink from "lucide-react-native/icons/external-link";
import FileText from "lucide-react-native/icons/file-text";
import Share from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useOpenLink } from "@/components/capture/use-open-link";
import { RemovedContentRow } from "@/components/inbound/removed-content-row";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { ScrollArea } from "@/components/ui/scrolling";
import { useSheet } from "@/hooks/use-sheet";
import { hasOriginalPdf } from "@/src/actions/sources";
import { parseWebUrl } from "@/src/network/address-policy";
import type { SourceText } from "@/src/research/source-text";
import type { Source } from "@/src/stores/schemas/source";
import { CitationCard } from "./citation-card";
import { DetailsSheet } from "./details-sheet";
import { ExportOriginalSheet } from "./export-original-sheet";

interface OriginalTabProps {
	source: Source;
	sourceText: SourceText | undefined;
	/** The original opens at this segment. */
	segmentIndex: number;
}

export function OriginalTab({ source, sourceText, segmentIndex }: OriginalTabProps): ReactNode {
	const { id, projectId, origin } = source;
	const openLink = useOpenLink();
	const detailsSheet = useSheet();
	const exportSheet = useSheet();
	const hasPdf = hasOriginalPdf(source);
	return (
		<ScrollArea contentStyle={styles.content}>
			<ListGroup>
				{hasPdf && (
					<ListRow
						icon={FileText}
						title="View the PDF"
						onPress={() => router.push(`/sources/${id}/original?pageIndex=${segmentIndex}`)}
					/>
				)}
				{hasPdf && (
					<ListRow icon={Share} title="Export the original" onPress={exportSheet.openSheet} />
				)}
				{parseWebUrl(origin) && (
					<ListRow
						icon={ExternalLink}
						title="Open in the browser"
						description="You check the address before it leaves."
						onPress={() => openLink(projectId, origin)}
					/>
				)}
				{sourceText && (
					<RemovedContentRow
						text={sourceText.segments.map(({ text }) => text).join("\n\n")}
						hiddenTexts={sourceText.hiddenTexts}
					/>
				)}
			</ListGroup>
			<CitationCard source={source} onEdit={detailsSheet.openSheet} />
			<DetailsSheet
				source={source}
				isOpen={detailsSheet.isOpen}
				onClose={detailsSheet.closeSheet}
			/>
			<ExportOriginalSheet
				source={source}
				isOpen={exportSheet.isOpen}
				onClose={exportSheet.closeSheet}
			/>
		</ScrollArea>
	);
}

const styles = StyleSheet.create({
	content: { gap: 10, paddingTop: 10 },
});
