import { useNavigation } from "expo-router";
import { useEffect } from "react";
import { useShowToast } from "@/contexts/toast-context";

/** The actions with which the sidebar, a shortcut and the editor remove other screens. */
const DISMISSAL_ACTION_TYPES = ["POP", "POP_TO", "RESET"];

/** While `isEnabled`, only going back leaves the screen, so that its own Cancel is not skipped. */
export function useDismissalGuard(isEnabled: boolean, message: string): void {
	const navigation = useNavigation();
	const showToast = useShowToast();

	useEffect(() => {
		if (!isEnabled) return;
		return navigation.addListener("beforeRemove", (event) => {
			if (!DISMISSAL_ACTION_TYPES.includes(event.data.action.type)) return;
			event.preventDefault();
			showToast({ message });
		});
	}, [isEnabled, message, navigation, showToast]);
}
