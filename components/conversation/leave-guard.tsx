import { useNavigation } from "expo-router";
import { type NavigationAction, usePreventRemove } from "expo-router/react-navigation";
import type { ReactNode } from "react";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { useSheet } from "@/hooks/use-sheet";

/** Asks before the screen is left with a typed question. */
export function LeaveGuard({ hasText }: { hasText: boolean }): ReactNode {
	const navigation = useNavigation();
	const { isOpen, value: action, openSheet, closeSheet } = useSheet<NavigationAction>();

	usePreventRemove(hasText, ({ data }) => openSheet(data.action));

	return (
		<ConfirmSheet
			isOpen={isOpen}
			onClose={closeSheet}
			title="Discard this question?"
			message="You have not asked it yet."
			confirmLabel="Discard"
			cancelLabel="Keep typing"
			isDestructive
			onConfirm={async () => action && navigation.dispatch(action)}
		/>
	);
}
