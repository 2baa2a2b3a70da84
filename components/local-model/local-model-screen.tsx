import FileDown from "lucide-react-native/icons/file-down";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { ScreenHeader } from "@/components/ui/headers";
import { Screen, ScreenFooter } from "@/components/ui/screen";
import { ScrollArea } from "@/components/ui/scrolling";
import { LoadingState } from "@/components/ui/states";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useObservable } from "@/hooks/use-observable";
import { cancelModelImport, importModel } from "@/src/actions/local-model";
import type { ModelStatus } from "@/src/ai/local/model-catalog";
import { isImportRunning } from "@/src/ai/local/model-importer";
import { ImportFailureNotice, ImportProgressCard } from "./import-status";
import { ImportedModelSection } from "./imported-model-section";
import { ModelGuidance } from "./model-guidance";
import { ModelSelector } from "./model-selector";
import { ModelStatusCard } from "./model-status-card";
import { useModelStatus } from "./use-model-status";

export function LocalModelScreen(): ReactNode {
	const status = useModelStatus();
	return (
		<Screen>
			<ScreenHeader title="On-device model" />
			{status ? <LocalModelContent status={status} /> : <LoadingState />}
		</Screen>
	);
}

function LocalModelContent({ status }: { status: ModelStatus }): ReactNode {
	const vault = useVault();
	const importState = useObservable(vault.localModel.importer.state);
	const importAction = useAction(() => importModel(vault));
	return (
		<>
			{/* A new key resets the scroll offset, which brings the import's status into view. */}
			<ScrollArea key={importState.status}>
				{isImportRunning(importState) && <ImportProgressCard progress={importState} />}
				{importState.status === "failed" && <ImportFailureNotice failure={importState.failure} />}
				<ModelStatusCard status={status} />
				<ModelSelector status={status} />
				<ImportedModelSection status={status} isRemovable={!isImportRunning(importState)} />
				<ModelGuidance status={status} />
			</ScrollArea>
			{isImportRunning(importState) ? (
				<ScreenFooter hint="You can keep writing. Leave Carrel open until it finishes.">
					<Button
						label="Cancel import"
						variant="secondary"
						onPress={() => cancelModelImport(vault)}
					/>
				</ScreenFooter>
			) : (
				<ScreenFooter>
					<Button
						label={status.importedModel ? "Replace the model file" : "Import a model file"}
						variant={status.activeSource ? "secondary" : "primary"}
						icon={FileDown}
						isPending={importAction.isPending}
						onPress={importAction.runAction}
					/>
				</ScreenFooter>
			)}
		</>
	);
}
