import { truncateAtQuotation, truncateErrorParams } from "@/src/services/error-quotation";

const PROMPT = `Rework the passage. Please keep to the limit, and check your request again.
[Party 1] told Whitcombe that he was not there. The current rate is £48,250.
山田太郎は署名した。 Пётр подписал.`;

test.each([
	"Overloaded",
	'model "llama3.2" not found, try pulling it first',
	"You exceeded your current quota, please check your plan and billing details.",
	"Your credit balance is too low to access the Anthropic API.",
	"Rate limit reached for gpt-4o on tokens per min (TPM): Limit 30000. Please try again in 20s.",
	"request (4011 tokens) exceeds the available context size (2048 tokens), try increasing it",
])("the message %j, which quotes nothing, is kept", (message) => {
	expect(truncateAtQuotation(message, PROMPT)).toBe(message);
});

test.each([
	["the whole prompt", PROMPT],
	["one word", "the name 'WHITCOMBE' is not allowed"],
	["a cut word", "near Whitco..."],
	["a figure", "48,250 is out of range"],
	["a phrase of common words", "he was not there"],
	["part of a text without spaces", "山田"],
	["JSON escapes", String.raw`\u041f\u0451\u0442\u0440`],
	["URL escapes", encodeURIComponent("Пётр")],
	["base64", Buffer.from(PROMPT).toString("base64")],
])("a message is cut before a clause with %s", (_description, quotation) => {
	expect(truncateAtQuotation(`Invalid input: ${quotation}`, PROMPT)).toBe("Invalid input: …");
});

test("a message whose first clause is a quotation is dropped", () => {
	expect(truncateAtQuotation("Whitcombe is not allowed. Try again.", PROMPT)).toBe("");
});

test("truncateErrorParams cuts only the text that quotes the prompt", () => {
	const params = { providerMessage: "Invalid input: Whitcombe", byteCount: 48_250 };

	expect(truncateErrorParams(params, PROMPT)).toEqual({
		providerMessage: "Invalid input: …",
		byteCount: 48_250,
	});
});
