import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { TabHeader } from "@/components/ui/headers";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { ScrollArea } from "@/components/ui/scrolling";
import { Section } from "@/components/ui/section";
import { useSession } from "@/contexts/session-context";

export function SettingsScreen(): ReactNode {
	const session = useSession();
	return (
		<Screen isTab>
			<TabHeader title="Settings" />
			<ScrollArea>
				<Section label="Vault">
					<ListGroup>
						<ListRow icon={Lock} title="Lock now" onPress={() => session.lockVault()} />
					</ListGroup>
				</Section>
			</ScrollArea>
		</Screen>
	);
}
