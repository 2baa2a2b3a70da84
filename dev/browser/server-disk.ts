import { AppError } from "@/src/services/app-error";
import type { Disk } from "../fakes/disk";

const NO_CONTENT_STATUS = 204;

async function sendRequest(method: string, path: string, bytes?: Uint8Array): Promise<Response> {
	const url = `/sync-storage/${encodeURIComponent(path)}`;
	const response = await fetch(url, { method, body: bytes?.slice() }).catch(() => undefined);
	if (!response?.ok) throw new AppError("syncDirectoryFailed", `${method} ${url} failed`);
	return response;
}

/** The client of `dev/server/sync-storage.js`. */
export const serverDisk: Disk = {
	listPaths: async () => (await sendRequest("GET", "")).json(),
	readFile: async (path) => {
		const response = await sendRequest("GET", path);
		if (response.status === NO_CONTENT_STATUS) return undefined;
		return new Uint8Array(await response.arrayBuffer());
	},
	writeFile: async (path, bytes) => void (await sendRequest("PUT", path, bytes)),
	deleteFile: async (path) => void (await sendRequest("DELETE", path)),
};
