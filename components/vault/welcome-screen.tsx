import Eye from "lucide-react-native/icons/eye";
import Lock from "lucide-react-native/icons/lock";
import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/button";
import { IconTile } from "@/components/ui/icon-tile";
import { Logo } from "@/components/ui/logo";
import { Text } from "@/components/ui/text";
import { GlowScreen } from "./glow-screen";

const FEATURES = [
	{ icon: Lock, title: "Encrypted on this device", detail: "No account, no servers, no tracking." },
	{
		icon: Sparkles,
		title: "A co-author that stays here",
		detail: "Nothing changes the page until you adopt it.",
	},
	{
		icon: Eye,
		title: "See every word that leaves",
		detail: "Protected names are kept out of searches.",
	},
];

interface WelcomeScreenProps {
	onCreateVault(): void;
	onOpenVault(): void;
}

export function WelcomeScreen({ onCreateVault, onOpenVault }: WelcomeScreenProps): ReactNode {
	return (
		<GlowScreen
			footer={
				<>
					<Button label="Create your vault" onPress={onCreateVault} />
					<Button label="I already have a vault" variant="plainStrong" onPress={onOpenVault} />
				</>
			}
		>
			<View style={styles.header}>
				<Logo size={64} />
				<Text
					role="heading"
					aria-level={1}
					variant="largeTitle"
					maxFontSizeMultiplier={1.2}
					style={styles.name}
				>
					Carrel
				</Text>
				<Text color="textSecondary" isCentered>
					A private room for your writing.
				</Text>
			</View>
			<View style={styles.features}>
				{FEATURES.map(({ icon, title, detail }) => (
					<View key={title} style={styles.feature}>
						<IconTile icon={icon} />
						<View style={styles.featureText}>
							<Text variant="rowTitle">{title}</Text>
							<Text variant="caption" color="textSecondary">
								{detail}
							</Text>
						</View>
					</View>
				))}
			</View>
		</GlowScreen>
	);
}

const styles = StyleSheet.create({
	header: { alignItems: "center", gap: 6, marginBottom: 20 },
	name: { fontSize: 54, lineHeight: 62, letterSpacing: -2 },
	features: { maxWidth: "100%", alignSelf: "center", gap: 16 },
	feature: { flexDirection: "row", alignItems: "center", gap: 14 },
	featureText: { flexShrink: 1 },
});
