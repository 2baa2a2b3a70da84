import ShieldCheck from "lucide-react-native/icons/shield-check";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactNode } from "react";
import { useResearchDescription } from "@/components/sync/use-research-description";
import { Badge } from "@/components/ui/badge";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { IconTile } from "@/components/ui/icon-tile";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow, SwitchRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useSettings } from "@/hooks/use-records";
import { useSheet } from "@/hooks/use-sheet";
import { updateProject } from "@/src/actions/projects";
import type { Project } from "@/src/stores/schemas/project";
import { PrivilegedSwitch } from "./privileged-switch";

const GLOBAL_SETTING_FOOTNOTE =
	"Research already stays on this device for every project, because that is turned on in Settings.";

export function ProjectPrivacySection({ project }: { project: Project }): ReactNode {
	const vault = useVault();
	const settings = useSettings();
	const confirmSheet = useSheet();
	const researchDescription = useResearchDescription("No web searches or links for this project");
	const researchUpdate = useAction((keepResearchLocal: boolean) =>
		updateProject(vault, project.id, { keepResearchLocal }),
	);
	return (
		<Section
			label="Privacy"
			footnote={settings.keepResearchLocal ? GLOBAL_SETTING_FOOTNOTE : undefined}
		>
			<ListGroup>
				{project.privileged ? (
					<ListRow
						title="Privileged"
						description="Never uses a cloud model. This cannot be turned off."
						leading={<IconTile icon={ShieldCheck} tone="success" />}
						trailing={<Badge label="On" tone="success" />}
					/>
				) : (
					<PrivilegedSwitch isOn={false} onChange={() => confirmSheet.openSheet()} />
				)}
				<SwitchRow
					title="Keep research on this device"
					description={researchDescription}
					leading={<IconTile icon={Smartphone} />}
					isOn={project.keepResearchLocal}
					onChange={researchUpdate.runAction}
				/>
			</ListGroup>
			<ConfirmSheet
				isOpen={confirmSheet.isOpen}
				onClose={confirmSheet.closeSheet}
				title="Make this project privileged?"
				message="From now on it will never use a cloud model. You cannot turn this off again."
				confirmLabel="Turn on"
				onConfirm={() => updateProject(vault, project.id, { privileged: true })}
			/>
		</Section>
	);
}
