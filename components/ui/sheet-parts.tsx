import {
	BottomSheetBackdrop,
	type BottomSheetBackdropProps,
	type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { View } from "react-native";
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
	return <View style={[style, useStyles().background]} />;
}

export function SheetHandle(): ReactNode {
	return <View style={useStyles().handle} />;
}

const useStyles = createStylesHook((colors) => ({
	background: {
		borderTopLeftRadius: RADII.sheet,
		borderTopRightRadius: RADII.sheet,
		backgroundColor: colors.sheet,
		boxShadow: `0 -1px 0 ${colors.outline}`,
	},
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
