import GitCompareArrows from "lucide-react-native/icons/git-compare-arrows";
import Lock from "lucide-react-native/icons/lock";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactNode } from "react";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";

export function SyncGuidance(): ReactNode {
	return (
		<Section label="How it works">
			<ListGroup>
				<ListRow
					icon={Lock}
					title="Encrypted before it leaves"
					description="Every project syncs with its research, privileged ones too. Your storage service can read none of it."
				/>
				<ListRow
					icon={GitCompareArrows}
					title="Both versions are kept"
					description="If two devices change one page, the later edit stays and the other goes to History."
				/>
				<ListRow
					icon={Smartphone}
					title="Each device has its own settings"
					description="Cloud keys, models, quick unlock and waiting searches do not sync."
				/>
			</ListGroup>
		</Section>
	);
}
