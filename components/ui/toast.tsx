import { type ReactNode, useEffect, useEffectEvent } from "react";
import { AccessibilityInfo, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GUTTER, MIN_TOUCH_SIZE, RADII } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme";
import { Text } from "./text";
import { Touchable } from "./touchable";

const DURATION_MS = 4_000;
const DURATION_WITH_ACTION_MS = 8_000;
/** Keeps the header's buttons uncovered. The keyboard would cover a toast at the bottom. */
const HEADER_CLEARANCE = 68;

export interface ToastContent {
	message: string;
	action?: { label: string; onPress(): void };
}

export function Toast({
	content,
	onDismiss,
}: {
	content: ToastContent;
	onDismiss(): void;
}): ReactNode {
	const styles = useStyles();
	const { top } = useSafeAreaInsets();
	const dismissToast = useEffectEvent(onDismiss);
	const { message, action } = content;

	useEffect(() => {
		AccessibilityInfo.announceForAccessibility(content.message);
		const timerId = setTimeout(
			() => dismissToast(),
			content.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
		);
		return () => clearTimeout(timerId);
	}, [content]);

	function runAction(): void {
		onDismiss();
		action?.onPress();
	}

	return (
		<View style={[styles.container, !action && styles.passive, { top: top + HEADER_CLEARANCE }]}>
			<Animated.View role="status" entering={FadeIn.duration(150)} style={styles.toast}>
				<Text
					variant="callout"
					color="onPrimary"
					accessibilityRole="text"
					onPress={onDismiss}
					style={styles.message}
				>
					{message}
				</Text>
				{action && (
					<Touchable onPress={runAction} style={styles.action}>
						<Text variant="button" color="onPrimary">
							{action.label}
						</Text>
					</Touchable>
				)}
			</Animated.View>
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	container: {
		position: "absolute",
		left: GUTTER,
		right: GUTTER,
		alignItems: "center",
		pointerEvents: "box-none",
	},
	passive: { pointerEvents: "none" },
	toast: {
		maxWidth: "100%",
		flexDirection: "row",
		alignItems: "center",
		gap: GUTTER,
		paddingHorizontal: 20,
		borderRadius: RADII.card,
		backgroundColor: colors.primary,
		boxShadow: `0 6px 24px ${colors.shadow}`,
	},
	message: { flexShrink: 1, paddingVertical: 12 },
	action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: "center" },
}));
