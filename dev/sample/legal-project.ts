import {
	createHeading,
	createList,
	createParagraph,
	createQuote,
	createTable,
} from "./sample-nodes";
import type { SampleProject } from "./sample-project";

export const LEGAL_PROJECT: SampleProject = {
	name: "Harlow v. Ostrava",
	register: "legal",
	privileged: true,
	edits: [
		{
			title: "Motion",
			age: { days: 6, hours: 2 },
			blocks: [
				createHeading(1, "Motion for summary judgment"),
				createHeading(2, "I. The delivery date was binding"),
				"Ostrava Turbines agreed to deliver both turbines by 1 March. The first arrived eleven weeks late.",
				createQuote("“Delivery dates are firm and may be varied only in writing.”"),
			],
		},
		{
			title: "Chronology",
			age: { days: 5, hours: 1 },
			blocks: [
				createHeading(1, "Chronology"),
				createTable([
					["Date", "Event"],
					["12 September", "Supply agreement signed"],
					["1 March", "Delivery date passes; first objection"],
					["8 March", "Second objection, by recorded post"],
					["17 May", "First turbine delivered"],
					["30 June", "Order for the second turbine cancelled"],
				]),
				"Still to confirm: the day on which the carrier collected the first turbine.",
			],
		},
		{
			title: "Witness statement",
			age: { days: 4, minutes: 25 },
			blocks: [
				createHeading(1, "Statement of Dana Okafor"),
				createList("orderedList", [
					"I have been operations director of Harlow Mills for nine years.",
					"On 1 March I telephoned Tomáš Dvořák at Ostrava and told him that we did not accept any delay.",
					"He said that a casting had failed inspection. He did not ask for more time, and I did not offer it.",
				]),
			],
		},
		{
			title: "Motion",
			age: { days: 3, minutes: 50 },
			blocks: [
				"Harlow Mills clearly never waived the deadline, and everyone involved understood that time was of the essence.",
				createParagraph(
					"Its operations director, Dana Okafor, objected on the day the date passed, and again a week later.",
					"Okafor statement, paragraph 2; letter of 8 March, sent by recorded post.",
				),
			],
		},
		{
			title: "Letter to client",
			age: { days: 2, hours: 3 },
			blocks: [
				"Dear Ms Okafor,",
				"We expect to file the motion next week. Before then, please send us:",
				createList("bulletList", [
					"the postal receipt for your second letter;",
					"the invoices for the hired generators.",
				]),
				"Please do not discuss the claim with anyone at Ostrava in the meantime.",
			],
		},
		{
			title: "Motion",
			age: { days: 1, minutes: 35 },
			snapshotLabel: "Before partner review",
			blocks: [
				createHeading(2, "II. The delay is not excused"),
				createParagraph(
					"Ostrava relies on force majeure. That defence fails for three reasons.",
					"Supply agreement, clause 19.2.",
				),
				createList("orderedList", [
					"A failed casting in its own foundry was within its control.",
					"It gave no notice within the ten days that the agreement allows.",
					"It delivered to two other customers in the same period.",
				]),
			],
		},
		{
			title: "Motion",
			age: { minutes: 2 },
			blocks: [
				createHeading(2, "III. The loss is undisputed"),
				createTable([
					["Head of loss", "Amount"],
					["Generator hire", "£184,000"],
					["Lost output", "£412,500"],
					["Total", "£596,500"],
				]),
				"The court should enter judgment for that sum, with interest and costs.",
			],
		},
	],
};
