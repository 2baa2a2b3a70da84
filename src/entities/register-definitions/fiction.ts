import type { Register } from "./register";
import { PLACE_TYPE } from "./shared-entity-types";

export const FICTION_REGISTER: Register = {
	label: "Fiction",
	promptGuidance: "Keep voice, tense and point of view.",
	entityTypes: [
		{
			id: "character",
			label: "Character",
			pluralLabel: "Characters",
			defaultGeneralisation: "a character",
			fields: [
				{ id: "role", label: "Role" },
				{ id: "desire", label: "Desire" },
				{ id: "flaw", label: "Flaw" },
				{ id: "voice", label: "Voice" },
			],
		},
		{
			id: "scene",
			label: "Scene",
			pluralLabel: "Scenes",
			fields: [
				{ id: "pointOfView", label: "Point of view" },
				{ id: "setting", label: "Setting" },
				{ id: "outcome", label: "Outcome" },
			],
		},
		{
			id: "beat",
			label: "Beat",
			pluralLabel: "Beats",
			fields: [
				{ id: "scene", label: "Scene" },
				{ id: "turn", label: "Turn" },
			],
		},
		PLACE_TYPE,
	],
};
