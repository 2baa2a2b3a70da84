import type { Register } from "./register";
import { PLACE_TYPE } from "./shared-entity-types";

export const BUSINESS_REGISTER: Register = {
	label: "Business",
	promptGuidance: "Lead with the decision.",
	entityTypes: [
		{
			id: "client",
			label: "Client",
			pluralLabel: "Clients",
			isProtectedByDefault: true,
			defaultGeneralisation: "a company",
			fields: [
				{ id: "sector", label: "Sector" },
				{ id: "contact", label: "Contact", isIdentifying: true },
				{ id: "accountNumber", label: "Account number", isIdentifying: true },
			],
		},
		{
			id: "stakeholder",
			label: "Stakeholder",
			pluralLabel: "Stakeholders",
			isProtectedByDefault: true,
			defaultGeneralisation: "an executive",
			fields: [
				{ id: "role", label: "Role" },
				{ id: "interest", label: "Interest" },
			],
		},
		{
			id: "deal",
			label: "Deal",
			pluralLabel: "Deals",
			isProtectedByDefault: true,
			defaultGeneralisation: "a transaction",
			fields: [
				{ id: "value", label: "Value", isIdentifying: true },
				{ id: "stage", label: "Stage" },
			],
		},
		{
			id: "risk",
			label: "Risk",
			pluralLabel: "Risks",
			fields: [
				{ id: "likelihood", label: "Likelihood" },
				{ id: "mitigation", label: "Mitigation" },
			],
		},
		PLACE_TYPE,
	],
};
