import type { Register } from "./register";
import { PLACE_TYPE, SECTION_TYPE } from "./shared-entity-types";

export const ACADEMIC_REGISTER: Register = {
	label: "Academic",
	promptGuidance: "Hedge to the evidence.",
	entityTypes: [
		{
			id: "participant",
			label: "Participant",
			pluralLabel: "Participants",
			isProtectedByDefault: true,
			defaultGeneralisation: "a participant",
			fields: [
				{ id: "code", label: "Code", isIdentifying: true },
				{ id: "cohort", label: "Cohort" },
				{ id: "consent", label: "Consent" },
			],
		},
		{
			id: "concept",
			label: "Concept",
			pluralLabel: "Concepts",
			fields: [{ id: "definition", label: "Definition" }],
		},
		{
			id: "study",
			label: "Study",
			pluralLabel: "Studies",
			fields: [
				{ id: "method", label: "Method" },
				{ id: "finding", label: "Finding" },
			],
		},
		SECTION_TYPE,
		PLACE_TYPE,
	],
};
