import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { generateAudio } from "../fakes/audio";
import { addReadySource } from "./ready-source";

const DURATION_MS = 31_000;

const SEGMENTS = [
	{
		locator: "0:00",
		text: "I am in the turbine hall with the site manager. Both foundations were finished in February.",
	},
	{
		locator: "0:09",
		text: "He says that nobody warned him of a delay. He first heard of it when he rang the depot himself.",
	},
	{
		locator: "0:20",
		text: "The crane was booked for the first week of March. It stood idle for nine days, and he has the invoices.",
	},
];

export async function addSampleRecording(vault: UnlockedVault, projectId: string): Promise<void> {
	const fields = { projectId, kind: "audio", title: "Site visit notes" } as const;
	await addReadySource(vault, fields, SEGMENTS, generateAudio(0, DURATION_MS));
}
