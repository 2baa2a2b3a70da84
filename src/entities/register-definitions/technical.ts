import type { Register } from "./register";
import { PLACE_TYPE } from "./shared-entity-types";

export const TECHNICAL_REGISTER: Register = {
	label: "Technical",
	promptGuidance: "Be exact and testable.",
	entityTypes: [
		{
			id: "contributor",
			label: "Contributor",
			pluralLabel: "Contributors",
			isProtectedByDefault: true,
			defaultGeneralisation: "an engineer",
			fields: [{ id: "role", label: "Role" }],
		},
		{
			id: "system",
			label: "System",
			pluralLabel: "Systems",
			isProtectedByDefault: true,
			defaultGeneralisation: "a system",
			fields: [
				{ id: "codeName", label: "Code name", isIdentifying: true },
				{ id: "host", label: "Host", isIdentifying: true },
				{ id: "purpose", label: "Purpose" },
			],
		},
		{
			id: "requirement",
			label: "Requirement",
			pluralLabel: "Requirements",
			fields: [
				{ id: "priority", label: "Priority" },
				{ id: "status", label: "Status" },
			],
		},
		{
			id: "decision",
			label: "Decision",
			pluralLabel: "Decisions",
			fields: [
				{ id: "options", label: "Options" },
				{ id: "rationale", label: "Rationale" },
			],
		},
		PLACE_TYPE,
	],
};
