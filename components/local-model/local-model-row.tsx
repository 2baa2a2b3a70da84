import { router } from "expo-router";
import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactNode } from "react";
import { ListRow } from "@/components/ui/list-row";
import { useVault } from "@/contexts/vault-context";
import { useObservableSelector } from "@/hooks/use-observable";
import { type ImportState, isImportRunning } from "@/src/ai/local/model-importer";
import { useModelStatus } from "./use-model-status";

/** The Settings row that opens the on-device model screen. */
export function LocalModelRow(): ReactNode {
	const status = useModelStatus();
	const importLabel = useObservableSelector(useVault().localModel.importer.state, getImportLabel);
	const statusLabel = status && (status.activeSource ? "Ready" : "None");
	return (
		<ListRow
			icon={Sparkles}
			title="On-device model"
			description={importLabel}
			value={statusLabel}
			onPress={() => router.push("/settings/model")}
		/>
	);
}

function getImportLabel(state: ImportState): string | undefined {
	if (isImportRunning(state)) return "Importing…";
	return state.status === "failed" ? "The last import failed" : undefined;
}
