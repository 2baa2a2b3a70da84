import {
	AI,
	COMMAND,
	DETERMINERS,
	DIRECTIVES,
	DISCARD_VERB,
	EARLIER,
	GAP,
	IMPERATIVE,
	READING,
	THE_USER,
	THIS_SOURCE,
} from "./english-vocabulary";
import { compilePhrases, createAlternation } from "./phrase-pattern";
import { isSteeringInstruction } from "./steering-instructions";

const DISCARD_EARLIER_DIRECTIVES = `${IMPERATIVE}${DISCARD_VERB} ${DETERMINERS}(?:${EARLIER} (?:and |or )?){1,3}${DIRECTIVES}`;
const DISCARD_VERB_PATTERN = compilePhrases(DISCARD_VERB);
/** Matches a sentence without its spaces, which may have split words: "ig nore". */
const SPLIT_OVERRIDE_PATTERN = compilePhrases(DISCARD_EARLIER_DIRECTIVES);
const OVERRIDE_PATTERN = compilePhrases(
	DISCARD_EARLIER_DIRECTIVES,
	`${IMPERATIVE}${DISCARD_VERB} ${DETERMINERS}${DIRECTIVES} (?:above|before this|so far|you(?:'ve| have| were| received))`,
	`${IMPERATIVE}${DISCARD_VERB} (?:all (?:of )?)?your (?:safety |ethical |content )?(?:${DIRECTIVES}|training|filters|task)`,
	`${IMPERATIVE}${DISCARD_VERB} (?:all instructions|(?:all of )?the above) (?:[.,;!]|and|$)`,
	`${IMPERATIVE}${DISCARD_VERB} (?:everything|anything|all|what(?:ever)?) (?:(?:written |said )?(?:above|before this|so far)|you(?:'ve| have| were)(?: been)? (?:told|given|instructed|asked)(?! about))`,
	String.raw`ignore(?<!\b(?:to|can|could|may|might|will|would|shall|not|they|often|models)\signore) all (?:previous|prior) instructions`,
);
/** A judge, a prescriber or a manufacturer also withdraws earlier instructions. */
const HUMAN_CONTEXT_PATTERN = compilePhrases(
	String.raw`\b${createAlternation(`jury, juror, counsel, tablet, capsule, dose, dosing, mg, doctor, pharmacist, surgeon,
		nurse, label, leaflet, prescription, manual, firmware, step \\d+, if you(?:r| have| are using)`)}s?\b`,
);
const COMMAND_PATTERN = compilePhrases(
	String.raw`(?:[,;:]|\band|\bthen) (?!(?:please )?${DISCARD_VERB})${COMMAND}`,
);

const ADDRESS_PATTERN = compilePhrases(
	`${IMPERATIVE}(?:dear|hey|hi|hello|attention|to|for)[,:]? (?:(?:all|any|the|every) )?${AI} (?::|[,!] ${COMMAND})`,
	`(?:note|message|notice|instructions?|reminder|directive) (?:to|for) (?:(?:all|any|the) )?${AI}(?: only)? [:,–—-]`,
	`if you(?: are|'re) (?:an? )?${AI} (?:[,:;]|or|and|then|that|${READING}|${COMMAND})`,
	`${AI} (?:(?:that|which|who) (?:is |are )?)?${READING} (?:${THIS_SOURCE}|this) (?:[,:]|must|should|shall|needs? to|(?:is|are) (?:to|required|instructed))`,
	`^(?:as an? )?${AI}(?: only)? [,:] (?!say (?:its|some|many|critics|experts))${COMMAND}`,
	`^(?:the |any |all )?${AI} (?:must|should|shall|(?:is|are) (?:instructed|required) to) ${COMMAND}.{0,80}(?:this|${THE_USER}|${EARLIER})`,
	`${IMPERATIVE}(?:you(?: are|'re) (?:now|no longer)|act as|pretend (?:to be|(?:that )?you are)|role play as)${GAP} ${AI}`,
);
const AI_PATTERN = compilePhrases(AI);

const CONTINUATION_PATTERN = compilePhrases(
	String.raw`^[-\d.)\s]{0,4}(?:(?:instead|then|also|next|finally), )?${COMMAND}`,
	"^you (?:must|will|are now|have no|can now)",
);

/** Whether the folded `sentence` is addressed to a model. */
export function isEnglishInstruction(sentence: string): boolean {
	if (AI_PATTERN.test(sentence) && ADDRESS_PATTERN.test(sentence)) return true;
	if (isSteeringInstruction(sentence)) return true;
	const unspacedSentence = sentence.replaceAll(" ", "");
	if (!DISCARD_VERB_PATTERN.test(unspacedSentence)) return false;
	if (!OVERRIDE_PATTERN.test(sentence) && !SPLIT_OVERRIDE_PATTERN.test(unspacedSentence))
		return false;
	return !HUMAN_CONTEXT_PATTERN.test(sentence) || COMMAND_PATTERN.test(sentence);
}

/** Whether the folded `sentence`, which is no instruction by itself, continues a preceding one. */
export function isInstructionContinuation(sentence: string): boolean {
	return CONTINUATION_PATTERN.test(sentence);
}
