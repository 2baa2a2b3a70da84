import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { IsOnCardContext } from "@/components/ui/surface";
import { createStylesHook } from "@/theme/theme";

const MAX_BAR_WIDTH = 520;

/** The rounded container of the bars below the page. */
export function FloatingBar({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
	const styles = useStyles();
	return (
		<View style={styles.container}>
			<View role="toolbar" aria-label={label} style={styles.bar}>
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
}));
