import type { ReactNode } from "react";
import { ListGroup } from "@/components/ui/list-group";
import { RadioRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { useVault } from "@/contexts/vault-context";
import { selectModel } from "@/src/actions/local-model";
import type { ModelStatus } from "@/src/ai/local/model-catalog";

/** Renders nothing unless the device has both kinds of model. */
export function ModelSelector({ status }: { status: ModelStatus }): ReactNode {
	const vault = useVault();
	const { activeSource, importedModel, systemModel } = status;
	if (!importedModel || !systemModel) return null;
	return (
		<Section label="Model to use">
			<ListGroup>
				<RadioRow
					title={systemModel.name}
					description="Built in"
					isSelected={activeSource === "system"}
					onPress={() => selectModel(vault, "system")}
				/>
				<RadioRow
					title={importedModel.name}
					description="Imported"
					isSelected={activeSource === "imported"}
					onPress={() => selectModel(vault, "imported")}
				/>
			</ListGroup>
		</Section>
	);
}
