import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SharingBadge } from "@/components/nearby/sharing-badge";
import { LockedRecordingCard } from "@/components/recording/locked-recording-card";
import { Button } from "@/components/ui/button";
import { formatCount } from "@/components/ui/format";
import { Logo } from "@/components/ui/logo";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { useSession } from "@/contexts/session-context";
import { useObservable } from "@/hooks/use-observable";
import { useSheet } from "@/hooks/use-sheet";
import { getFailureMessage } from "@/src/services/app-error";
import type { LockReason } from "@/src/session/session-state";
import { BiometricUnlock } from "./biometric-unlock";
import { EraseSheet } from "./erase-sheet";
import { GlowScreen } from "./glow-screen";
import { PassphraseUnlock } from "./passphrase-unlock";

export function UnlockScreen({ reason }: { reason: LockReason }): ReactNode {
	const pendingFailure = useObservable(useSession().resources.writeQueue.pendingFailure);
	const eraseSheet = useSheet();
	return (
		<GlowScreen>
			<View style={styles.header}>
				<Logo size={54} />
				<Text role="heading" aria-level={1} variant="largeTitle" isCentered>
					Welcome back
				</Text>
				<Text variant="callout" color="textSecondary" isCentered>
					{reason.type === "inactivity"
						? `Locked after ${formatCount(reason.autoLockMinutes, "minute")} away`
						: "Your vault is locked"}
				</Text>
				<SharingBadge />
			</View>
			{pendingFailure && (
				<Notice
					tone="warning"
					title="Your latest changes are not saved yet"
					message={`${getFailureMessage(pendingFailure)} Do not quit Carrel: it holds them encrypted and saves them as soon as it can.`}
				/>
			)}
			<LockedRecordingCard />
			<PassphraseUnlock />
			<BiometricUnlock canAutoPrompt={reason.type !== "manual"} />
			<Button label="Forgot your passphrase?" variant="plain" onPress={eraseSheet.openSheet} />
			<EraseSheet
				isOpen={eraseSheet.isOpen}
				onClose={eraseSheet.closeSheet}
				introduction="Nobody can reset your passphrase, but you can start again with an empty vault."
			/>
		</GlowScreen>
	);
}

const styles = StyleSheet.create({
	header: { alignItems: "center", gap: 8, marginBottom: 24 },
});
