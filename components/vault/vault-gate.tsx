import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";
import { Screen } from "@/components/ui/screen";
import { ErrorState } from "@/components/ui/states";
import { useSession } from "@/contexts/session-context";
import { useObservable } from "@/hooks/use-observable";
import { createStylesHook } from "@/theme/theme";
import { SetupScreen } from "./setup-screen";
import { UnlockScreen } from "./unlock-screen";

/** Covers the navigator with the setup or lock screen unless the vault is unlocked. */
export function VaultGate({ children }: PropsWithChildren): ReactNode {
	const styles = useStyles();
	const session = useSession();
	const state = useObservable(session.state);
	const isUnlocked = state.status === "unlocked";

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
			<View aria-hidden={!isUnlocked} style={styles.fill}>
				{children}
			</View>
			{!isUnlocked && (
				<View style={[StyleSheet.absoluteFill, styles.cover]}>
					<Portal.Host>
						{state.status === "uninitialized" && <SetupScreen />}
						{"reason" in state && <UnlockScreen />}
						{state.status === "unavailable" && (
							<Screen>
								<ErrorState
									title="This vault cannot be opened"
									failure={state.failure}
									onRetry={() => session.startSession()}
								/>
							</Screen>
						)}
					</Portal.Host>
				</View>
			)}
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	fill: { flex: 1 },
	cover: { backgroundColor: colors.background },
}));
