import { type ReactNode, useState } from "react";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { getErrorMessage } from "@/src/services/app-error";
import type { FakeDevice } from "../fakes/fake-device";
import { PanelHint } from "./panel-hint";
import { OTHER_PASSPHRASE, SYNC_SCENARIOS } from "./sync-scenarios";

export function SyncControls({ device }: { device: FakeDevice }): ReactNode {
	const [outcome, setOutcome] = useState("");

	async function reportOutcome(scenario: Promise<void>): Promise<void> {
		setOutcome("Working…");
		setOutcome(await scenario.then(() => "Done.", getErrorMessage));
	}

	return (
		<>
			<ChipGroup>
				{Object.entries(SYNC_SCENARIOS).map(([label, runScenario]) => (
					<Chip key={label} label={label} onPress={() => reportOutcome(runScenario(device))} />
				))}
			</ChipGroup>
			<PanelHint>
				The other device sets the passphrase “{OTHER_PASSPHRASE}”. {outcome}
			</PanelHint>
		</>
	);
}
