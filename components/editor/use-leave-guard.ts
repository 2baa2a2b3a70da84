import { useIsFocused, useNavigation } from "expo-router";
import type { NavigationAction } from "expo-router/react-navigation";
import { useEffect } from "react";
import type { DocumentController } from "@/src/editor/document-controller";

/** Keeps the page mounted until its last keystroke has arrived, and blurs it under another screen. */
export function useLeaveGuard(controller: DocumentController): void {
	const navigation = useNavigation();
	const isFocused = useIsFocused();

	// `usePreventRemove` would render the whole stack each time that the save state changes.
	useEffect(() => {
		async function leaveAfterDrain(action: NavigationAction): Promise<void> {
			controller.sendCommand({ type: "blur" });
			await controller.drainPage();
			navigation.dispatch(action);
		}

		return navigation.addListener("beforeRemove", (event) => {
			// "POP" reports an iOS back swipe, which outlasts a keystroke and has already removed the screen.
			const { action } = event.data;
			if (action.type === "POP" || controller.saveState.getValue().status !== "saving") return;
			event.preventDefault();
			void leaveAfterDrain(action);
		});
	}, [controller, navigation]);

	useEffect(() => {
		if (!isFocused) controller.sendCommand({ type: "blur" });
	}, [controller, isFocused]);
}
