import { addReadySource } from "@/dev/sample/ready-source";
import { createDocument, renameDocument } from "@/src/actions/documents";
import { createEntity } from "@/src/actions/entities";
import { createProject, updateProject } from "@/src/actions/projects";
import { dismissConflicts } from "@/src/actions/sync";
import { createBodyFromText } from "@/src/documents/body";
import { encodeUtf8 } from "@/src/services/text-encoding";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { type Change, deleteRecord, updateRecord, writeContent } from "@/src/stores/changes";
import { ANY_PARENT_ID } from "@/src/stores/record-cache";
import type { TableName } from "@/src/stores/tables";
import type { SimulatedDevice } from "./device";
import type { SimulationState } from "./simulation-state";
import { loadTokens } from "./stored-tokens";

export type Step = (state: SimulationState, device: SimulatedDevice) => unknown;
export type WeightedSteps = [weight: number, step: Step][];

type RecordStep = (state: SimulationState, vault: UnlockedVault, id: string) => Promise<unknown>;

const UNPROTECTED_FIELDS = { protected: false, aliases: [], fields: {} };

export const editDocument = createRecordStep("documents", async (state, { documents }, id) => {
	const token = state.random.drawId();
	const controller = await documents.openDocument(id);
	await controller.applyChange((transform) =>
		transform.insert(transform.doc.content.size, createBodyFromText(token).content),
	);
	state.expectedTokens.add(token);
	if (state.random.drawBoolean(50)) await controller.commitVersion();
});

export const addProject: Step = async (state, device) => {
	const vault = device.getVault();
	const { id } = await createProject(vault, { name: "Case", register: "legal", privileged: false });
	await createEntity(vault, id, {
		...UNPROTECTED_FIELDS,
		type: "party",
		name: "Witness",
		generalisation: "",
		notes: "",
	});
	await addSource(state, vault, id);
};

export const USER_STEPS: WeightedSteps = [
	[20, editDocument],
	[2, addProject],
	[2, createRecordStep("projects", (_state, vault, id) => createDocument(vault, id, "Draft"))],
	[
		3,
		createRecordStep("documents", ({ random }, vault, id) =>
			renameDocument(vault, id, random.drawId()),
		),
	],
	[
		3,
		createRecordStep("projects", ({ random }, vault, id) =>
			updateProject(vault, id, { name: random.drawId() }),
		),
	],
	[1, createRecordStep("documents", (_state, vault, id) => dismissConflicts(vault, id))],
	[2, createRecordStep("projects", restrictProject)],
	[4, createRecordStep("entities", protectEntity)],
	[3, createRecordStep("sources", editSource)],
	[2, createRemovalStep("entities", (id) => updateRecord("entities", id, UNPROTECTED_FIELDS))],
	[2, createRemovalStep("projects", deleteRecord)],
	[2, createRemovalStep("documents", deleteRecord)],
	[1, createRemovalStep("entities", deleteRecord)],
	[1, createRemovalStep("sources", deleteRecord)],
];

function createRecordStep(table: TableName, step: RecordStep): Step {
	return async (state, device) => {
		const vault = device.getVault();
		const id = state.random.drawItem(await vault.store.listRecordIds(table, ANY_PARENT_ID));
		if (id) await step(state, vault, id);
	};
}

/** The tokens that disappear from this device are the ones that its user has seen and deleted. */
function createRemovalStep(table: TableName, createChange: (id: string) => Change): Step {
	return createRecordStep(table, async ({ expectedTokens }, { store }, id) => {
		const initialTokens = await loadTokens(store);
		await store.commitChanges([createChange(id)]);
		const remainingTokens = await loadTokens(store);
		for (const token of initialTokens) {
			if (!remainingTokens.has(token)) expectedTokens.delete(token);
		}
	});
}

async function restrictProject(
	state: SimulationState,
	vault: UnlockedVault,
	id: string,
): Promise<void> {
	await updateProject(vault, id, { privileged: true, keepResearchLocal: true });
	state.privilegedProjectIds.add(id);
}

async function protectEntity(
	state: SimulationState,
	{ store }: UnlockedVault,
	id: string,
): Promise<void> {
	const token = state.random.drawId();
	await store.commitChanges([
		updateRecord("entities", id, (entity) => {
			const aliases = [...entity.aliases, token];
			return { protected: true, aliases, fields: { role: aliases.join("; ") } };
		}),
	]);
	state.expectedTokens.add(token);
}

async function addSource(
	state: SimulationState,
	vault: UnlockedVault,
	projectId: string,
): Promise<void> {
	const token = state.random.drawId();
	const fields = { projectId, kind: "audio", title: "Interview", origin: token } as const;
	await addReadySource(vault, fields, [{ locator: "", text: token }], encodeUtf8(token));
	state.expectedTokens.add(token);
}

async function editSource(
	state: SimulationState,
	{ store }: UnlockedVault,
	id: string,
): Promise<void> {
	const token = state.random.drawId();
	const { segments } = await store.loadContent("sources", id);
	await store.commitChanges([
		writeContent("sources", id, { segments: [...segments, { locator: "", text: token }] }),
	]);
	state.expectedTokens.add(token);
}
