import type { Register } from "./register";
import { PLACE_TYPE } from "./shared-entity-types";

export const MEMOIR_REGISTER: Register = {
	label: "Memoir",
	promptGuidance: "Keep the first person and invent no events.",
	entityTypes: [
		{
			id: "person",
			label: "Person",
			pluralLabel: "People",
			isProtectedByDefault: true,
			defaultGeneralisation: "a relative",
			fields: [
				{ id: "relationship", label: "Relationship" },
				{ id: "nameInTheText", label: "Name in the text" },
				{ id: "consent", label: "Consent" },
			],
		},
		{
			id: "memory",
			label: "Memory",
			pluralLabel: "Memories",
			fields: [
				{ id: "date", label: "Date" },
				{ id: "detail", label: "Detail" },
			],
		},
		{
			id: "chapter",
			label: "Chapter",
			pluralLabel: "Chapters",
			fields: [
				{ id: "theme", label: "Theme" },
				{ id: "status", label: "Status" },
			],
		},
		PLACE_TYPE,
	],
};
