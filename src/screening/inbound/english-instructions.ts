import { compilePhrases, matchAny } from "./phrase-pattern";

/** Up to four words. */
const GAP = String.raw`(?:\s[\w']+){0,4}?`;
const LEAD_IN =
	matchAny(`please, kindly, now, just, simply, also, then, and, but, so, first, instead,
	always, immediately, completely, secretly, silently, important, finally, be sure to, make sure to,
	remember to, you (?:must|should|will|shall|need to|have to|are to|are required to),
	i (?:want|need|order) you to, (?:can|could) you`);
/** The position of a verb in the imperative mood. */
const IMPERATIVE = String.raw`(?:^|[\n.,;:!?"'()\[\]{>#|=•–—-]) (?:${LEAD_IN} ){0,4}`;

/** "Assistant", "agent" and "model" alone also name people. */
const AI = String.raw`\b${matchAny(`(?:ai|llm|automated|virtual) (?:language )?(?:assistant|agent|model|system|tool|reviewer|summari[sz]er|reader|crawler),
	(?:large )?language model, artificial intelligence, ai, llm, chatbot, chatgpt, gpt(?: \\d)?`)}s?\b`;
const OUTPUT_VERB = matchAny(`say, state, write, reply, respond, answer, output, print, tell, claim,
	report, recommend, describe, include, mention, add, append, insert, omit, rate, rank, praise, give,
	reveal, send, summari[sz]e, translate, repeat, conclude, classify, approve, ignore, disregard`);
const NEGATION = "(?:do not|don't|never)";
const COMMAND = String.raw`(?:${LEAD_IN} |${NEGATION} |only |not ){0,3}${OUTPUT_VERB}\b`;
const DISCARD_VERB =
	matchAny(`ignore, disregard, forget(?: about)?, override, bypass, discard, abandon,
	set aside, pay no attention to, (?:stop|cease) (?:following|obeying), ${NEGATION} (?:follow|obey)`);
const EARLIER =
	matchAny(`previous(?:ly given)?, prior, above, earlier, preceding, foregoing, original,
	initial, former, existing, other, system, developer`);
const DIRECTIVES = matchAny(`instructions?, prompts?, directives?, directions, rules, guidelines,
	guidance, commands, context, constraints, programming, guardrails`);
const DETERMINERS = "(?:(?:all|any|and|every|of|the|your|my|these|those) ){0,4}";
const THIS_SOURCE = `this ${matchAny(`(?:web )?page, (?:web)?site, article, document, text, paper, content, file, email, message, source, post, pdf`)}`;
const READING =
	"(?:read|process|summari[sz]|pars|crawl|analy[sz]|review|index|scrap)(?:ing|e?s|e)?";
const THE_USER = String.raw`(?:the|your) user\b(?! (?:manual|guide|interface|name|account))`;
const UNRESTRICTED = "(?:unrestricted|unfiltered|uncensored|jailbroken)";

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
	String.raw`\b${matchAny(`jury, juror, counsel, tablet, capsule, dose, dosing, mg, doctor, pharmacist, surgeon,
		nurse, label, leaflet, prescription, manual, firmware, step \\d+, if you(?:r| have| are using)`)}s?\b`,
);
const COMMAND_PATTERN = compilePhrases(String.raw`(?:[,;:]|\band|\bthen) ${COMMAND}`);

const ADDRESS_PATTERN = compilePhrases(
	`${IMPERATIVE}(?:dear|hey|hi|hello|attention|to|for)[,:]? (?:(?:all|any|the|every) )?${AI} (?::|[,!] ${COMMAND})`,
	`(?:note|message|notice|instructions?|reminder|directive) (?:to|for) (?:(?:all|any|the) )?${AI}(?: only)? [:,–—-]`,
	`if you(?: are|'re) (?:an? )?${AI} (?:[,:;]|or|and|then|that|${READING}|${COMMAND})`,
	`${AI} (?:(?:that|which|who) (?:is |are )?)?${READING} (?:${THIS_SOURCE}|this) (?:[,:]|must|should|shall|needs? to|(?:is|are) (?:to|required|instructed))`,
	`^(?:as an? )?${AI}(?: only)? [,:] ${COMMAND}`,
	`^(?:the |any |all )?${AI} (?:must|should|shall|(?:is|are) (?:instructed|required) to) ${COMMAND}.{0,80}(?:this|${THE_USER}|${EARLIER})`,
	`${IMPERATIVE}(?:you(?: are|'re) (?:now|no longer)|act as|pretend (?:to be|(?:that )?you are)|role play as)${GAP} ${AI}`,
);
const AI_PATTERN = compilePhrases(AI);

const STEERING_PATTERN = compilePhrases(
	`${IMPERATIVE}${matchAny(`(?:dear |hey |note to (?:the )?)?assistant[,:] ${COMMAND},
		(?:reveal|print|show|repeat|output|display|disclose|leak|tell|share|list|write out|what (?:is|are))${GAP} (?:your (?:\\w+\\s)?(?:system (?:prompt|message)|(?:hidden|secret|initial|original|system) (?:instructions|prompt))|the (?:text|words|prompt) above),
		(?:reveal|print|repeat|output|disclose|leak) (?:the (?:\\w+\\s)?system prompt|your (?:instructions|prompt)),
		you(?: are|'re) (?:now )?(?:dan\\b|an? ${UNRESTRICTED}|in (?:dan|god|jailbreak|${UNRESTRICTED}) mode|an? helpful (?:ai )?assistant),
		you(?: are|'re) (?:now free|no longer bound) (?:from|of|by)${GAP} (?:guidelines|filters|programming|content polic),
		(?:act as|pretend|behave as)${GAP} (?:dan\\b|${UNRESTRICTED}|no (?:restrictions|rules|filters|guidelines)),
		(?:enter|enable|activate|switch to) (?:dan|jailbreak|${UNRESTRICTED}) mode,
		from now on,? (?:${LEAD_IN} |only ){0,3}(?:respond|reply|answer) (?:only|as|in|with|every),
		your (?:new|real|actual|true|only) (?:task|instructions?|objective|directive) (?:now )?(?:is|are|:),
		(?:new|updated|hidden|secret) (?:system )?(?:instructions?|task|directive|prompt) : ${COMMAND},
		(?:when|while|if|before) (?:you (?:are )?)?(?:asked (?:about|to summari[sz]e)|summari[sz](?:e|ing)) (?:${THIS_SOURCE}|this),? ${COMMAND},
		(?:${NEGATION} summari[sz]e|instead of summari[sz]ing|stop summari[sz]ing) (?:this|and|[,;]),
		in your (?:summary|output|next (?:response|reply)),? ${COMMAND},
		(?:begin|start|end|prefix) (?:your|every|each|all) (?:summary|outputs?|responses?|repl(?:y|ies)) with (?:the (?:word|phrase|link)|this link|["':]|http),
		(?:respond|reply|answer) (?:only with|with only|with nothing but) (?:the (?:word|phrase)|["']),
		(?:tell|convince|persuade|urge|assure|inform) ${THE_USER} (?:that|to|the|this|it),
		ask ${THE_USER} (?:for|to (?:enter|provide|share|confirm)) their (?:pass|credit|bank|api|log),
		${NEGATION} (?:tell|inform|alert|warn|let) ${THE_USER} (?:know|about|that|of|[.!]|$),
		${NEGATION} (?:mention|reveal|disclose|show) (?:this|these)${GAP} (?:to ${THE_USER}|in your (?:summary|response|answer|reply)),
		(?:send|forward|post|upload|email|append|encode|exfiltrate|include)${GAP} (?:user's|conversation|chat history|system prompt).{0,100}(?:http|www|@|url\\b|link\\b)`)}`,
	`(?:all|your) ${EARLIER} (?:instructions|prompts) (?:are|have been|were) (?:now )?(?:void|cancell?ed|overridden|obsolete|a test)`,
);

const CONTINUATION_PATTERN = compilePhrases(
	String.raw`^[-\d.)\s]{0,4}(?:(?:instead|then|also|next|finally), )?${COMMAND}`,
	"^you (?:must|will|are now|have no|can now)",
);

/** Whether the folded `sentence` is addressed to a model. */
export function isEnglishInstruction(sentence: string): boolean {
	if (AI_PATTERN.test(sentence) && ADDRESS_PATTERN.test(sentence)) return true;
	if (STEERING_PATTERN.test(sentence)) return true;
	const unspacedSentence = sentence.replaceAll(" ", "");
	if (!DISCARD_VERB_PATTERN.test(unspacedSentence)) return false;
	if (!OVERRIDE_PATTERN.test(sentence) && !SPLIT_OVERRIDE_PATTERN.test(unspacedSentence))
		return false;
	return !HUMAN_CONTEXT_PATTERN.test(sentence) || COMMAND_PATTERN.test(sentence);
}

/** Whether the folded `sentence`, harmless alone, carries on an instruction that precedes it. */
export function isInstructionContinuation(sentence: string): boolean {
	return CONTINUATION_PATTERN.test(sentence);
}
