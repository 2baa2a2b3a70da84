import type { EntityType } from "./register";

export const PLACE_TYPE: EntityType = {
	id: "place",
	label: "Place",
	pluralLabel: "Places",
	defaultGeneralisation: "a place",
	fields: [
		{ id: "address", label: "Address", isIdentifying: true },
		{ id: "significance", label: "Significance" },
	],
};

export const SECTION_TYPE: EntityType = {
	id: "section",
	label: "Section",
	pluralLabel: "Sections",
	fields: [
		{ id: "purpose", label: "Purpose" },
		{ id: "status", label: "Status" },
	],
};
