import { type ReactNode, useEffect } from "react";
import { BackHandler, StyleSheet, View } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";
import { SheetHost } from "@/components/ui/sheet-host";
import { useBackButton } from "@/hooks/use-back-button";
import type { SessionState } from "@/src/session/session-state";
import { createStylesHook } from "@/theme/theme";
import { SetupFlow } from "./setup-flow";
import { UnavailableScreen } from "./unavailable-screen";
import { UnlockScreen } from "./unlock-screen";

/** The opaque layer over the navigator. It is mounted whenever the vault is not unlocked. */
export function VaultOverlay({ state }: { state: SessionState }): ReactNode {
	const styles = useStyles();

	// The navigator would otherwise pop the routes under the overlay.
	useBackButton(true, () => BackHandler.exitApp());

	useEffect(() => {
		// Unlike `Keyboard.dismiss`, this also closes a keyboard that a WebView opened.
		void KeyboardController.dismiss();
	}, []);

	return (
		<View role="main" style={[StyleSheet.absoluteFill, styles.overlay]}>
			<SheetHost>
				{state.status === "uninitialized" && <SetupFlow />}
				{state.status === "unavailable" && <UnavailableScreen failure={state.failure} />}
				{"reason" in state && <UnlockScreen reason={state.reason} />}
			</SheetHost>
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	overlay: { backgroundColor: colors.background },
}));
