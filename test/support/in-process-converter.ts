import { serveConversion } from "@/webviews/converter/serve-conversion";

/** Runs each conversion in this process, over the real protocol, with the function for its page. */
export function serveConversionsInProcess(converter, convertersByPageName) {
	const startedConversions = new WeakSet();
	converter.conversions.subscribe(() => {
		for (const conversion of converter.conversions.getValue()) {
			if (startedConversions.has(conversion)) continue;
			startedConversions.add(conversion);
			startPage(conversion, convertersByPageName[conversion.request.pageName]);
		}
	});
}

function startPage(conversion, convert) {
	const listeners = [];
	const postToPage = (json) => listeners[0](JSON.parse(json));
	serveConversion(convert, {
		listenToHost: (listener) => listeners.push(listener),
		postToHost: (message) => conversion.receiveMessage(JSON.stringify(message), postToPage),
	});
}
