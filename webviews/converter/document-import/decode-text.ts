import { analyse as rankEncodings } from "chardet";
import { addNotice, type NoticeCounts } from "@/src/documents/formats/import-notices";
import { AppError } from "@/src/services/app-error";

/** chardet reads its input once for each encoding that it knows. */
const SAMPLE_BYTE_COUNT = 64 * 1024;

/** chardet's score for valid UTF-8 with few accents, which English prose in Latin-1 can outrank. */
const VALID_UTF8_CONFIDENCE = 80;

/** Returns text with "\n" line ends. Throws `importUndecodable` for binary or invalid data. */
export function decodeText(bytes: Uint8Array, noticeCounts: NoticeCounts): string {
	const matches = rankEncodings(selectSample(bytes));
	const isUtf8 = matches.some(
		({ name, confidence }) => name === "UTF-8" && confidence >= VALID_UTF8_CONFIDENCE,
	);
	const encoding = isUtf8 ? "UTF-8" : (matches[0]?.name ?? "UTF-8");
	const text = decodeBytes(bytes, encoding === "ASCII" ? "UTF-8" : encoding);
	if (text === undefined || text.includes("\0"))
		throw new AppError("importUndecodable", `bytes are not text in the encoding ${encoding}`);
	if (!/^(ASCII|UTF)/.test(encoding)) addNotice(noticeCounts, "guessedEncoding");
	return text
		.replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, "\n")
		.replace(/(?![\t\n])\p{Cc}|\ufeff/gu, "");
}

/** Returns the bytes around the first one that is not ASCII, from an even offset as UTF-16 needs. */
function selectSample(bytes: Uint8Array): Uint8Array {
	const index = bytes.findIndex((byte) => byte > 0x7f);
	const offset = Math.max(0, index - (index % 2) - SAMPLE_BYTE_COUNT / 2);
	return bytes.subarray(offset, offset + SAMPLE_BYTE_COUNT);
}

function decodeBytes(bytes: Uint8Array, encoding: string): string | undefined {
	try {
		return new TextDecoder(encoding, { fatal: true }).decode(bytes);
	} catch {
		return undefined;
	}
}
