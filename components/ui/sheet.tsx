import type BottomSheet from "@gorhom/bottom-sheet";
import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { type PropsWithChildren, type ReactNode, useEffect, useRef, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { CONTENT_COLUMN } from "@/theme/metrics";
import { SHEET_ANIMATION_CONFIG, SheetFrame, useSheetPadding } from "./sheet-frame";
import { SheetHeader } from "./sheet-header";
import { Text } from "./text";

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

/** A modal bottom sheet or dialog. Its children mount at each opening and unmount once it is hidden. */
export function Sheet(props: SheetProps): ReactNode {
	const { isOpen } = props;
	const [isMounted, setIsMounted] = useState(isOpen);
	const [wasOpen, setWasOpen] = useState(isOpen);
	const [openingCount, setOpeningCount] = useState(0);
	if (isOpen !== wasOpen) setWasOpen(isOpen);
	if (isOpen && !wasOpen) {
		setIsMounted(true);
		setOpeningCount(openingCount + 1);
	}

	useEffect(() => {
		if (isOpen || !isMounted) return;
		const timerId = setTimeout(() => setIsMounted(false), SHEET_ANIMATION_CONFIG.duration);
		return () => clearTimeout(timerId);
	}, [isOpen, isMounted]);

	if (!isMounted) return null;
	// Without the key, an opening during the closing animation would keep the previous form's state.
	return <SheetPanel key={openingCount} {...props} />;
}

function SheetPanel({
	isOpen,
	onClose,
	title,
	trailing,
	isDismissible = true,
	children,
}: SheetProps): ReactNode {
	const padding = useSheetPadding();
	const sheetRef = useRef<BottomSheet>(null);
	const isOpenRef = useRef(isOpen);

	// With reduced motion, the library reports the close before the portal has passed it new props.
	function reportDismissal(): void {
		if (isOpenRef.current) onClose();
	}

	useEffect(() => {
		isOpenRef.current = isOpen;
		if (isOpen) return;
		Keyboard.dismiss();
		sheetRef.current?.close();
	}, [isOpen]);

	return (
		<SheetFrame
			ref={sheetRef}
			label={title}
			isOpen={isOpen}
			isDismissible={isDismissible}
			onRequestClose={onClose}
			onClose={reportDismissal}
		>
			<BottomSheetScrollView keyboardShouldPersistTaps="handled">
				<View style={[styles.content, padding]}>
					<SheetHeader onClose={isDismissible ? onClose : undefined}>
						<View style={styles.titleLine}>
							<Text
								role="heading"
								aria-level={2}
								variant="title"
								numberOfLines={3}
								style={styles.title}
							>
								{title}
							</Text>
							{trailing}
						</View>
					</SheetHeader>
					{children}
				</View>
			</BottomSheetScrollView>
		</SheetFrame>
	);
}

const styles = StyleSheet.create({
	content: { ...CONTENT_COLUMN, gap: 12 },
	titleLine: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		gap: 12,
	},
	title: { flexShrink: 1 },
});
