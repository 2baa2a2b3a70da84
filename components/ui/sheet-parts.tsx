import {
	BottomSheetBackdrop,
	type BottomSheetBackdropProps,
	type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useIsWideLayout } from "@/hooks/use-is-wide-layout";
import { RADII } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme";

export function DismissingBackdrop(props: BottomSheetBackdropProps): ReactNode {
	return (
		<BottomSheetBackdrop
			{...props}
			appearsOnIndex={0}
			disappearsOnIndex={-1}
			accessibilityLabel="Dismiss"
		/>
	);
}

export function BlockingBackdrop(props: BottomSheetBackdropProps): ReactNode {
	return (
		<BottomSheetBackdrop
			{...props}
			appearsOnIndex={0}
			disappearsOnIndex={-1}
			pressBehavior="none"
			accessible={false}
			accessibilityRole={null}
			accessibilityLabel={null}
		/>
	);
}

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
	const styles = useStyles();
	return <View style={[style, useIsWideLayout() ? styles.dialogBackground : styles.background]} />;
}

export function SheetHandle(): ReactNode {
	const styles = useStyles();
	return <View style={useIsWideLayout() ? styles.dialogSpacer : styles.handle} />;
}

const useStyles = createStylesHook((colors) => ({
	background: {
		borderTopLeftRadius: RADII.sheet,
		borderTopRightRadius: RADII.sheet,
		backgroundColor: colors.sheet,
		boxShadow: `0 -1px 0 ${colors.outline}`,
	},
	dialogBackground: {
		borderRadius: RADII.sheet,
		borderWidth: 1,
		borderColor: colors.switchOff,
		backgroundColor: colors.sheet,
	},
	dialogSpacer: { height: 16 },
	handle: {
		width: 36,
		height: 5,
		alignSelf: "center",
		marginTop: 8,
		marginBottom: 16,
		borderRadius: RADII.pill,
		backgroundColor: colors.switchOff,
	},
}));
