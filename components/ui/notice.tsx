import type { LucideIcon } from "lucide-react-native";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Tone } from "@/theme/colors";
import { FONTS } from "@/theme/typography";
import { Card } from "./card";
import { Icon } from "./icon";
import { Text } from "./text";

interface NoticeProps extends PropsWithChildren {
	tone: Tone;
	title: string;
	message?: ReactNode;
	icon?: LucideIcon;
}

/** A tinted card that explains something. Its children, usually chips, are the next steps. */
export function Notice({
	tone,
	title,
	message,
	icon = TriangleAlert,
	children,
}: NoticeProps): ReactNode {
	return (
		<Card tone={tone} style={styles.card}>
			<Icon icon={icon} color={tone} />
			<View style={styles.content}>
				<Text variant="callout" color={tone} style={styles.title}>
					{title}
				</Text>
				{message ? <Text variant="caption">{message}</Text> : null}
				{children}
			</View>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { flexDirection: "row" },
	content: { flex: 1, gap: 2 },
	title: { fontFamily: FONTS.semibold },
});
