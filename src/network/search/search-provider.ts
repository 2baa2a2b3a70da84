import type { ScreenedPayload } from "@/src/screening/screened-payload";

export interface SearchResult {
	readonly title: string;
	readonly url: string;
	readonly snippet: string;
	/** An ISO date, or an empty string. */
	readonly publicationDate: string;
}

export interface SearchProvider {
	/** Returns the results, best first. */
	searchWeb(query: ScreenedPayload, signal: AbortSignal): Promise<SearchResult[]>;
	/** Searches for a fixed word, and rejects with the reason if the service cannot be used. */
	testConnection(): Promise<void>;
}
