import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useIsLargeText } from "@/hooks/use-text-space";
import type { Tone } from "@/theme/colors";
import { MIN_TOUCH_SIZE } from "@/theme/metrics";
import { FONTS } from "@/theme/typography";
import { AlertText, StatusText } from "./announced-text";
import { Card } from "./card";
import { Icon } from "./icon";
import { Text } from "./text";

interface BannerProps {
	tone: Tone;
	icon: LucideIcon;
	message: string;
	/** Has screen readers speak `message` as soon as the banner appears. */
	isAlert?: boolean;
	action?: { label: string; onPress(): void };
}

/** A one-sentence status. With `action`, the whole banner is a button. */
export function Banner({ tone, icon, message, isAlert, action }: BannerProps): ReactNode {
	const isLargeText = useIsLargeText();
	const MessageText = isAlert ? AlertText : StatusText;
	return (
		<Card tone={tone} onPress={action?.onPress} style={styles.banner}>
			<Icon icon={icon} size={16} color={tone} />
			<View style={isLargeText ? styles.column : styles.row}>
				<MessageText variant="label" color={tone} style={!isLargeText && styles.message}>
					{message}
				</MessageText>
				{action && (
					<Text variant="label" color={tone} style={styles.action}>
						{action.label}
					</Text>
				)}
			</View>
		</Card>
	);
}

const styles = StyleSheet.create({
	banner: {
		minHeight: MIN_TOUCH_SIZE,
		flexDirection: "row",
		alignItems: "center",
		paddingVertical: 8,
	},
	row: { flex: 1, flexDirection: "row", alignItems: "center", gap: 10 },
	column: { flex: 1, gap: 4 },
	message: { flex: 1 },
	action: { fontFamily: FONTS.bold },
});
