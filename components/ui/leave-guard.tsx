import { useNavigation } from "expo-router";
import { type NavigationAction, usePreventRemove } from "expo-router/react-navigation";
import type { ReactNode } from "react";
import { useSheet } from "@/hooks/use-sheet";
import { ConfirmSheet } from "./confirm-sheet";

interface LeaveGuardProps {
	hasText: boolean;
	title: string;
	message: string;
}

/** Asks before the screen is left with typed text. */
export function LeaveGuard({ hasText, title, message }: LeaveGuardProps): ReactNode {
	const navigation = useNavigation();
	const { isOpen, value: action, openSheet, closeSheet } = useSheet<NavigationAction>();

	usePreventRemove(hasText, ({ data }) => openSheet(data.action));

	return (
		<ConfirmSheet
			isOpen={isOpen}
			onClose={closeSheet}
			title={title}
			message={message}
			confirmLabel="Discard"
			cancelLabel="Keep typing"
			isDestructive
			onConfirm={async () => action && navigation.dispatch(action)}
		/>
	);
}
