import { Directory, Paths } from "expo-file-system";
import { createModelFiles } from "@/src/device/local-model/model-files";
import { nativeCarrelSystem } from "../native/system-modules";

const directory = new Directory(Paths.document, "models");
const files = createModelFiles(directory);

afterEach(() => {
	if (directory.exists) directory.delete();
});

async function writeFile(fileName, ...chunks) {
	const writer = await files.createFile(fileName);
	for (const chunk of chunks) await writer.writeBytes(Uint8Array.from(chunk));
	await writer.close();
}

test("a missing directory has no files", async () => {
	expect(await files.listFiles()).toEqual([]);
});

test("chunks are written in order", async () => {
	await writeFile("import.partial", [1, 2], [3, 4]);

	const [file] = await files.listFiles();

	expect([...(await file.readRange(1, 10))]).toEqual([2, 3, 4]);
});

test("creating a file discards its previous content", async () => {
	await writeFile("import.partial", [1, 2, 3]);

	await writeFile("import.partial", [4]);

	expect(await files.listFiles()).toMatchObject([{ byteCount: 1 }]);
});

test("a write yields to the event loop", async () => {
	const callback = jest.fn();
	setTimeout(callback, 0);

	await writeFile("import.partial", [1]);

	expect(callback).toHaveBeenCalled();
});

test("a file is flushed before it is renamed", async () => {
	await writeFile("import.partial", [1]);

	await files.renameFile("import.partial", "1.gguf");

	expect(nativeCarrelSystem.flushFileAsync).toHaveBeenCalledWith(
		"file:///mock/document/models/import.partial",
	);
	expect(await files.listFiles()).toMatchObject([{ name: "1.gguf" }]);
});

test("deleting a file is idempotent", async () => {
	await writeFile("1.gguf", [1]);

	await files.deleteFile("1.gguf");
	await files.deleteFile("1.gguf");

	expect(await files.listFiles()).toEqual([]);
});
