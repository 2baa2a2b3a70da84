export function createRequest(overrides = {}) {
	return {
		systemPrompt: "You are a co-author.",
		userPrompt: "Continue the passage.",
		maxOutputTokenCount: 100,
		signal: new AbortController().signal,
		onTextDelta: jest.fn(),
		...overrides,
	};
}
