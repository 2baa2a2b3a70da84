import type { MessageTable } from "./message-table";

export const NETWORK_MESSAGES = {
	offline: "You are offline.",
	protectedTermFound: "This has a protected name or detail in it, so it was not sent.",
	entityUnreadable:
		"A knowledge base entry is damaged, so Carrel cannot check for its names. Nothing was sent. Its project’s Knowledge tab can delete it.",
	researchKeptLocal: "“Keep research on this device” is on, so searches and links are not sent.",
	cloudForbidden: "A privileged project can never use a cloud model.",
	addressInvalid: "Use a web address that starts with https:// and has no password in it.",
	cleartextForbidden: "Use https://. Plain http:// works only on your own network.",
	hostUnreachable: "The service could not be reached. Check its address and your connection.",
	connectionLost: "The connection dropped before the whole reply arrived.",
	requestTimedOut: ({ timeoutSeconds }) => `There was no full reply in ${timeoutSeconds} seconds.`,
	responseTooLarge: ({ maxMegabytes }) => `The reply is over the limit of ${maxMegabytes} MB.`,
	searchQueryEmpty: "Type something to search for.",
	searchQueryTooLong: ({ maxLength }) => `Shorten the search to ${maxLength} characters or fewer.`,
	searchPaused: "Searching is paused in this project.",
	searchGuardWarning: "Choose Continue, Generalise or Pause first.",
	searchServiceChanged: "The search service changed after you reviewed this, so it was not sent.",
	searchFormatForbidden:
		"The search service refused the request (403). In its settings.yml, add “json” to search.formats.",
	searchRateLimited:
		"The search service is limiting requests (429). Try later, or add this device’s address to pass_ip in its limiter.toml.",
	searchRedirected:
		"The search service pointed to another address, which Carrel does not follow. Enter its final address in Settings.",
	searchServiceFailed: ({ status }) =>
		`The search service answered with an error (${status}). Check its address, or try later.`,
	searchResponseInvalid: "That address did not answer like a SearXNG search service.",
	searchEnginesUnresponsive: "The search service could not reach its search engines. Try later.",
} satisfies MessageTable;
