import BottomSheet, { type BottomSheetProps } from "@gorhom/bottom-sheet";
import { type ReactNode, type Ref, useContext, useState } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { Portal } from "react-native-paper";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useShortcuts } from "@/contexts/shortcut-context";
import { VaultContext } from "@/contexts/vault-context";
import { useBackButton } from "@/hooks/use-back-button";
import { useIsCovered } from "@/hooks/use-is-covered";
import { useIsWideLayout } from "@/hooks/use-is-wide-layout";
import { DIALOG_WIDTH, GUTTER, RADII } from "@/theme/metrics";
import { useSheetStack } from "./sheet-host";
import { BlockingBackdrop, DismissingBackdrop, SheetBackground, SheetHandle } from "./sheet-parts";

export const SHEET_ANIMATION_CONFIG = { duration: 220 };
/** The library ignores a move to position 0 when its container's height changes. */
const MIN_SHEET_POSITION = 1;
const DIALOG_PADDING = 24;

interface SheetFrameProps extends Pick<BottomSheetProps, "children" | "onChange" | "onClose"> {
	ref: Ref<BottomSheet>;
	label: string;
	/** Defaults to the height of the content. */
	height?: number;
	isOpen: boolean;
	isDismissible: boolean;
	/** Called by Android's back button, the Escape key and a screen reader's escape gesture. */
	onRequestClose(): void;
}

/**
 * A modal container above the whole navigator: a bottom sheet, or a centred dialog in a wide window.
 * Both are one `BottomSheet`, so a resize does not remount the children.
 */
export function SheetFrame({
	label,
	height,
	isOpen,
	isDismissible,
	onRequestClose,
	...sheetProps
}: SheetFrameProps): ReactNode {
	const vault = useContext(VaultContext);
	const insets = useSafeAreaInsets();
	const { width, height: windowHeight } = useWindowDimensions();
	const [frameHeight, setFrameHeight] = useState(windowHeight);
	const isDialog = useIsWideLayout();
	const isCovered = useIsCovered(isOpen);
	const isActive = isOpen && !isCovered;
	const { isBelowAnotherSheet } = useSheetStack(isActive);
	const topInset = insets.top + GUTTER;
	const bottomInset = isDialog ? insets.bottom + GUTTER : 0;
	const maxHeight = frameHeight - topInset - bottomInset - MIN_SHEET_POSITION;
	const animatedIndex = useSharedValue(-1);
	const animatedPosition = useSharedValue(topInset);
	const fadeStyle = useAnimatedStyle(() => ({ opacity: isDialog ? animatedIndex.get() + 1 : 1 }));
	// Removing half of the space above the sheet centres it, also above the keyboard.
	const centeringStyle = useAnimatedStyle(() => ({
		marginTop: isDialog ? (topInset - animatedPosition.get()) / 2 : 0,
	}));

	useBackButton(isActive, onRequestClose);
	useShortcuts(
		{ closeOverlay: isDismissible ? onRequestClose : undefined },
		{ isEnabled: isActive, isModal: true },
	);

	return (
		<Portal>
			{/* The portal's host is outside `VaultBoundary`. */}
			<VaultContext value={vault}>
				<Animated.View
					role="dialog"
					aria-label={label}
					aria-modal={isActive}
					aria-hidden={!isActive || isBelowAnotherSheet}
					onAccessibilityEscape={onRequestClose}
					onLayout={({ nativeEvent }) => setFrameHeight(nativeEvent.layout.height)}
					style={[
						StyleSheet.absoluteFill,
						fadeStyle,
						!isOpen && styles.closing,
						isCovered && styles.covered,
					]}
				>
					<BottomSheet
						{...sheetProps}
						accessible={false}
						accessibilityRole={null}
						accessibilityLabel={null}
						animationConfigs={SHEET_ANIMATION_CONFIG}
						animatedIndex={animatedIndex}
						animatedPosition={animatedPosition}
						detached={isDialog}
						topInset={topInset}
						bottomInset={bottomInset}
						enableDynamicSizing={height === undefined}
						maxDynamicContentSize={maxHeight}
						snapPoints={height === undefined ? undefined : [Math.min(height, maxHeight)]}
						enableOverDrag={!isDialog}
						enablePanDownToClose={isDismissible && !isDialog}
						keyboardBlurBehavior="restore"
						backdropComponent={isDismissible ? DismissingBackdrop : BlockingBackdrop}
						backgroundComponent={SheetBackground}
						handleComponent={SheetHandle}
						style={[
							centeringStyle,
							isDialog && [styles.dialog, { marginHorizontal: (width - DIALOG_WIDTH) / 2 }],
						]}
					/>
				</Animated.View>
			</VaultContext>
		</Portal>
	);
}

/** Returns the padding for the content of a `SheetFrame`. */
export function useSheetPadding(): { paddingHorizontal: number; paddingBottom: number } {
	const { bottom } = useSafeAreaInsets();
	return useIsWideLayout()
		? { paddingHorizontal: DIALOG_PADDING, paddingBottom: DIALOG_PADDING }
		: { paddingHorizontal: GUTTER, paddingBottom: bottom + GUTTER };
}

const styles = StyleSheet.create({
	closing: { pointerEvents: "none" },
	// `display: "none"` would reset the sheet's measured height.
	covered: { transform: [{ translateX: "-100%" }] },
	dialog: { borderRadius: RADII.sheet, overflow: "hidden" },
});
