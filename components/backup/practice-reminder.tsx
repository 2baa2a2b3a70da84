import KeyRound from "lucide-react-native/icons/key-round";
import type { ReactNode } from "react";
import { PassphraseSheet } from "@/components/sync/passphrase-sheet";
import { Banner } from "@/components/ui/banner";
import { useShowToast } from "@/contexts/toast-context";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useAsyncValue } from "@/hooks/use-async-value";
import { useCurrentTime } from "@/hooks/use-current-time";
import { useSettings } from "@/hooks/use-records";
import { useSheet } from "@/hooks/use-sheet";
import {
	checkPracticeDue,
	practisePassphrase,
	restartPracticeInterval,
} from "@/src/actions/backup-reminders";

/** Whether the user practises or cancels, the next reminder is two weeks later. */
export function PracticeReminder(): ReactNode {
	const vault = useVault();
	const showToast = useShowToast();
	const sheet = useSheet();
	const { practiceIntervalStartTime } = useSettings();
	const currentTime = useCurrentTime();
	const { value: isDue } = useAsyncValue(`${practiceIntervalStartTime}/${currentTime}`, () =>
		checkPracticeDue(vault),
	);
	const dismissal = useAction(() => {
		sheet.closeSheet();
		return restartPracticeInterval(vault);
	});

	async function submitPassphrase(passphrase: string): Promise<void> {
		await practisePassphrase(vault, passphrase);
		showToast({ message: "That is right. Carrel will ask again in two weeks." });
	}

	return (
		<>
			{isDue && (
				<Banner
					tone="info"
					icon={KeyRound}
					message="Still know your passphrase?"
					action={{ label: "Practise", onPress: sheet.openSheet }}
				/>
			)}
			<PassphraseSheet
				isOpen={sheet.isOpen}
				onClose={dismissal.runAction}
				title="Practise your passphrase"
				message="You need it for a backup, a new device, or if quick unlock stops working. It cannot be reset, so if you have forgotten it, export your documents now."
				submitLabel="Check"
				onSubmit={submitPassphrase}
			/>
		</>
	);
}
