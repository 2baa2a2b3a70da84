import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { formatCount } from "@/components/ui/format";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { ScreenFooter } from "@/components/ui/screen";
import { ScrollArea } from "@/components/ui/scrolling";
import { Section } from "@/components/ui/section";
import { useRecord } from "@/hooks/use-records";
import type { ImportResult } from "@/src/actions/import-flow";
import {
	CONVERSION_KINDS,
	type NoticeCounts,
	type NoticeKind,
	OMISSION_KINDS,
} from "@/src/documents/formats/import-notices";
import { NOTICE_LABELS } from "./notice-labels";
import { SummaryCard } from "./summary-card";

export function ImportReport({ result }: { result: ImportResult }): ReactNode {
	const { kind, recordId, projectId, wordCount, noticeCounts } = result;
	const { record: project } = useRecord("projects", projectId);
	const isComplete = !OMISSION_KINDS.some((noticeKind) => noticeCounts[noticeKind]);

	function openRecord(): void {
		if (kind === "note") router.replace(`/sources/${recordId}`);
		else router.dismissTo(`/documents/${recordId}`);
	}

	return (
		<>
			<ScrollArea>
				<Section
					footnote={`${isComplete ? "Nothing was left out. " : ""}Your original file is unchanged.`}
				>
					<SummaryCard
						icon={Check}
						tone="success"
						title={`Imported ${formatCount(wordCount, "word")}`}
						description={project ? `Encrypted in ${project.name}` : "Encrypted on this device"}
					/>
				</Section>
				<NoticeSection label="Left out" kinds={OMISSION_KINDS} noticeCounts={noticeCounts} />
				<NoticeSection label="Changed" kinds={CONVERSION_KINDS} noticeCounts={noticeCounts} />
			</ScrollArea>
			<ScreenFooter>
				<Button label={`Open ${kind}`} onPress={openRecord} />
			</ScreenFooter>
		</>
	);
}

interface NoticeSectionProps {
	label: string;
	kinds: readonly NoticeKind[];
	noticeCounts: NoticeCounts;
}

function NoticeSection({ label, kinds, noticeCounts }: NoticeSectionProps): ReactNode {
	const rows = kinds.flatMap((kind) => {
		const count = noticeCounts[kind];
		if (!count) return [];
		const { icon, name, description } = NOTICE_LABELS[kind];
		const title = typeof name === "string" ? name : formatCount(count, ...name);
		return <ListRow key={kind} icon={icon} title={title} description={description} />;
	});
	if (rows.length === 0) return null;
	return (
		<Section label={label}>
			<ListGroup>{rows}</ListGroup>
		</Section>
	);
}
