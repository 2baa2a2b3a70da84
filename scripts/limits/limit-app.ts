import assert from "node:assert/strict";
import { join } from "node:path";
import type { NetworkNode } from "@/dev/fakes/fake-device";
import { createPhoneNode } from "@/dev/fakes/local-network";
import { createMemoryServices } from "@/dev/fakes/memory-services";
import { createNodeFiles, createNodePickedFile } from "@/dev/fakes/node-files";
import { synchronousCryptography } from "@/dev/fakes/synchronous-cryptography";
import { JOB_HANDLERS } from "@/src/actions/job-handlers";
import { createProject } from "@/src/actions/projects";
import { systemClock } from "@/src/services/clock";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { VaultSession } from "@/src/session/vault-session";
import type { Project } from "@/src/stores/schemas/project";
import type { Source } from "@/src/stores/schemas/source";
import type { ContentTypes } from "@/src/stores/tables";
import { createChromiumConverter } from "../chromium-converter";
import { throwFailure } from "../throw-failure";
import type { CappedBrowser } from "./capped-browser";

/** An unlocked vault with one project, on the real clock. Its converter pages run in `browser`. */
export interface LimitApp {
	readonly session: VaultSession;
	readonly vault: UnlockedVault;
	readonly project: Project;
	readonly browser: CappedBrowser;
	readonly networkNode: NetworkNode;
	readonly inputPath: string;
}

export function getInputPath(caseDirectory: string): string {
	return join(caseDirectory, "input");
}

export async function createLimitApp(directory: string, browser: CappedBrowser): Promise<LimitApp> {
	const networkNode = createPhoneNode();
	const services = {
		...createMemoryServices({
			clock: systemClock,
			cryptography: synchronousCryptography,
			networkNode,
		}),
		files: createNodeFiles(join(directory, "blobs")),
	};
	const session = new VaultSession(services, JOB_HANDLERS);
	const vault = await session.createVault("correct horse battery");
	vault.converter.runConversion = async (request) =>
		createChromiumConverter(await browser.openBrowser()).runConversion(request);
	const project = await createProject(vault, {
		name: "Case",
		register: "legal",
		privileged: false,
	});
	return { session, vault, project, browser, networkNode, inputPath: getInputPath(directory) };
}

/** Makes the document picker return the input file as `name`. */
export function stubDocumentPicker({ vault, inputPath }: LimitApp, name: string): void {
	const file = createNodePickedFile(inputPath, name);
	vault.services.documentPicker.pickFile = async () => file;
	vault.services.documentPicker.pickFiles = async () => [file];
}

/** Waits until the project's only source is ready. Rejects with its failure if it has one. */
export async function loadReadySource({
	vault: { jobs, store },
	project,
}: LimitApp): Promise<Source & ContentTypes["sources"]> {
	await jobs.waitUntilIdle();
	const [source] = (await store.loadRecords("sources", project.id)).records;
	if (source?.error) throwFailure(source.error);
	assert(source?.state === "ready" && source.summary, "the source must be ready with a summary");
	return { ...source, ...(await store.loadContent("sources", source.id)) };
}
