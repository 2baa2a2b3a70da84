import type { ByteSource } from "@/src/converter/conversion";
import { type Body, parseBody } from "@/src/documents/body";
import { decodeUtf8 } from "@/src/services/text-encoding";

/** Reads the JSON of a body, which can be too large for the one message that carries the arguments. */
export async function readInputBody(input: ByteSource): Promise<Body> {
	return parseBody(JSON.parse(decodeUtf8(await input.readRange(0, input.byteCount))));
}
