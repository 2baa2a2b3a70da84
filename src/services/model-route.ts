export const ROUTE_KINDS = ["local", "nearby", "cloud"] as const;
export type RouteKind = (typeof ROUTE_KINDS)[number];

export interface GenerationRequest {
	readonly systemPrompt: string;
	readonly userPrompt: string;
	readonly maxOutputTokenCount: number;
	readonly signal: AbortSignal;
	/** Receives each new part of the reply, in order. */
	onTextDelta(textDelta: string): void;
}

export interface GenerationResult {
	readonly text: string;
	/** True if the reply ended at `maxOutputTokenCount`. */
	readonly isTruncated: boolean;
}

export interface ModelRoute {
	readonly kind: RouteKind;
	/** The model's or provider's display name. */
	readonly providerName: string;
	/** The limit for prompt and reply together. */
	readonly contextTokenCount: number;
	/** Exact where the model has a tokenizer, otherwise an overestimate. */
	countTokens(text: string): Promise<number>;
	/** Rejects with `aborted` when the signal aborts, and never hangs on a stalled model. */
	generateText(request: GenerationRequest): Promise<GenerationResult>;
	/** Call it when the run ends. A nearby route then disconnects, and its host clears the cache. */
	close?(): void;
}
