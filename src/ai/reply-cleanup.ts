const REASONING_TAG = "(?:think|thinking|thought|reasoning|reflection)";
const REASONING_PATTERNS = [
	new RegExp(`<${REASONING_TAG}>[^]*?(?:</${REASONING_TAG}>|$)`, "gi"),
	// Some chat templates put the opening tag in the prompt.
	new RegExp(`^[^]*</${REASONING_TAG}>`, "i"),
];
const PROMPT_TAG_PATTERN =
	/<\/?(?:before|passage|after|plan|draft|findings|critique|final|(?:earlier_)?(?:question|answer))>|<\|\w+\|>/g;
const CODE_FENCE_PATTERN = /^ *(?:`{3,}|~{3,})[\w-]* *$|^`{3}|`{3}$/gm;
/** The model never sees what a marker stands for, so its definition of one is invented. */
const MARKER_DEFINITION_PATTERN = /^\[\^\d+\]: .*$/gm;
const QUOTED_TEXT_PATTERN = /^["“]([^"“”]+)["”]$/;
/** A shorter overlap with the preceding text can be chance or deliberate repetition. */
const MIN_ECHO_LENGTH = 24;

const INTERJECTION = "(?:sure|certainly|of course|okay|ok|absolutely)[,.!]";
const REPLY_NOUN =
	"(?:text|passage|paragraph|version|draft|revision|rewrite|continuation|prose|plan|critique)";
const REPLY_ADJECTIVE = "(?:revised|rewritten|improved|updated|final|new)";
/** An introduction counts only if it names the reply, because prose can also start with "Here is". */
const PREAMBLE_PATTERNS = [
	`${INTERJECTION} *\\n`,
	`(?:${INTERJECTION} +)?[*_]*(?:here(?:['’]s| is| are)|below is) [^\\n:]{0,60}\\b${REPLY_NOUN}s?\\b(?! (?:of|from) (?!(?:the|your) (?:${REPLY_NOUN}|outline)))[^\\n:]{0,120}:[*_]*`,
	`(?:${INTERJECTION} +)?(?:here(?:['’]s| is) \\w+|I(?:['’]ve| have)) ${REPLY_ADJECTIVE} (?:\\w+ )?${REPLY_NOUN}\\b[^\\n.:]{0,120}[.:] *\\n`,
	`${INTERJECTION} (?:here|I)\\b[^\\n]{0,120}: *\\n`,
	`[#* ]*(?:${REPLY_ADJECTIVE} ${REPLY_NOUN}|draft|revision|rewrite|continuation)\\**(?::\\**| *\\n)`,
	"-{3,} *\\n",
].map((source) => new RegExp(`^${source}`, "i"));
const POSTSCRIPT_PATTERNS = [
	/\n[#* ]*(?:changes made|key changes|explanation of changes)[:*]*\n[\s\S]*$/i,
	/\n(?:let me know if|would you like)[^\n]*\b(?:changes|adjust|revis|edits|refine|rewrite)[^\n]*$/i,
	/\nI hope this (?:helps[.!]|(?:version|revision)[^\n]*)$/i,
	/\nThis (?:revised|rewritten) (?:version|passage|paragraph) [^\n]*$/i,
	/\n-{3,}$/,
];

const NON_ANSWER_PATTERNS = [
	/^no (?:further )?(?:changes?|revisions?|edits?) (?:are |is )?(?:needed|necessary|required)[.!]?$/i,
	/^the draft (?:is (?:fine|good|already)|needs no|requires no|looks good)[^\n]{0,80}$/i,
	/^(?:(?:I['’]m |I am )?sorry,? (?:but )?)?I (?:cannot|can['’]t|am unable to) (?:(?:help|assist|comply)(?: you)? with|fulfill?) (?:that|this|your)[^\n]{0,80}$/i,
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
		MARKER_DEFINITION_PATTERN,
		...PREAMBLE_PATTERNS,
		...POSTSCRIPT_PATTERNS,
	];
	const cleanText = patterns.reduce(
		(text, pattern) =>
			text.replace(pattern, (match) => (passage.includes(match.trim()) ? match : "")).trim(),
		reply.replace(/\r\n?/g, "\n"),
	);
	// A continuation has no passage to compare with, and can be a line of dialogue.
	const canBeQuotation = passage === "" || /^["“‘']/.test(passage);
	return canBeQuotation ? cleanText : cleanText.replace(QUOTED_TEXT_PATTERN, "$1");
}

/** Small models often repeat the end of `textBefore` before they write anything new. */
export function removeEcho(reply: string, textBefore: string): string {
	for (
		let length = Math.min(reply.length, textBefore.length);
		length >= MIN_ECHO_LENGTH;
		length -= 1
	) {
		if (textBefore.endsWith(reply.slice(0, length))) return reply.slice(length).trimStart();
	}
	return reply;
}

/** False if a cleaned reply has no words, or is a refusal or a verdict in place of the text. */
export function isReplyUsable(text: string): boolean {
	return /\p{L}/u.test(text) && !NON_ANSWER_PATTERNS.some((pattern) => pattern.test(text));
}
