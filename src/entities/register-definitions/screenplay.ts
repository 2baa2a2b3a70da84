import type { Register } from "./register";
import { PLACE_TYPE } from "./shared-entity-types";

export const SCREENPLAY_REGISTER: Register = {
	label: "Screenplay",
	promptGuidance: "Write what can be seen and heard.",
	entityTypes: [
		{
			id: "character",
			label: "Character",
			pluralLabel: "Characters",
			defaultGeneralisation: "a character",
			fields: [
				{ id: "role", label: "Role" },
				{ id: "arc", label: "Arc" },
			],
		},
		{
			id: "scene",
			label: "Scene",
			pluralLabel: "Scenes",
			fields: [
				{ id: "heading", label: "Heading" },
				{ id: "conflict", label: "Conflict" },
			],
		},
		{
			id: "act",
			label: "Act",
			pluralLabel: "Acts",
			fields: [{ id: "turningPoint", label: "Turning point" }],
		},
		PLACE_TYPE,
	],
};
