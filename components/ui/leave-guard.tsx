import { useNavigation } from "expo-router";
import { type NavigationAction, usePreventRemove } from "expo-router/react-navigation";
import type { ReactNode } from "react";
import { useSheet } from "@/hooks/use-sheet";
import { ConfirmSheet } from "./confirm-sheet";

interface LeaveGuardProps {
	isEnabled: boolean;
	title: string;
	message: string;
	confirmLabel?: string;
	cancelLabel?: string;
	/** Called once the user has confirmed. The screen gets no second `beforeRemove` event. */
	onLeave?(): void;
}

/** While `isEnabled`, asks before any navigation removes the screen. */
export function LeaveGuard({
	isEnabled,
	confirmLabel = "Discard",
	cancelLabel = "Keep typing",
	onLeave,
	...labels
}: LeaveGuardProps): ReactNode {
	const navigation = useNavigation();
	const { isOpen, value: action, openSheet, closeSheet } = useSheet<NavigationAction>();

	usePreventRemove(isEnabled, ({ data }) => openSheet(data.action));

	async function leaveScreen(): Promise<void> {
		onLeave?.();
		if (action) navigation.dispatch(action);
	}

	return (
		<ConfirmSheet
			isOpen={isOpen}
			onClose={closeSheet}
			{...labels}
			confirmLabel={confirmLabel}
			cancelLabel={cancelLabel}
			isDestructive
			onConfirm={leaveScreen}
		/>
	);
}
