import { router } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import BookUser from "lucide-react-native/icons/book-user";
import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import FileText from "lucide-react-native/icons/file-text";
import Folder from "lucide-react-native/icons/folder";
import Library from "lucide-react-native/icons/library";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { formatCount, formatNumber } from "@/components/ui/format";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { ScreenFooter } from "@/components/ui/screen";
import { ScrollArea } from "@/components/ui/scrolling";
import { Section } from "@/components/ui/section";
import { StatusCard } from "@/components/ui/status-card";
import type { ReportedTable } from "@/src/actions/backup-merge";
import type { RestoreResult } from "@/src/actions/backup-restore-flow";
import { formatBackupTime } from "./backup-labels";
import { OmissionNotice } from "./omission-notice";

const TABLE_LABELS: Record<ReportedTable, { icon: LucideIcon; title: string }> = {
	projects: { icon: Folder, title: "Projects" },
	documents: { icon: FileText, title: "Documents" },
	versions: { icon: Clock, title: "Versions in History" },
	sources: { icon: Library, title: "Sources" },
	entities: { icon: BookUser, title: "Knowledge entries" },
};

export function RestoreReport({ result }: { result: RestoreResult }): ReactNode {
	const { additions, createdAt, omittedCount, unmergedCount } = result;
	const isComplete = unmergedCount === 0;
	return (
		<>
			<ScrollArea>
				<StatusCard
					icon={Check}
					tone={isComplete ? "success" : "warning"}
					title={isComplete ? "Backup restored" : "Backup partly restored"}
					message={`Made on ${formatBackupTime(createdAt)}`}
				/>
				{!isComplete && (
					<Notice
						tone="warning"
						title={`${formatCount(unmergedCount, "item")} could not be restored`}
						message="A damaged item on this device is never overwritten: delete it, then restore again. Items from a newer Carrel need an update first."
					/>
				)}
				<OmissionNotice omittedCount={omittedCount} />
				<Section
					label="Brought back"
					footnote="A page that you changed after the backup keeps its newer text. The earlier text is in its History."
				>
					<ListGroup>
						{additions.map(({ table, recordCount }) => (
							<ListRow key={table} {...TABLE_LABELS[table]} value={formatNumber(recordCount)} />
						))}
						{additions.length === 0 && (
							<ListRow
								title={
									isComplete ? "No project, document, source or entry was missing" : "Nothing yet"
								}
							/>
						)}
					</ListGroup>
				</Section>
			</ScrollArea>
			<ScreenFooter>
				<Button label="Go to Projects" onPress={() => router.dismissTo("/")} />
			</ScreenFooter>
		</>
	);
}
