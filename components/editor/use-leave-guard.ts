import { useIsFocused, useNavigation } from "expo-router";
import { type NavigationAction, usePreventRemove } from "expo-router/react-navigation";
import { useEffect } from "react";
import { useAction } from "@/hooks/use-action";
import { useObservableSelector } from "@/hooks/use-observable";
import type { DocumentController } from "@/src/editor/document-controller";

/** Keeps the page mounted until its last keystroke has arrived, and blurs it under another screen. */
export function useLeaveGuard(controller: DocumentController): void {
	const navigation = useNavigation();
	const isFocused = useIsFocused();
	// A permanent guard would make every iOS back swipe bounce before the screen leaves.
	const isTyping = useObservableSelector(controller.saveState, ({ status }) => status === "saving");
	const leaving = useAction(async (action: NavigationAction) => {
		controller.sendCommand({ type: "blur" });
		await controller.drainPage();
		navigation.dispatch(action);
	});

	usePreventRemove(isTyping, ({ data }) => leaving.runAction(data.action));

	useEffect(() => {
		if (!isFocused) controller.sendCommand({ type: "blur" });
	}, [controller, isFocused]);
}
