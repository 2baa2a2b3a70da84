import type { EntityValues } from "@/src/entities/entity-form";
import type { RegisterId } from "@/src/stores/schemas/project";

/** The other values are the defaults of the type. */
type SampleEntity = Pick<EntityValues, "type" | "name"> & Partial<EntityValues>;

/** By the register of the sample project. Some names are left out, so that they are suggested. */
export const SAMPLE_ENTITIES: Partial<Record<RegisterId, SampleEntity[]>> = {
	legal: [
		{
			type: "party",
			name: "Harlow Mills",
			aliases: ["HM Group", "the Mill"],
			fields: {
				role: "Claimant",
				counsel: "Reyes & Whitlock",
				matterNumber: "2026-CV-01187",
			},
		},
		{
			type: "party",
			name: "Ostrava Turbines",
			generalisation: "a company",
			fields: { role: "Defendant", counsel: "Lindqvist Pryce LLP" },
		},
		{
			type: "party",
			name: "Dana Okafor",
			generalisation: "a witness",
			fields: { role: "Witness" },
			notes: "Made both objections. Not available in the last week of the month.",
		},
		{
			type: "issue",
			name: "Late delivery",
			fields: {
				question: "Was the delivery date a condition of the agreement?",
				ourPosition: "The date was firm and was never varied in writing.",
				opposingPosition: "A failed casting was force majeure.",
				strength: "Strong",
			},
		},
		{
			type: "issue",
			name: "Waiver",
			fields: {
				question: "Did accepting the first turbine waive the date?",
				strength: "Contested",
			},
		},
		{
			type: "section",
			name: "Statement of facts",
			fields: { purpose: "Show that no material fact is disputed", status: "Drafted" },
		},
	],
	clinical: [
		{
			type: "person",
			name: "Renée Calloway",
			fields: { role: "Patient", dateOfBirth: "14 June 1985", recordNumber: "MRN 4471902" },
		},
		{
			type: "condition",
			name: "Insomnia",
			fields: { onset: "On returning to night shifts", status: "Improving" },
		},
		{
			type: "treatment",
			name: "Sleep-focused therapy",
			fields: { dose: "Six weekly sessions", response: "PHQ-9 down two points in week two" },
		},
	],
	journalism: [
		{
			type: "source",
			name: "Imogen Thackeray",
			aliases: ["Heron"],
			fields: {
				attributionTerms: "On background",
				contact: "07700 900418",
				employer: "Selwyn Harbour Board",
				reliability: "Two claims confirmed by the minutes",
			},
			notes: "Evenings only. Never call the office.",
		},
		{
			type: "subject",
			name: "Alun Penhallow",
			fields: { role: "Board chair", response: "Asked to comment by noon on Friday" },
		},
		{
			type: "event",
			name: "Third contract awarded",
			fields: { date: "October", corroboration: "Minutes and one source" },
		},
		{ type: "place", name: "Port Selwyn", fields: { significance: "Where the dredging was done" } },
	],
	fiction: [
		{
			type: "character",
			name: "Inês",
			fields: {
				role: "Protagonist",
				desire: "To sell up and be gone by Thursday",
				flaw: "Mistakes leaving for deciding",
			},
		},
		{
			type: "character",
			name: "Baltasar",
			aliases: ["Old Baltasar"],
			fields: { role: "Salt raker", voice: "Short sentences, never a question" },
		},
		{
			type: "scene",
			name: "The last bus",
			fields: {
				pointOfView: "Inês",
				setting: "Her father’s kitchen",
				outcome: "She finds the ledger",
			},
		},
		{
			type: "beat",
			name: "Do not sell",
			fields: { scene: "The last bus", turn: "The last line is meant for her" },
		},
	],
};
