import type { LucideIcon } from "lucide-react-native";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Tone } from "@/theme/colors";
import { CONTROL_HEIGHT } from "@/theme/metrics";
import { StatusText } from "./announced-text";
import { Card } from "./card";
import { IconTile } from "./icon-tile";
import { ProgressBar } from "./progress-bar";
import { Text } from "./text";

interface StatusCardProps extends PropsWithChildren {
	icon: LucideIcon;
	tone?: Tone;
	title: string;
	message?: string;
	progress?: { label: string; fraction: number };
}

/** Heads a screen with its present state. Its children are the buttons for the next step. */
export function StatusCard({
	icon,
	tone,
	title,
	message,
	progress,
	children,
}: StatusCardProps): ReactNode {
	return (
		<Card>
			<View style={styles.summary}>
				<IconTile icon={icon} tone={tone} size="large" />
				<StatusText role="heading" aria-level={2} variant="title" isCentered>
					{title}
				</StatusText>
				<Text variant="callout" color="textSecondary" isCentered>
					{message}
				</Text>
			</View>
			{progress && (
				<View style={styles.progress}>
					<ProgressBar {...progress} />
					<Text variant="caption" color="textSecondary" isCentered>
						{progress.label}
					</Text>
				</View>
			)}
			{children}
		</Card>
	);
}

const styles = StyleSheet.create({
	summary: { alignItems: "center", gap: 8, padding: 8 },
	progress: { minHeight: CONTROL_HEIGHT, justifyContent: "center", gap: 8, paddingHorizontal: 8 },
});
