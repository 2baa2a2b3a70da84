const { buffer } = require("node:stream/consumers");

const URL_PREFIX = "/sync-storage/";

/**
 * The in-memory files behind `dev/browser/server-disk.ts`, which every browser context shares.
 * Returns a function from a request to its response body, which is `undefined` if there is none.
 */
function createSyncStorage() {
	const files = new Map();
	return (method, urlPath, body) => {
		const path = decodeURIComponent(urlPath.slice(URL_PREFIX.length));
		if (method === "GET") return path === "" ? JSON.stringify([...files.keys()]) : files.get(path);
		if (method === "PUT") files.set(path, body);
		if (method === "DELETE") files.delete(path);
		return undefined;
	};
}

/** Wraps Metro's `middleware`, so that the dev server also serves one storage. */
function addSyncStorage(middleware) {
	const handleRequest = createSyncStorage();
	return (request, response, next) => {
		if (!request.url.startsWith(URL_PREFIX)) return middleware(request, response, next);
		buffer(request)
			.then((requestBody) => {
				const body = handleRequest(request.method, request.url, requestBody);
				response
					.writeHead(body ? 200 : 204, { "Content-Type": "application/octet-stream" })
					.end(body);
			})
			.catch(next);
	};
}

module.exports = { addSyncStorage, createSyncStorage };
