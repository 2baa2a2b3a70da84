import { Mutex } from "async-mutex";
import type { RecipientContext, SenderContext } from "hpke";
import type { z } from "zod";
import { AppError } from "@/src/services/app-error";
import { assertSizeLimit, type Connection } from "./connection";
import { decodeMessage, encodeMessage } from "./messages";

/** Each direction counts its frames, so a repeated, missing or reordered one fails to decrypt. */
export class SecureChannel {
	private readonly sendMutex = new Mutex();

	constructor(
		readonly connection: Connection,
		private readonly sender: SenderContext,
		private readonly recipient: RecipientContext,
	) {}

	/** Messages leave in the order of the calls. After `nearbyMessageTooLarge`, later ones still can. */
	sendMessage<Message>(schema: z.ZodType<Message>, message: NoInfer<Message>): Promise<void> {
		return this.sendMutex.runExclusive(async () => {
			const plaintext = encodeMessage(schema, message);
			// Checked first, because `Seal` counts the frame even if it is never sent.
			assertSizeLimit(plaintext.length + this.sender.Nt);
			this.connection.sendFrame(await this.sender.Seal(plaintext));
		});
	}

	async receiveMessage<Message>(schema: z.ZodType<Message>, timeoutMs: number): Promise<Message> {
		const frame = await this.connection.receiveFrame(timeoutMs);
		return decodeMessage(schema, await this.recipient.Open(frame).catch(throwCipherError));
	}
}

export function throwCipherError(): never {
	throw new AppError("nearbyMessageInvalid", "HPKE rejected a frame or a key");
}
