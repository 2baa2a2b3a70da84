import HardDrive from "lucide-react-native/icons/hard-drive";
import MemoryStick from "lucide-react-native/icons/memory-stick";
import ScanText from "lucide-react-native/icons/scan-text";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { formatCount } from "@/components/ui/format";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { Section } from "@/components/ui/section";
import { useVault } from "@/contexts/vault-context";
import { useSheet } from "@/hooks/use-sheet";
import { removeModel } from "@/src/actions/local-model";
import type { ModelStatus } from "@/src/ai/local/model-catalog";
import type { GgufModel } from "@/src/ai/local/model-validation";
import { getFailureMessage } from "@/src/services/app-error";
import { formatByteCount } from "@/src/services/byte-count";

const WORDS_PER_TOKEN = 0.7;

interface ImportedModelSectionProps {
	status: ModelStatus;
	isRemovable: boolean;
}

export function ImportedModelSection({
	status,
	isRemovable,
}: ImportedModelSectionProps): ReactNode {
	const vault = useVault();
	const removalSheet = useSheet();
	const { importedModel, storedFileFailure, systemModel } = status;
	if (!importedModel && !storedFileFailure) return null;
	const consequence = systemModel
		? `The co-author will use ${systemModel.name} instead.`
		: "The co-author will have no model on this device.";
	return (
		<Section label="Imported model">
			{storedFileFailure && (
				<Notice
					tone="error"
					title="The imported model cannot be used"
					message={getFailureMessage(storedFileFailure)}
				/>
			)}
			{importedModel && <ModelDetails model={importedModel} />}
			{isRemovable && (
				<ListGroup>
					<ListRow
						icon={Trash}
						title="Remove model"
						isDestructive
						trailing={null}
						onPress={() => removalSheet.openSheet()}
					/>
				</ListGroup>
			)}
			<ConfirmSheet
				isOpen={removalSheet.isOpen}
				onClose={removalSheet.closeSheet}
				title="Remove this model?"
				message={`Carrel’s copy is deleted. Your original file and your writing are kept. ${consequence}`}
				confirmLabel="Remove"
				isDestructive
				onConfirm={() => removeModel(vault)}
			/>
		</Section>
	);
}

function ModelDetails({ model }: { model: GgufModel }): ReactNode {
	const wordCount = Math.floor((model.contextTokenCount * WORDS_PER_TOKEN) / 100) * 100;
	return (
		<ListGroup>
			<ListRow icon={HardDrive} title="Storage" value={formatByteCount(model.fileByteCount)} />
			<ListRow
				icon={MemoryStick}
				title="Memory to run"
				value={formatByteCount(model.requiredByteCount)}
			/>
			<ListRow
				icon={ScanText}
				title="Capacity"
				description={`About ${formatCount(wordCount, "word")}, passage and reply together`}
			/>
		</ListGroup>
	);
}
