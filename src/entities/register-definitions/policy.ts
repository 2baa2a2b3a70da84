import type { Register } from "./register";
import { PLACE_TYPE } from "./shared-entity-types";

export const POLICY_REGISTER: Register = {
	label: "Policy",
	promptGuidance: "Weigh options evenly.",
	entityTypes: [
		{
			id: "official",
			label: "Official",
			pluralLabel: "Officials",
			isProtectedByDefault: true,
			defaultGeneralisation: "an official",
			fields: [
				{ id: "office", label: "Office" },
				{ id: "position", label: "Position" },
			],
		},
		{
			id: "agency",
			label: "Agency",
			pluralLabel: "Agencies",
			fields: [{ id: "remit", label: "Remit" }],
		},
		{
			id: "proposal",
			label: "Proposal",
			pluralLabel: "Proposals",
			isProtectedByDefault: true,
			defaultGeneralisation: "a proposal",
			fields: [
				{ id: "status", label: "Status" },
				{ id: "cost", label: "Cost", isIdentifying: true },
			],
		},
		{
			id: "provision",
			label: "Provision",
			pluralLabel: "Provisions",
			fields: [
				{ id: "reference", label: "Reference" },
				{ id: "effect", label: "Effect" },
			],
		},
		PLACE_TYPE,
	],
};
