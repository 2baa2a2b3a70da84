import Lock from "lucide-react-native/icons/lock";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Chip, ChipBar, ChipGroup } from "@/components/ui/chip";
import { Notice } from "@/components/ui/notice";
import type { SheetControlProps } from "@/components/ui/sheet";
import { LoadingState } from "@/components/ui/states";
import { useAsyncValue } from "@/hooks/use-async-value";
import {
	PLAIN_FORMAT_NAMES,
	PLAIN_FORMATS,
	type PlainFormatName,
} from "@/src/actions/export-formats";
import type { ExportItem } from "@/src/actions/export-items";
import { getFailureMessage } from "@/src/services/app-error";
import { GUTTER } from "@/theme/metrics";
import { ArchiveForm } from "./archive-form";
import { ExportProgress } from "./export-progress";
import { PlainFileForm } from "./plain-file-form";
import { useExportAction } from "./use-export-action";

interface ExportOptionsProps extends SheetControlProps {
	/** The item loads again when this changes. */
	itemKey: string;
	loadItem(): Promise<ExportItem>;
}

/** The content of an export sheet. It mounts, and so loads its item, each time the sheet opens. */
export function ExportOptions({ itemKey, loadItem, ...sheet }: ExportOptionsProps): ReactNode {
	const { value: item, failure, reloadValue } = useAsyncValue(itemKey, loadItem);
	const [formatName, setFormatName] = useState<"archive" | PlainFormatName>("archive");
	// One for each form, so that neither shows the other's error.
	const archiveAction = useExportAction(sheet);
	const plainFileAction = useExportAction(sheet);
	const action = formatName === "archive" ? archiveAction : plainFileAction;

	if (failure) {
		return (
			<Notice tone="error" title="This cannot be exported" message={getFailureMessage(failure)}>
				<ChipGroup>
					<Chip label="Try again" onPress={reloadValue} />
				</ChipGroup>
			</Notice>
		);
	}
	if (!item) return <LoadingState />;
	return (
		<>
			{action.stage && (
				<ExportProgress
					formatName={formatName}
					stage={action.stage}
					onCancel={action.cancelExport}
				/>
			)}
			{/* It stays mounted, so that its values survive a cancelled or failed export. */}
			<View style={action.stage ? styles.hidden : styles.form}>
				<View role="radiogroup" aria-label="Format" style={styles.formats}>
					<ChipBar>
						<Chip
							label="Protected archive"
							icon={Lock}
							isSelected={formatName === "archive"}
							onPress={() => setFormatName("archive")}
						/>
						{PLAIN_FORMAT_NAMES.map((name) => (
							<Chip
								key={name}
								label={PLAIN_FORMATS[name].label}
								isSelected={formatName === name}
								onPress={() => setFormatName(name)}
							/>
						))}
					</ChipBar>
				</View>
				{formatName === "archive" ? (
					<ArchiveForm item={item} action={action} />
				) : (
					<PlainFileForm item={item} action={action} formatName={formatName} />
				)}
			</View>
		</>
	);
}

const styles = StyleSheet.create({
	form: { gap: 12 },
	hidden: { display: "none" },
	formats: { marginHorizontal: -GUTTER },
});
