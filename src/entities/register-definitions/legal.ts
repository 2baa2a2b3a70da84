import type { Register } from "./register";
import { PLACE_TYPE, SECTION_TYPE } from "./shared-entity-types";

export const LEGAL_REGISTER: Register = {
	label: "Legal",
	promptGuidance: "Argue from the record and never invent an authority.",
	entityTypes: [
		{
			id: "party",
			label: "Party",
			pluralLabel: "Parties",
			isProtectedByDefault: true,
			defaultGeneralisation: "a party",
			fields: [
				{ id: "role", label: "Role" },
				{ id: "counsel", label: "Counsel", isIdentifying: true },
				{ id: "matterNumber", label: "Matter number", isIdentifying: true },
				{ id: "address", label: "Address", isIdentifying: true },
			],
		},
		{
			id: "issue",
			label: "Issue",
			pluralLabel: "Issues",
			fields: [
				{ id: "question", label: "Question" },
				{ id: "ourPosition", label: "Our position" },
				{ id: "opposingPosition", label: "Opposing position" },
				{ id: "strength", label: "Strength" },
			],
		},
		SECTION_TYPE,
		{
			id: "authority",
			label: "Authority",
			pluralLabel: "Authorities",
			fields: [
				{ id: "citation", label: "Citation" },
				{ id: "court", label: "Court" },
				{ id: "holding", label: "Holding" },
			],
		},
		PLACE_TYPE,
	],
};
