import type { Register } from "./register";
import { PLACE_TYPE } from "./shared-entity-types";

export const JOURNALISM_REGISTER: Register = {
	label: "Journalism",
	promptGuidance: "Attribute each claim and never alter a quotation.",
	entityTypes: [
		{
			id: "source",
			label: "Source",
			pluralLabel: "Sources",
			isProtectedByDefault: true,
			defaultGeneralisation: "a source",
			fields: [
				{ id: "attributionTerms", label: "Attribution terms" },
				{ id: "contact", label: "Contact", isIdentifying: true },
				{ id: "employer", label: "Employer", isIdentifying: true },
				{ id: "reliability", label: "Reliability" },
			],
		},
		{
			id: "subject",
			label: "Subject",
			pluralLabel: "Subjects",
			defaultGeneralisation: "a person",
			fields: [
				{ id: "role", label: "Role" },
				{ id: "response", label: "Response" },
			],
		},
		{
			id: "organisation",
			label: "Organisation",
			pluralLabel: "Organisations",
			defaultGeneralisation: "an organisation",
			fields: [{ id: "kind", label: "Kind" }],
		},
		{
			id: "event",
			label: "Event",
			pluralLabel: "Events",
			fields: [
				{ id: "date", label: "Date" },
				{ id: "corroboration", label: "Corroboration" },
			],
		},
		PLACE_TYPE,
	],
};
