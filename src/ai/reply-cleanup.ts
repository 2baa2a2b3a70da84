const REASONING_TAG = "(?:think|thinking|thought|reasoning|reflection)";
const REASONING_PATTERNS = [
	new RegExp(`<${REASONING_TAG}>[^]*?(?:</${REASONING_TAG}>|$)`, "gi"),
	// Some chat templates put the opening tag in the prompt.
	new RegExp(`^[^]*</${REASONING_TAG}>`, "i"),
];
const PROMPT_TAG_PATTERN = /<\/?(?:before|passage|after|plan|draft|critique|final)>|<\|\w+\|>/g;
const CODE_FENCE_PATTERN = /^ *(?:`{3,}|~{3,})[\w-]* *$|^`{3}|`{3}$/gm;

const INTERJECTION = "(?:sure|certainly|of course|okay|ok|absolutely)[,.!]";
const REPLY_NOUN =
	"(?:text|passage|paragraph|version|draft|revision|rewrite|continuation|prose|plan|critique)";
const REPLY_ADJECTIVE = "(?:revised|rewritten|improved|updated|final|new)";
/** An introduction counts only if it names the reply, because prose can also start with "Here is". */
const PREAMBLE_PATTERNS = [
	`${INTERJECTION} *\\n`,
	`(?:${INTERJECTION} +)?[*_]*(?:here(?:['’]s| is| are)|below is) [^\\n:]{0,60}\\b${REPLY_NOUN}s?\\b[^\\n:]{0,120}:[*_]*`,
	`(?:${INTERJECTION} +)?(?:here(?:['’]s| is) \\w+|I(?:['’]ve| have)) ${REPLY_ADJECTIVE} (?:\\w+ )?${REPLY_NOUN}\\b[^\\n.:]{0,120}[.:] *\\n`,
	`${INTERJECTION} (?:here|I)\\b[^\\n]{0,120}: *\\n`,
	`[#* ]*(?:${REPLY_ADJECTIVE} ${REPLY_NOUN}|draft|revision|rewrite|continuation)\\**(?::\\**| *\\n)`,
	"-{3,} *\\n",
].map((source) => new RegExp(`^${source}`, "i"));
const POSTSCRIPT_PATTERNS = [
	/\n[#* ]*(?:changes made|key changes|explanation of changes)[:*]*\n[\s\S]*$/i,
	/\n(?:let me know if|I hope this (?:helps|version|revision)|would you like me to)[^\n]*$/i,
	/\n-{3,}$/,
];

const NON_ANSWER_PATTERNS = [
	/^no (?:further )?(?:changes?|revisions?|edits?) (?:are |is )?(?:needed|necessary|required)[.!]?$/i,
	/^the draft (?:is (?:fine|good|already)|needs no|requires no|looks good)[^\n]{0,80}$/i,
	/^(?:(?:I['’]m |I am )?sorry,? (?:but )?)?I (?:cannot|can['’]t|am unable to) (?:help|assist|comply|fulfil)[^\n]{0,80}$/i,
];

/**
 * Removes a model's reasoning, code fences, preamble and postscript. Anything that also occurs in
 * `passage` is the user's own wording and stays.
 */
export function cleanReply(reply: string, passage: string): string {
	const patterns = [
		...REASONING_PATTERNS,
		PROMPT_TAG_PATTERN,
		CODE_FENCE_PATTERN,
		...PREAMBLE_PATTERNS,
		...POSTSCRIPT_PATTERNS,
	];
	return patterns.reduce(
		(text, pattern) =>
			text.replace(pattern, (match) => (passage.includes(match.trim()) ? match : "")).trim(),
		reply.replace(/\r\n?/g, "\n"),
	);
}

/** False if a cleaned reply has no words, or is a refusal or a verdict in place of the text. */
export function isReplyUsable(text: string): boolean {
	return /\p{L}/u.test(text) && !NON_ANSWER_PATTERNS.some((pattern) => pattern.test(text));
}
