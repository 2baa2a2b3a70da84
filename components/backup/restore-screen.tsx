import { router, useNavigation } from "expo-router";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import { type ReactNode, useEffect } from "react";
import { Button } from "@/components/ui/button";
import { ScreenHeader } from "@/components/ui/headers";
import { LeaveGuard } from "@/components/ui/leave-guard";
import { Screen, ScreenFooter } from "@/components/ui/screen";
import { ScrollArea } from "@/components/ui/scrolling";
import { Section } from "@/components/ui/section";
import { EmptyState, ErrorState } from "@/components/ui/states";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useSettings } from "@/hooks/use-records";
import type { PickedBackup, RestorePhase } from "@/src/actions/backup-restore-flow";
import { updateSettings } from "@/src/actions/settings";
import { useBackupFlows } from "./backup-flows-context";
import { RestoreProgress } from "./restore-progress";
import { RestoreReport } from "./restore-report";
import { useFlowState } from "./use-flow-state";
import { useRestoreForm } from "./use-restore-form";

const FAILURE_TITLES: Record<RestorePhase, string> = {
	verifying: "Nothing was changed",
	merging: "The restore did not finish",
};

export function RestoreScreen(): ReactNode {
	const { restoreFlow } = useBackupFlows();
	const state = useFlowState(restoreFlow.state);
	const navigation = useNavigation();
	const isUnfinished = state.status === "encrypted" || state.status === "running";

	useEffect(() => {
		// The event is also emitted for a removal that `LeaveGuard` prevents.
		if (!isUnfinished) return navigation.addListener("beforeRemove", () => restoreFlow.resetFlow());
	}, [isUnfinished, navigation, restoreFlow]);

	return (
		<Screen>
			<ScreenHeader title="Restore" />
			{state.status === "idle" && <IdleState />}
			{state.status === "encrypted" && <RestoreForm backup={state.backup} />}
			{state.status === "running" && (
				<ScrollArea>
					<RestoreProgress {...state} onCancel={() => restoreFlow.resetFlow()} />
				</ScrollArea>
			)}
			{state.status === "restored" && <RestoreReport result={state.result} />}
			{state.status === "failed" && (
				<ErrorState title={FAILURE_TITLES[state.phase]} failure={state.failure}>
					<PickButton />
				</ErrorState>
			)}
			<LeaveGuard
				isEnabled={isUnfinished}
				title="Stop this restore?"
				message="Anything restored so far stays. To finish, you will need to choose the backup again."
				confirmLabel="Stop"
				cancelLabel="Stay"
				onLeave={() => restoreFlow.resetFlow()}
			/>
		</Screen>
	);
}

function IdleState(): ReactNode {
	const vault = useVault();
	const { isRestoreUnfinished } = useSettings();
	const dismissal = useAction(async () => {
		await updateSettings(vault, { isRestoreUnfinished: false });
		router.back();
	});

	if (!isRestoreUnfinished) {
		return (
			<EmptyState
				icon={ArchiveRestore}
				title="Restore from a backup"
				message="It brings back what is missing and keeps your newer work."
			>
				<PickButton />
			</EmptyState>
		);
	}
	return (
		<EmptyState
			icon={ArchiveRestore}
			tone="warning"
			title={FAILURE_TITLES.merging}
			message="Some of the backup may be missing here. Restore the same file again to finish. Nothing is added twice."
		>
			<PickButton />
			<Button label="Leave it unfinished" variant="plain" onPress={dismissal.runAction} />
		</EmptyState>
	);
}

function PickButton(): ReactNode {
	const { restoreFlow } = useBackupFlows();
	const { isPending, runAction } = useAction(() => restoreFlow.pickFile());
	return <Button label="Choose a backup" isPending={isPending} onPress={runAction} />;
}

function RestoreForm({ backup }: { backup: PickedBackup }): ReactNode {
	const { fileCard, passphraseField, submitButton } = useRestoreForm(backup);
	return (
		<>
			<ScrollArea>
				{fileCard}
				<Section footnote="Anything in this backup that you have since deleted comes back, on synced devices too. Your newer work and your present passphrase stay.">
					{passphraseField}
				</Section>
			</ScrollArea>
			<ScreenFooter>{submitButton}</ScreenFooter>
		</>
	);
}
