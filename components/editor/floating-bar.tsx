import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { IsOnCardContext } from "@/components/ui/surface";
import { createStylesHook } from "@/theme/theme";

const MAX_BAR_WIDTH = 520;
const MAX_WIDE_BAR_WIDTH = 880;

interface FloatingBarProps extends PropsWithChildren {
	label: string;
	/** Reduces the margin and padding, so that seven touch targets fit in 320 points. */
	isCompact?: boolean;
	/** Lets a long row of tools use more of a wide window. */
	isWide?: boolean;
}

/** The rounded container of the bars below the page. */
export function FloatingBar({ label, isCompact, isWide, children }: FloatingBarProps): ReactNode {
	const styles = useStyles();
	return (
		<View
			style={[
				styles.container,
				isCompact && styles.compactContainer,
				isWide && styles.wideContainer,
			]}
		>
			<View role="toolbar" aria-label={label} style={[styles.bar, isCompact && styles.compactBar]}>
				<IsOnCardContext value>{children}</IsOnCardContext>
			</View>
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	container: {
		width: "100%",
		maxWidth: MAX_BAR_WIDTH,
		alignSelf: "center",
		paddingHorizontal: 12,
		paddingTop: 4,
		paddingBottom: 8,
	},
	bar: {
		padding: 4,
		borderRadius: 27,
		borderWidth: 1,
		borderColor: colors.outline,
		backgroundColor: colors.surface,
		boxShadow: `0 4px 16px ${colors.shadow}`,
	},
	compactContainer: { paddingHorizontal: 3 },
	wideContainer: { maxWidth: MAX_WIDE_BAR_WIDTH },
	compactBar: { padding: 2 },
}));
