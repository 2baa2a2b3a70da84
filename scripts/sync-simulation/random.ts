import { createHash } from "node:crypto";
import { v4 as createId } from "uuid";

/** The same seed gives the same sequence. */
export class Random {
	private drawCount = 0;

	constructor(private readonly seed: number) {}

	/** Returns an integer from 0 to `limit - 1`. */
	drawInteger(limit: number): number {
		return this.drawBytes().readUInt32BE() % limit;
	}

	drawBoolean(percentage: number): boolean {
		return this.drawInteger(100) < percentage;
	}

	drawItem<Item>(items: readonly Item[]): Item | undefined {
		return items[this.drawInteger(items.length)];
	}

	drawId(): string {
		return createId({ random: this.drawBytes() });
	}

	private drawBytes(): Buffer {
		return createHash("sha1")
			.update(`${this.seed}/${this.drawCount++}`)
			.digest();
	}
}
