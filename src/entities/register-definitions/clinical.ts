import type { Register } from "./register";
import { PLACE_TYPE } from "./shared-entity-types";

export const CLINICAL_REGISTER: Register = {
	label: "Clinical",
	promptGuidance: "Separate observation from inference and never add a finding or dose.",
	entityTypes: [
		{
			id: "person",
			label: "Person",
			pluralLabel: "People",
			isProtectedByDefault: true,
			defaultGeneralisation: "a patient",
			fields: [
				{ id: "role", label: "Role" },
				{ id: "dateOfBirth", label: "Date of birth", isIdentifying: true },
				{ id: "recordNumber", label: "Record number", isIdentifying: true },
				{ id: "contact", label: "Contact", isIdentifying: true },
			],
		},
		{
			id: "note",
			label: "Note",
			pluralLabel: "Notes",
			fields: [
				{ id: "date", label: "Date" },
				{ id: "kind", label: "Kind" },
				{ id: "findings", label: "Findings" },
				{ id: "plan", label: "Plan" },
			],
		},
		{
			id: "condition",
			label: "Condition",
			pluralLabel: "Conditions",
			fields: [
				{ id: "onset", label: "Onset" },
				{ id: "status", label: "Status" },
			],
		},
		{
			id: "treatment",
			label: "Treatment",
			pluralLabel: "Treatments",
			fields: [
				{ id: "dose", label: "Dose" },
				{ id: "response", label: "Response" },
			],
		},
		PLACE_TYPE,
	],
};
