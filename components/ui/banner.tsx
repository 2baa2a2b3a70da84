import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { Tone } from "@/theme/colors";
import { MIN_TOUCH_SIZE } from "@/theme/metrics";
import { FONTS } from "@/theme/typography";
import { StatusText } from "./announced-text";
import { Card } from "./card";
import { Icon } from "./icon";
import { Text } from "./text";

interface BannerProps {
	tone: Tone;
	icon: LucideIcon;
	message: string;
	action?: { label: string; onPress(): void };
}

/** A one-sentence status. With `action`, the whole banner is a button. */
export function Banner({ tone, icon, message, action }: BannerProps): ReactNode {
	return (
		<Card tone={tone} onPress={action?.onPress} style={styles.banner}>
			<Icon icon={icon} size={16} color={tone} />
			<StatusText variant="label" color={tone} style={styles.message}>
				{message}
			</StatusText>
			{action && (
				<Text variant="label" color={tone} style={styles.action}>
					{action.label}
				</Text>
			)}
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
	message: { flex: 1 },
	action: { fontFamily: FONTS.bold },
});
