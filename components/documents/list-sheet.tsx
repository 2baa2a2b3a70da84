import BottomSheet from "@gorhom/bottom-sheet";
import { type PropsWithChildren, type ReactNode, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { DismissingBackdrop, SheetBackground, SheetHandle } from "@/components/ui/sheet-parts";
import { useBackButton } from "@/hooks/use-back-button";
import { GUTTER, MAX_CONTENT_WIDTH } from "@/theme/metrics";

const ANIMATION_CONFIG = { duration: 220 };

interface ListSheetProps extends PropsWithChildren {
	label: string;
	/** Excludes the bottom inset. The sheet is never taller than the screen. */
	height: number;
	/** The list cannot scroll before this is called. */
	onOpened(): void;
	/** Called when the sheet has slid away, and must unmount it. */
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
	const { top, bottom } = useSafeAreaInsets();
	const sheetRef = useRef<BottomSheet>(null);

	useBackButton(true, () => sheetRef.current?.close());

	return (
		<Portal>
			<View
				role="dialog"
				aria-label={label}
				aria-modal
				onAccessibilityEscape={onClose}
				style={StyleSheet.absoluteFill}
			>
				<BottomSheet
					ref={sheetRef}
					snapPoints={[height + bottom]}
					enableDynamicSizing={false}
					enablePanDownToClose
					topInset={top + GUTTER}
					keyboardBlurBehavior="restore"
					animationConfigs={ANIMATION_CONFIG}
					accessible={false}
					accessibilityRole={null}
					accessibilityLabel={null}
					onChange={(index) => index === 0 && onOpened()}
					onClose={onClose}
					backdropComponent={DismissingBackdrop}
					backgroundComponent={SheetBackground}
					handleComponent={SheetHandle}
				>
					<View style={[styles.content, { paddingBottom: bottom + GUTTER }]}>{children}</View>
				</BottomSheet>
			</View>
		</Portal>
	);
}

const styles = StyleSheet.create({
	content: {
		flex: 1,
		width: "100%",
		maxWidth: MAX_CONTENT_WIDTH,
		alignSelf: "center",
		gap: 12,
		paddingHorizontal: GUTTER,
	},
});
