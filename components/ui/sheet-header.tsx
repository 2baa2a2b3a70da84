import X from "lucide-react-native/icons/x";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useIsWideLayout } from "@/hooks/use-is-wide-layout";
import { IconButton } from "./icon-button";

/** Holds a sheet's title. A dialog has no handle to drag, so there `onClose` adds a button. */
export function SheetHeader({
	onClose,
	children,
}: PropsWithChildren<{ onClose?(): void }>): ReactNode {
	const isDialog = useIsWideLayout();
	return (
		<View style={styles.header}>
			<View style={[styles.titles, isDialog && styles.dialogTitles]}>{children}</View>
			{isDialog && onClose && (
				<View style={styles.closeButton}>
					<IconButton icon={X} label="Close dialog" color="textSecondary" onPress={onClose} />
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	header: { flexDirection: "row", gap: 4 },
	titles: { flex: 1 },
	dialogTitles: { paddingTop: 8 },
	closeButton: { marginRight: -10, marginBottom: -8 },
});
