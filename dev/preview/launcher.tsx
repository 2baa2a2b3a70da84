import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Logo } from "@/components/ui/logo";
import { Text } from "@/components/ui/text";
import { createStylesHook } from "@/theme/theme";

export type Installation = "fresh" | "sample";

export function Launcher({
	onInstall,
}: {
	onInstall(installation: Installation): void;
}): ReactNode {
	const styles = useStyles();
	const [pendingInstallation, setPendingInstallation] = useState<Installation>();

	function startInstallation(installation: Installation): void {
		if (pendingInstallation) return;
		setPendingInstallation(installation);
		onInstall(installation);
	}

	return (
		<View style={styles.screen}>
			<Logo size={56} />
			<Text variant="largeTitle">Carrel preview</Text>
			<View style={styles.content}>
				<Text variant="callout" color="textSecondary" isCentered>
					The real app on a simulated phone. What you write stays in this browser, encrypted.
				</Text>
				<Button
					label="Open the sample vault"
					isPending={pendingInstallation === "sample"}
					onPress={() => startInstallation("sample")}
				/>
				<Button
					label="Fresh install"
					variant="secondary"
					isPending={pendingInstallation === "fresh"}
					onPress={() => startInstallation("fresh")}
				/>
			</View>
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	screen: {
		flex: 1,
		alignItems: "center",
		justifyContent: "center",
		gap: 12,
		padding: 16,
		backgroundColor: colors.background,
	},
	content: { maxWidth: 340, gap: 12 },
}));
