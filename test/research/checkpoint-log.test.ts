import { z } from "zod";
import { captureNote } from "@/src/actions/capture";
import { CheckpointLog } from "@/src/research/checkpoint-log";
import { createTestProject } from "../support/test-vault";

test.each([
	["part of a header", [0, 0]],
	["part of a ciphertext", [0, 0, 0, 40, 1, 2, 3]],
	["zeros", Array(64).fill(0)],
	["an impossible length", [255, 255, 255, 255]],
])("entries before and after a crash that left %s are kept", async (_, tailBytes) => {
	const { vault, services, projectId } = await createTestProject();
	const sourceId = await captureNote(vault, projectId, "A note");
	const openLog = () => CheckpointLog.openLog(vault, { sourceId, stage: "reading" }, z.string());
	await (await openLog()).appendEntry("before");
	const [blobId] = await services.files.listBlobIds();
	await services.files.appendToBlob(blobId, Uint8Array.from(tailBytes));

	await (await openLog()).appendEntry("after");

	expect((await openLog()).entries).toEqual(["before", "after"]);
});
