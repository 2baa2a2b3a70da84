import * as SplashScreen from "expo-splash-screen";
import { type PropsWithChildren, type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useSession } from "@/contexts/session-context";
import { useObservable } from "@/hooks/use-observable";
import { usePendingExport } from "./use-pending-export";
import { VaultOverlay } from "./vault-overlay";

/** Covers the navigator with the setup or lock screen unless the vault is unlocked. */
export function VaultGate({ children }: PropsWithChildren): ReactNode {
	const session = useSession();
	const state = useObservable(session.state);
	const isStarting = state.status === "starting";
	const isUnlocked = state.status === "unlocked";

	usePendingExport();

	useEffect(() => {
		if (!isStarting) SplashScreen.hide();
	}, [isStarting]);

	/** Observes a touch without becoming its responder. */
	function recordTouch(): boolean {
		session.recordActivity();
		return false;
	}

	return (
		<View
			style={styles.fill}
			onStartShouldSetResponderCapture={recordTouch}
			onMoveShouldSetResponderCapture={recordTouch}
		>
			<View
				testID="vault-screens"
				aria-hidden={!isUnlocked}
				collapsable={false}
				style={styles.fill}
			>
				{children}
			</View>
			{!isUnlocked && <VaultOverlay state={state} />}
		</View>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
});
