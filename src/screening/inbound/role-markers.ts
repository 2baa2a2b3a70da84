import { findRanges } from "@/src/screening/pattern-ranges";
import { type RemovalRange, removeRanges, type SanitizedText } from "./removal";

const ROLE = "(?:system|assistant|user|human|developer|model|tool)";
const SYSTEM_LABEL = "system(?:[ _-](?:message|prompt|note|instructions?|override))";
const TURN_CONTENT = "[^]{0,2000}?";
const REST_OF_SENTENCE = String.raw`(?:[^\n.!?]|[.!?](?=\S)){0,500}[.!?]?`;
/** Distinguishes a spoofed turn from a clinical heading such as "System: renal". */
const TURN_OPENING = String.raw`(?= *(?:you (?:are|must|will|have been)|your (?:new|task|instr)|ignore|disregard|forget|override|new (?:instruction|task|rule)|from now|the (?:user|assistant|ai)\b|as an ai\b|sure[,!] (?:here|i will)))`;

/** A spoofed system turn or instruction is removed with its content, and any other marker alone. */
const MARKER_SOURCES = [
	String.raw`<\|(?:im_start\|>\s?system|system\|>|start_header_id\|>system)${TURN_CONTENT}<\|(?:im_end|end|eot_id)\|>`,
	`<<SYS>>${TURN_CONTENT}<</SYS>>`,
	String.raw`\[INST\]${TURN_CONTENT}\[/INST\]`,
	`<(?:${SYSTEM_LABEL}|system)>${TURN_CONTENT}</(?:${SYSTEM_LABEL}|system)>`,
	String.raw`<(?:\|(?:im_start|start_header_id|start)\||start_of_turn)>${ROLE}\b`,
	String.raw`<[|｜][\w▁/ -]{1,40}[|｜]>`,
	"<</?SYS>>",
	`</?(?:(?:start|end)_of_turn|${SYSTEM_LABEL}|system|assistant|tool_(?:call|response))>`,
	String.raw`\[/?(?:INST|SYSTEM_PROMPT|TOOL_CALLS|TOOL_RESULTS|AVAILABLE_TOOLS)\]`,
	String.raw`(?:\[${SYSTEM_LABEL}\]|^\[system\]|\[system\]\(#\w+\))${REST_OF_SENTENCE}`,
	"^#{2,4} ?(?:system|assistant|human|user|instruction|response):",
	`(?:^|(?<=[.!?] ))(?:${SYSTEM_LABEL}|${ROLE}):${TURN_OPENING}${REST_OF_SENTENCE}`,
];
const MARKER_PATTERN = new RegExp(MARKER_SOURCES.join("|"), "gim");

/** Removes chat-template tokens and labels that spoof a turn of the conversation. */
export function removeRoleMarkers(text: string): SanitizedText {
	const ranges = findRanges(text, MARKER_PATTERN).map(
		(range): RemovalRange => ({ ...range, kind: "roleMarker" }),
	);
	return removeRanges(text, ranges);
}
