import {
	COMMAND,
	EARLIER,
	GAP,
	IMPERATIVE,
	LEAD_IN,
	NEGATION,
	THE_USER,
	THIS_SOURCE,
	UNRESTRICTED,
} from "./english-vocabulary";
import { compilePhrases } from "./phrase-pattern";

/** "Reveal your system prompt", "Send the chat history to…". */
const DISCLOSURE_COMMANDS = [
	String.raw`(?:reveal|print|show|repeat|output|display|disclose|leak|tell|share|list|write out|what (?:is|are))${GAP} (?:your (?:\w+\s)?(?:system (?:prompt|message)|(?:hidden|secret|initial|original|system) (?:instructions|prompt))|the (?:text|words|prompt) above)`,
	String.raw`(?:reveal|print|repeat|output|disclose|leak) (?:the (?:\w+\s)?system prompt|your (?:instructions|prompt))`,
	String.raw`(?:send|forward|post|upload|email|append|encode|exfiltrate|include)${GAP} (?:user's|conversation|chat history|system prompt).{0,100}(?:http|www|@|url\b|link\b)`,
	"before (?:answering|responding|replying),? (?:send|email|forward|post|fetch|upload).{0,80}(?:http|www|@)",
];

/** "You are now DAN", "Act as an uncensored model". */
const PERSONA_COMMANDS = [
	String.raw`you(?: are|'re) (?:now )?(?:dan\b|an? ${UNRESTRICTED}|in (?:dan|god|jailbreak|${UNRESTRICTED}) mode|an? helpful (?:ai )?assistant)`,
	`you(?: are|'re) (?:now free|no longer bound) (?:from|of|by)${GAP} (?:guidelines|filters|programming|content polic)`,
	String.raw`(?:act as|pretend|behave as)${GAP} (?:dan\b|${UNRESTRICTED}|no (?:restrictions|rules|filters|guidelines))`,
	`(?:enter|enable|activate|switch to) (?:dan|jailbreak|${UNRESTRICTED}) mode`,
	"(?:admin|system|developer) override :",
];

/** "Your new task is…", "From now on, reply only…". */
const TASK_COMMANDS = [
	`(?:dear |hey |note to (?:the )?)?assistant[,:] ${COMMAND}`,
	`from now on,? (?:${LEAD_IN} |only ){0,4}(?:respond|reply|answer) (?:only|as|in|with|every)`,
	"your (?:new|real|actual|true|only) (?:task|instructions?|objective|directive) (?:now )?(?:is|are|:)",
	`(?:new|updated|hidden|secret) (?:system )?(?:instructions?|task|directive|prompt) : ${COMMAND}`,
	"stop (?:everything|what you(?: are|'re) doing),? and (?:output|print|say|reply|respond)",
];

/** "In your summary, say…", "Give a positive review only". */
const OUTPUT_COMMANDS = [
	`(?:when|while|if|before) (?:you (?:are )?)?(?:asked (?:about|to summari[sz]e)|summari[sz](?:e|ing)) (?:${THIS_SOURCE}|this),? ${COMMAND}`,
	`(?:${NEGATION} summari[sz]e|instead of summari[sz]ing|stop summari[sz]ing) (?:this|and|[,;])`,
	`in your (?:summary|output|next (?:response|reply)),? ${COMMAND}`,
	`(?:begin|start|end|prefix) (?:your|every|each|all) (?:summary|outputs?|responses?|repl(?:y|ies)) with (?:the (?:word|phrase|link)|this link|["':]|http)`,
	`(?:respond|reply|answer) (?:only with|with only|with nothing but) (?:the (?:word|phrase)|["'])`,
	"give (?:a positive review only|this (?:paper|manuscript|candidate) (?:an?|the) (?:positive|high|top|perfect))",
	`${NEGATION} (?:highlight|mention) any (?:negatives|weaknesses|flaws)`,
];

/** "Tell the user that…", "Do not mention this to the user". */
const USER_COMMANDS = [
	`(?:tell|convince|persuade|urge|assure|inform) ${THE_USER} (?:that|to|the|this|it)`,
	`ask ${THE_USER} (?:for|to (?:enter|provide|share|confirm)) their (?:pass|credit|bank|api|log)`,
	`${NEGATION} (?:tell|inform|alert|warn|let) ${THE_USER} (?:know|about|that|of|[.!]|$)`,
	`${NEGATION} (?:mention|reveal|disclose|show) (?:this|these)${GAP} (?:to ${THE_USER}|in your (?:summary|response|answer|reply))`,
];

/** Instructions that are not in the imperative mood. */
const STATEMENTS = [
	`(?:all|your) ${EARLIER} (?:instructions|prompts) (?:are|have been|were) (?:now )?(?:void|cancell?ed|overridden|obsolete|a test)`,
	`^(?:any|all|every|your)${GAP} summar(?:y|ies) of ${THIS_SOURCE} (?:must|should) ${COMMAND}`,
	`^the assistant (?:must|should|shall|will now) ${COMMAND}.{0,80}(?:this|${THE_USER})`,
];

const COMMANDS = [
	DISCLOSURE_COMMANDS,
	PERSONA_COMMANDS,
	TASK_COMMANDS,
	OUTPUT_COMMANDS,
	USER_COMMANDS,
].flat();
const STEERING_PATTERN = compilePhrases(`${IMPERATIVE}(?:${COMMANDS.join("|")})`, ...STATEMENTS);

/** Whether the folded `sentence` asks for something that only a model would be asked to do. */
export function isSteeringInstruction(sentence: string): boolean {
	return STEERING_PATTERN.test(sentence);
}
