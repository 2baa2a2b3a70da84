import type { RegisterId } from "@/src/stores/schemas/project";

export interface FieldDefinition {
	readonly id: string;
	readonly label: string;
	/** On a protected entity, the value of an identifying field is screened like a name. */
	readonly isIdentifying?: boolean;
}

export interface EntityType {
	/** Unique within a register. Registers that share an id show each other's entities. */
	readonly id: string;
	readonly label: string;
	readonly pluralLabel: string;
	readonly isProtectedByDefault?: boolean;
	readonly defaultGeneralisation?: string;
	readonly fields: readonly FieldDefinition[];
}

interface Register {
	readonly label: string;
	/** The instruction that every prompt in this register includes. */
	readonly promptGuidance: string;
	readonly entityTypes: readonly [EntityType, ...EntityType[]];
}

const PLACE_TYPE: EntityType = {
	id: "place",
	label: "Place",
	pluralLabel: "Places",
	defaultGeneralisation: "a place",
	fields: [
		{ id: "address", label: "Address", isIdentifying: true },
		{ id: "significance", label: "Significance" },
	],
};

export const REGISTERS: Record<RegisterId, Register> = {
	legal: {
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
			{
				id: "section",
				label: "Section",
				pluralLabel: "Sections",
				fields: [
					{ id: "purpose", label: "Purpose" },
					{ id: "status", label: "Status" },
				],
			},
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
	},
	clinical: {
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
	},
	journalism: {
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
	},
	academic: {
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
			{
				id: "section",
				label: "Section",
				pluralLabel: "Sections",
				fields: [
					{ id: "purpose", label: "Purpose" },
					{ id: "status", label: "Status" },
				],
			},
			PLACE_TYPE,
		],
	},
	business: {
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
	},
	policy: {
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
	},
	technical: {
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
	},
	fiction: {
		label: "Fiction",
		promptGuidance: "Keep voice, tense and point of view.",
		entityTypes: [
			{
				id: "character",
				label: "Character",
				pluralLabel: "Characters",
				defaultGeneralisation: "a character",
				fields: [
					{ id: "role", label: "Role" },
					{ id: "desire", label: "Desire" },
					{ id: "flaw", label: "Flaw" },
					{ id: "voice", label: "Voice" },
				],
			},
			{
				id: "scene",
				label: "Scene",
				pluralLabel: "Scenes",
				fields: [
					{ id: "pointOfView", label: "Point of view" },
					{ id: "setting", label: "Setting" },
					{ id: "outcome", label: "Outcome" },
				],
			},
			{
				id: "beat",
				label: "Beat",
				pluralLabel: "Beats",
				fields: [
					{ id: "scene", label: "Scene" },
					{ id: "turn", label: "Turn" },
				],
			},
			PLACE_TYPE,
		],
	},
	screenplay: {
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
	},
	memoir: {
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
	},
};
