import { router } from "expo-router";
import Eye from "lucide-react-native/icons/eye";
import Lock from "lucide-react-native/icons/lock";
import ScrollText from "lucide-react-native/icons/scroll-text";
import ServerOff from "lucide-react-native/icons/server-off";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import appConfig from "@/app.json";
import { ScreenHeader } from "@/components/ui/headers";
import { IconTile } from "@/components/ui/icon-tile";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { ScrollArea } from "@/components/ui/scrolling";
import { Section } from "@/components/ui/section";
import { BrandHeader } from "./brand-header";

const PRIVACY_STATEMENTS = [
	{
		icon: ServerOff,
		title: "No server, account or tracking",
		description: "We receive nothing about you or your work.",
	},
	{
		icon: Lock,
		title: "Encrypted on this device",
		description: "We cannot read your vault or reset your passphrase.",
	},
	{
		icon: Eye,
		title: "You see every word that leaves",
		description: "Each search and cloud request is screened, shown first and logged.",
	},
	{
		icon: ShieldCheck,
		title: "Privileged stays privileged",
		description: "A privileged project never reaches a cloud model.",
	},
];

export function AboutScreen(): ReactNode {
	return (
		<Screen>
			<ScreenHeader title="About" />
			<ScrollArea>
				<BrandHeader title="Carrel" subtitle={`Version ${appConfig.expo.version}`} />
				<Section
					label="Privacy promise"
					footnote="The keyboard, its microphone and the clipboard belong to your device, which may use a server. Carrel cannot screen them."
				>
					<ListGroup>
						{PRIVACY_STATEMENTS.map(({ icon, ...label }) => (
							<ListRow key={label.title} {...label} leading={<IconTile icon={icon} />} />
						))}
					</ListGroup>
				</Section>
				<ListGroup>
					<ListRow
						icon={ScrollText}
						title="Open-source licences"
						onPress={() => router.push("/settings/licenses")}
					/>
				</ListGroup>
			</ScrollArea>
		</Screen>
	);
}
