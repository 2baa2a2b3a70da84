import type { ZxcvbnFactory } from "@zxcvbn-ts/core";
import { passphraseSchema } from "./passphrase";

export type PassphraseStrength = "tooShort" | "weak" | "fair" | "strong";

/** Bounds the time of one estimate. */
const MAX_ESTIMATED_LENGTH = 48;
// Stricter than zxcvbn's own scores, because a copy of the vault can be attacked offline.
const MIN_FAIR_GUESS_COUNT = 1e9;
const MIN_STRONG_GUESS_COUNT = 1e14;

let estimator: ZxcvbnFactory | undefined;

/** The first call loads and indexes the dictionaries, which is too slow for launch or a keystroke. */
export function loadStrengthEstimator(): ZxcvbnFactory {
	if (estimator) return estimator;
	const core: typeof import("@zxcvbn-ts/core") = require("@zxcvbn-ts/core");
	const language: typeof import("@zxcvbn-ts/language-common") = require("@zxcvbn-ts/language-common");
	estimator = new core.ZxcvbnFactory({
		dictionary: language.dictionary,
		graphs: language.adjacencyGraphs,
		maxLength: MAX_ESTIMATED_LENGTH,
	});
	return estimator;
}

export function estimateStrength(passphrase: string): PassphraseStrength {
	if (!passphraseSchema.safeParse(passphrase).success) return "tooShort";
	const { guesses } = loadStrengthEstimator().check(passphrase);
	if (guesses >= MIN_STRONG_GUESS_COUNT) return "strong";
	return guesses >= MIN_FAIR_GUESS_COUNT ? "fair" : "weak";
}
