import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { type PropsWithChildren, type ReactNode, useEffect, useRef, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useBackButton } from "@/hooks/use-back-button";
import { GUTTER, MAX_CONTENT_WIDTH } from "@/theme/metrics";
import { BlockingBackdrop, DismissingBackdrop, SheetBackground, SheetHandle } from "./sheet-parts";
import { Text } from "./text";

const ANIMATION_CONFIG = { duration: 220 };

export interface SheetControlProps {
	isOpen: boolean;
	onClose(): void;
}

interface SheetProps extends SheetControlProps, PropsWithChildren {
	title: string;
	/** A badge or button beside the title. */
	trailing?: ReactNode;
	/** Pass `false` while the sheet holds typed text, and give it a Cancel button. */
	isDismissible?: boolean;
}

/** A modal bottom sheet. Its children are mounted only while it is visible. */
export function Sheet(props: SheetProps): ReactNode {
	const { isOpen } = props;
	const [isMounted, setIsMounted] = useState(isOpen);
	if (isOpen && !isMounted) setIsMounted(true);

	useEffect(() => {
		if (isOpen || !isMounted) return;
		const timerId = setTimeout(() => setIsMounted(false), ANIMATION_CONFIG.duration);
		return () => clearTimeout(timerId);
	}, [isOpen, isMounted]);

	if (!isMounted) return null;
	return (
		<Portal>
			<SheetPanel {...props} />
		</Portal>
	);
}

function SheetPanel({
	isOpen,
	onClose,
	title,
	trailing,
	isDismissible = true,
	children,
}: SheetProps): ReactNode {
	const insets = useSafeAreaInsets();
	const sheetRef = useRef<BottomSheet>(null);

	useBackButton(isOpen, onClose);

	useEffect(() => {
		if (isOpen) return;
		Keyboard.dismiss();
		sheetRef.current?.close();
		// Runs if the sheet is opened again before it has unmounted.
		return () => sheetRef.current?.expand();
	}, [isOpen]);

	return (
		<View
			role="dialog"
			aria-label={title}
			aria-modal={isOpen}
			aria-hidden={!isOpen}
			onAccessibilityEscape={onClose}
			style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
		>
			<BottomSheet
				ref={sheetRef}
				accessible={false}
				accessibilityRole={null}
				accessibilityLabel={null}
				animationConfigs={ANIMATION_CONFIG}
				topInset={insets.top + GUTTER}
				enablePanDownToClose={isDismissible}
				keyboardBlurBehavior="restore"
				onClose={isOpen ? onClose : undefined}
				backdropComponent={isDismissible ? DismissingBackdrop : BlockingBackdrop}
				backgroundComponent={SheetBackground}
				handleComponent={SheetHandle}
			>
				<BottomSheetScrollView keyboardShouldPersistTaps="handled">
					<View style={[styles.content, { paddingBottom: insets.bottom + GUTTER }]}>
						<View style={styles.titleLine}>
							<Text
								role="heading"
								aria-level={2}
								variant="title"
								numberOfLines={2}
								style={styles.title}
							>
								{title}
							</Text>
							{trailing}
						</View>
						{children}
					</View>
				</BottomSheetScrollView>
			</BottomSheet>
		</View>
	);
}

const styles = StyleSheet.create({
	closing: { pointerEvents: "none" },
	content: {
		width: "100%",
		maxWidth: MAX_CONTENT_WIDTH,
		alignSelf: "center",
		gap: 12,
		paddingHorizontal: GUTTER,
	},
	titleLine: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "space-between",
		gap: 12,
	},
	title: { flexShrink: 1 },
});
