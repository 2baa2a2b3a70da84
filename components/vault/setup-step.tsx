import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Glow } from "@/components/ui/glow";
import { IconButton } from "@/components/ui/icon-button";
import { Screen, ScreenFooter } from "@/components/ui/screen";
import { ScrollArea } from "@/components/ui/scrolling";
import { Text } from "@/components/ui/text";
import { useBackButton } from "@/hooks/use-back-button";

interface SetupStepProps extends PropsWithChildren {
	title: string;
	message: string;
	footer?: ReactNode;
	onBack(): void;
}

/** The layout of each screen between the welcome screen and a new vault. */
export function SetupStep({ title, message, footer, onBack, children }: SetupStepProps): ReactNode {
	useBackButton(true, onBack);

	return (
		<Screen>
			<Glow opacity={0.18} height="34%" />
			<View style={styles.header}>
				<IconButton icon={ChevronLeft} label="Back" color="textSecondary" onPress={onBack} />
			</View>
			<ScrollArea contentStyle={styles.content}>
				<Text role="heading" aria-level={1} variant="largeTitle">
					{title}
				</Text>
				<Text variant="callout" color="textSecondary">
					{message}
				</Text>
				{children}
			</ScrollArea>
			{footer && <ScreenFooter>{footer}</ScreenFooter>}
		</Screen>
	);
}

const styles = StyleSheet.create({
	header: { paddingHorizontal: 8, paddingTop: 8 },
	content: { gap: 14, paddingTop: 8 },
});
