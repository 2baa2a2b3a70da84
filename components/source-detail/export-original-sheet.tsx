import LockOpen from "lucide-react-native/icons/lock-open";
import Share from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { useExportAction } from "@/components/export/use-export-action";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Sheet, type SheetControlProps } from "@/components/ui/sheet";
import { ErrorText } from "@/components/ui/text-field";
import { useVault } from "@/contexts/vault-context";
import { exportOriginalPdf } from "@/src/actions/sources";
import type { Source } from "@/src/stores/schemas/source";

type ExportOriginalProps = SheetControlProps & { source: Source };

export function ExportOriginalSheet(props: ExportOriginalProps): ReactNode {
	return (
		<Sheet title="Export the original" isOpen={props.isOpen} onClose={props.onClose}>
			<ExportOriginalForm {...props} />
		</Sheet>
	);
}

function ExportOriginalForm({ source, ...sheet }: ExportOriginalProps): ReactNode {
	const vault = useVault();
	const sharing = useExportAction(sheet);
	return (
		<>
			<Notice
				tone="warning"
				icon={LockOpen}
				title="Not encrypted by Carrel"
				message="It leaves exactly as it arrived, with every name and any hidden details in it. The export is recorded in Data flow."
			/>
			<ErrorText message={sharing.errorMessage} />
			<Button
				label="Export PDF"
				icon={Share}
				isPending={sharing.isPending}
				onPress={() => sharing.runAction((signal) => exportOriginalPdf(vault, source, signal))}
			/>
		</>
	);
}
