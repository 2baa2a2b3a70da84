import {
	createEntity,
	deleteEntity,
	deleteUnreadableEntities,
	updateEntity,
} from "@/src/actions/entities";
import { updateGroundingSelection } from "@/src/actions/grounding";
import { dismissSuggestion, restoreSuggestion } from "@/src/actions/name-suggestions";
import { allowTerm, cancelOutboundText, deleteAllowedTerm } from "@/src/actions/outbound-review";
import { protectUnlistedName } from "@/src/actions/unlisted-names";
import { getSearchTarget } from "@/src/network/search/search-target";
import { PAGE_SIZE } from "@/src/stores/record-store";
import { MARKER } from "../../support/marker-scan";
import { corruptCiphertext } from "../../support/test-records";
import { loadNewestRecord, type Scenario } from "../scenario-fixture";

const ENTITY_VALUES = {
	type: "party",
	name: `${MARKER} Mills`,
	aliases: [`${MARKER} alias`],
	protected: true,
	generalisation: `a ${MARKER} supplier`,
	notes: MARKER,
	fields: { role: MARKER },
};

async function addEntity({ vault, projectId }) {
	return { entityId: await createEntity(vault, projectId, ENTITY_VALUES) };
}

async function addDismissal({ vault, projectId }) {
	return { dismissalId: await dismissSuggestion(vault, projectId, MARKER) };
}

function addAllowedTerm({ vault, projectId }) {
	return allowTerm(vault, projectId, MARKER);
}

export const ENTITY_SCENARIOS: Scenario[] = [
	{ name: "createEntity", runAction: addEntity },
	{
		name: "createEntity in a list of one full page",
		prepareApp: async (app) => {
			for (let index = 0; index < PAGE_SIZE; index++) await addEntity(app);
		},
		runAction: addEntity,
	},
	{
		name: "updateEntity",
		prepareApp: addEntity,
		runAction: ({ vault, entityId }) =>
			updateEntity(vault, entityId, {
				initialValues: ENTITY_VALUES,
				values: { ...ENTITY_VALUES, name: MARKER },
			}),
	},
	{
		name: "deleteEntity",
		prepareApp: addEntity,
		runAction: ({ vault, entityId }) => deleteEntity(vault, entityId),
	},
	{
		name: "deleteUnreadableEntities",
		prepareApp: async (app) => {
			await corruptCiphertext(app.services.database, "records", (await addEntity(app)).entityId);
		},
		runAction: ({ vault, projectId }) => deleteUnreadableEntities(vault, projectId),
	},
	{
		name: "protectUnlistedName",
		runAction: ({ vault, projectId }) =>
			protectUnlistedName(vault, projectId, { name: MARKER, kind: "person" }),
	},
	{ name: "dismissSuggestion", runAction: addDismissal },
	{
		name: "restoreSuggestion",
		prepareApp: addDismissal,
		runAction: ({ vault, dismissalId }) => restoreSuggestion(vault, dismissalId),
	},
	{ name: "allowTerm", runAction: addAllowedTerm },
	{
		name: "deleteAllowedTerm",
		prepareApp: addAllowedTerm,
		runAction: async ({ vault }) =>
			deleteAllowedTerm(vault, (await loadNewestRecord(vault, "allowedTerms")).id),
	},
	{
		name: "cancelOutboundText",
		prepareApp: addEntity,
		runAction: ({ vault, projectId }) =>
			cancelOutboundText(
				vault,
				{ projectId, text: ENTITY_VALUES.name, isEdited: false, keptTermKeys: [] },
				getSearchTarget(null),
			),
	},
	{
		name: "updateGroundingSelection",
		prepareApp: addEntity,
		runAction: ({ vault, projectId, entityId }) =>
			updateGroundingSelection(
				vault,
				{ projectId, ownerId: projectId, isRemote: true },
				[entityId],
				true,
			),
	},
];
