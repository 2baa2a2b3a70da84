import type { PropsWithChildren, ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { KeyboardStickyView, useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CONTENT_COLUMN, GUTTER } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme";
import { StatusText } from "./announced-text";

interface ScreenProps extends Pick<ViewProps, "role" | "children"> {
	/** Omits the bottom inset, which the tab bar has. */
	isTab?: boolean;
}

/** The transparent root of a screen, inside the safe area. */
export function Screen({ isTab, ...props }: ScreenProps): ReactNode {
	const styles = useStyles();
	const { top, right, bottom, left } = useSafeAreaInsets();
	const padding = {
		paddingTop: top,
		paddingRight: right,
		paddingBottom: isTab ? 0 : bottom,
		paddingLeft: left,
	};
	return <View {...props} style={[styles.screen, padding]} />;
}

/** Holds a screen's main buttons and stays above the keyboard. `hint` says why one is disabled. */
export function ScreenFooter({ hint, children }: PropsWithChildren<{ hint?: string }>): ReactNode {
	const styles = useStyles();
	const { bottom } = useSafeAreaInsets();
	const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
	return (
		<KeyboardStickyView
			offset={{ opened: bottom }}
			style={[styles.footer, isKeyboardVisible && styles.opaque]}
		>
			{hint !== undefined && (
				<StatusText variant="caption" color="textSecondary" isCentered>
					{hint}
				</StatusText>
			)}
			{children}
		</KeyboardStickyView>
	);
}

const useStyles = createStylesHook((colors) => ({
	screen: { flex: 1 },
	footer: {
		...CONTENT_COLUMN,
		gap: 10,
		paddingHorizontal: GUTTER,
		paddingTop: 8,
		paddingBottom: 12,
	},
	opaque: { backgroundColor: colors.background },
}));
