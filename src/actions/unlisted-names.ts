import type { UnlistedName } from "@/src/entities/unlisted-names";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import type { RegisterId } from "@/src/stores/schemas/project";
import { createEntity } from "./entities";

/** A register without a type for organisations lists them with its people. */
const ENTITY_TYPE_IDS: Record<RegisterId, { person: string; organisation?: string }> = {
	legal: { person: "party", organisation: "party" },
	clinical: { person: "person" },
	journalism: { person: "subject", organisation: "organisation" },
	academic: { person: "participant" },
	business: { person: "stakeholder", organisation: "client" },
	policy: { person: "official", organisation: "agency" },
	technical: { person: "contributor" },
	fiction: { person: "character" },
	screenplay: { person: "character" },
	memoir: { person: "person" },
};

/** Adds a name that `findUnlistedNames` found to the project as a protected entity. */
export async function protectUnlistedName(
	vault: UnlockedVault,
	projectId: string,
	{ name, kind }: UnlistedName,
): Promise<void> {
	const typeIds = ENTITY_TYPE_IDS[(await vault.store.loadRecord("projects", projectId)).register];
	await createEntity(vault, projectId, {
		type: typeIds[kind] ?? typeIds.person,
		name,
		aliases: [],
		protected: true,
		// An organisation listed with the people must not be generalised as "a patient".
		generalisation: typeIds[kind] ? "" : "an organisation",
		notes: "",
		fields: {},
	});
}
