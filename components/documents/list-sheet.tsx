import type BottomSheet from "@gorhom/bottom-sheet";
import { type PropsWithChildren, type ReactNode, useRef } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SheetFrame, useSheetPadding } from "@/components/ui/sheet-frame";
import { CONTENT_COLUMN, GUTTER } from "@/theme/metrics";

interface ListSheetProps extends PropsWithChildren {
	label: string;
	/** Includes a bottom padding of `GUTTER`. The sheet is never taller than the screen. */
	height: number;
	/** The list cannot scroll before this is called. */
	onOpened?(): void;
	/** Called after the closing animation, and must unmount it. */
	onClose(): void;
}

/** A sheet for a `BottomSheetFlatList`, which cannot be virtualized in the scroll view of `Sheet`. */
export function ListSheet({
	label,
	height,
	onOpened,
	onClose,
	children,
}: ListSheetProps): ReactNode {
	const padding = useSheetPadding();
	// The sheet has no height before its first layout, and an unbounded list renders every row.
	const { height: maxHeight } = useWindowDimensions();
	const sheetRef = useRef<BottomSheet>(null);
	return (
		<SheetFrame
			ref={sheetRef}
			label={label}
			isOpen
			isDismissible
			height={height - GUTTER + padding.paddingBottom}
			onChange={(index) => index === 0 && onOpened?.()}
			onRequestClose={() => sheetRef.current?.close()}
			onClose={onClose}
		>
			<View style={[styles.content, padding, { maxHeight }]}>{children}</View>
		</SheetFrame>
	);
}

const styles = StyleSheet.create({
	content: { flex: 1, ...CONTENT_COLUMN, gap: 12 },
});
