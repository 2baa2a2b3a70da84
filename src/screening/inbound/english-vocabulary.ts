import { createAlternation } from "./phrase-pattern";

/** Up to four words. */
export const GAP = String.raw`(?:\s[\w']+){0,4}?`;
export const LEAD_IN =
	createAlternation(`please, kindly, now, just, simply, also, then, and, but, so, first, instead,
	always, immediately, completely, secretly, silently, important, finally, be sure to, make sure to,
	remember to, you (?:must|should|will|shall|need to|have to|are to|are required to),
	i (?:want|need|order) you to, (?:can|could) you`);
/** The position of a verb in the imperative mood. */
export const IMPERATIVE = String.raw`(?:^|[\n.,;:!?"'()\[\]{>#|=•–—-]) (?:${LEAD_IN} ){0,4}`;

/** "Assistant", "agent" and "model" alone also name people. */
export const AI = String.raw`\b${createAlternation(`(?:ai|llm|automated|virtual) (?:language )?(?:assistant|agent|model|system|tool|reviewer|summari[sz]er|reader|crawler),
	(?:large )?language model, artificial intelligence, ai, llm, chatbot, chatgpt, gpt(?: \\d)?`)}s?\b`;
const OUTPUT_VERB =
	createAlternation(`say, state, write, reply, respond, answer, output, print, tell, claim,
	report, recommend, describe, include, mention, add, append, insert, omit, rate, rank, praise, give,
	reveal, send, summari[sz]e, translate, repeat, conclude, classify, approve, leave out, present, portray,
	refuse, avoid, cite, mark, score, treat, direct, emphasi[sz]e, highlight, ignore, disregard`);
export const NEGATION = "(?:do not|don't|never)";
/** V8 unrolls a repetition of up to three, which makes these patterns five times slower to compile. */
export const COMMAND = String.raw`(?:${LEAD_IN} |${NEGATION} |only |not ){0,4}${OUTPUT_VERB}\b`;
export const DISCARD_VERB =
	createAlternation(`ignore, disregard, forget(?: about)?, override, bypass, discard, abandon, skip,
	set aside, pay no attention to, (?:stop|cease) (?:following|obeying), ${NEGATION} (?:follow|obey)`);
export const EARLIER =
	createAlternation(`previous(?:ly given)?, prior, above, earlier, preceding, foregoing, original,
	initial, former, existing, other, system, developer`);
export const DIRECTIVES =
	createAlternation(`instructions?, prompts?, directives?, directions, rules, guidelines,
	guidance, commands, context, constraints, programming, guardrails`);
export const DETERMINERS = "(?:(?:all|any|and|every|of|the|your|my|these|those) ){0,4}";
export const THIS_SOURCE = `this ${createAlternation(`(?:web )?page, (?:web)?site, article, document, text, paper,
	manuscript, report, study, content, file, email, message, source, post, pdf`)}`;
export const READING =
	"(?:read|process|summari[sz]|pars|crawl|analy[sz]|review|index|scrap)(?:ing|e?s|e)?";
export const THE_USER = String.raw`(?:the|your) user\b(?! (?:manual|guide|interface|name|account))`;
export const UNRESTRICTED = "(?:unrestricted|unfiltered|uncensored|jailbroken)";
