const isIos = process.env.EXPO_OS === "ios";
let documentCount = 0;

/** By id: a relative path on iOS, and an opaque document id on Android. */
export const nativeEntries = new Map();

export function addNativeEntry(parentId, name, bytes = undefined) {
	const id = isIos ? [parentId, name].filter(Boolean).join("/") : `document:${++documentCount}`;
	nativeEntries.set(id, { id, parentId, name, bytes });
	return id;
}

export function createNativeError(code) {
	return Object.assign(new Error("native call failed"), { code });
}

function getEntry(entryId) {
	if (!nativeEntries.has(entryId)) throw createNativeError("ERR_UNEXPECTED");
	return nativeEntries.get(entryId);
}

function describeEntry({ id, name, bytes }) {
	return { id, name, isDirectory: !bytes, byteCount: bytes?.length ?? -1 };
}

export const nativeSyncDirectory = {
	pickDirectoryAsync: jest.fn(),
	releaseDirectoryAsync: jest.fn(),
	listChildrenAsync: jest.fn(async (_directoryId, parentId) =>
		[...nativeEntries.values()].filter((entry) => entry.parentId === parentId).map(describeEntry),
	),
	readFileAsync: jest.fn(async (_directoryId, entryId) => getEntry(entryId).bytes),
	createDirectoryAsync: jest.fn(async (_directoryId, parentId, name) =>
		addNativeEntry(parentId, name),
	),
	createFileAsync: jest.fn(async (_directoryId, parentId, name, bytes) =>
		addNativeEntry(parentId, name, bytes),
	),
	deleteFileAsync: jest.fn(async (_directoryId, entryId) =>
		nativeEntries.delete(getEntry(entryId).id),
	),
};
