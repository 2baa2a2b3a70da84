import { router } from "expo-router";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import type { ReactNode } from "react";
import { IconTile } from "@/components/ui/icon-tile";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { Spinner } from "@/components/ui/spinner";
import { ErrorText } from "@/components/ui/text-field";
import { SetupStep } from "@/components/vault/setup-step";
import { useBiometricOptIn } from "@/components/vault/use-biometric-opt-in";
import { useAction } from "@/hooks/use-action";
import type { PickedBackup } from "@/src/actions/backup-restore-flow";
import { getFailureMessage } from "@/src/services/app-error";
import { useBackupFlows } from "./backup-flows-context";
import { RestoreProgress } from "./restore-progress";
import { useFlowState } from "./use-flow-state";
import { useRestoreForm } from "./use-restore-form";

interface SetupRestore {
	/** Opens the picker, and shows why the last attempt failed. */
	readonly restoreRow: ReactNode;
	/** Replaces the caller's screen from the moment that a backup is picked. */
	readonly restoreScreen: ReactNode;
}

/** Restores on a fresh install. Once the vault exists, it navigates to the restore screen. */
export function useSetupRestore(): SetupRestore {
	const { restoreFlow } = useBackupFlows();
	const state = useFlowState(restoreFlow.state);
	const filePick = useAction(() => restoreFlow.pickFile(), "inline");
	const failureMessage = state.status === "failed" ? getFailureMessage(state.failure) : undefined;
	const resetFlow = (): void => restoreFlow.resetFlow();

	function renderScreen(): ReactNode {
		if (state.status === "encrypted")
			return <PassphraseStep backup={state.backup} onBack={resetFlow} />;
		if (state.status !== "running") return null;
		return (
			<SetupStep title="Restoring" message="Keep Carrel open until it finishes." onBack={resetFlow}>
				<RestoreProgress {...state} onCancel={resetFlow} />
			</SetupStep>
		);
	}

	const restoreRow = (
		<Section>
			<ListGroup>
				<ListRow
					leading={<IconTile icon={ArchiveRestore} />}
					title="Restore from a backup"
					description="Choose a backup file that you saved earlier"
					trailing={filePick.isPending ? <Spinner /> : undefined}
					onPress={filePick.runAction}
				/>
			</ListGroup>
			<ErrorText message={filePick.errorMessage ?? failureMessage} />
		</Section>
	);
	return { restoreRow, restoreScreen: renderScreen() };
}

function PassphraseStep({ backup, onBack }: { backup: PickedBackup; onBack(): void }): ReactNode {
	const { optInSwitch, applyOptIn } = useBiometricOptIn();
	const { fileCard, passphraseField, submitButton } = useRestoreForm(backup, (vault) => {
		router.push("/restore");
		void applyOptIn(vault);
	});
	return (
		<SetupStep
			title="Enter its passphrase"
			message="Use the one that you had when you made the backup. It will unlock Carrel on this device too."
			onBack={onBack}
			footer={submitButton}
		>
			{fileCard}
			{passphraseField}
			{optInSwitch}
		</SetupStep>
	);
}
