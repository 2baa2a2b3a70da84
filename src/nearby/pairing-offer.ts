import { AppError } from "@/src/services/app-error";
import type { CancelTimer } from "@/src/services/clock";
import { createObservable } from "@/src/services/observable";
import { matchesKeyTag } from "./handshake";
import type { ClientHello } from "./messages";
import type { NearbyServices } from "./nearby-context";
import { derivePairingKey, generatePairingCode } from "./pairing-code";

export const CODE_LIFETIME_MS = 120_000;
const MAX_ATTEMPT_COUNT = 3;

export interface OpenOffer {
	readonly status: "open";
	readonly code: string;
	readonly expiresAt: number;
	readonly psk: Promise<Uint8Array>;
}

export type OfferState =
	| OpenOffer
	| { readonly status: "closed" | "expired" | "attemptsExceeded" | "redeeming" | "failed" }
	| { readonly status: "paired"; readonly deviceName: string };

/** The code that a host shows. It is valid for one pairing, two minutes and three attempts. */
export class PairingOffer {
	readonly state = createObservable<OfferState>({ status: "closed" });
	private failedAttemptCount = 0;
	private cancelExpiry?: CancelTimer;

	constructor(private readonly services: NearbyServices) {}

	/** Replaces any earlier code, and returns the new one. */
	openOffer(): string {
		const { clock, cryptography } = this.services;
		const code = generatePairingCode(cryptography);
		const psk = derivePairingKey(cryptography, code);
		this.failedAttemptCount = 0;
		this.setState({ status: "open", code, psk, expiresAt: clock.getTime() + CODE_LIFETIME_MS });
		this.cancelExpiry = clock.startTimer(
			() => this.setState({ status: "expired" }),
			CODE_LIFETIME_MS,
		);
		return code;
	}

	closeOffer(): void {
		if (this.state.getValue().status === "open") this.setState({ status: "closed" });
	}

	/** Returns the offer that `hello` is for. Rejects with `pairingCodeWrong` or `pairingCodeExpired`. */
	async checkAttempt(hello: ClientHello): Promise<OpenOffer> {
		const offer = this.state.getValue();
		this.assertOpen(offer);
		const psk = await offer.psk;
		// Concurrent attempts can have invalidated the offer during the key derivation.
		this.assertOpen(offer);
		if (matchesKeyTag(hello, psk)) return offer;
		this.failedAttemptCount += 1;
		if (this.failedAttemptCount >= MAX_ATTEMPT_COUNT) this.setState({ status: "attemptsExceeded" });
		throw new AppError("pairingCodeWrong", "keyTag does not match the code");
	}

	/** Invalidates the code before it calls `storePairing`, so that only one client can redeem it. */
	async redeemOffer(
		offer: OpenOffer,
		deviceName: string,
		storePairing: () => Promise<void>,
	): Promise<void> {
		this.assertOpen(offer);
		this.setState({ status: "redeeming" });
		try {
			await storePairing();
			this.setState({ status: "paired", deviceName });
		} catch (error) {
			this.setState({ status: "failed" });
			throw error;
		}
	}

	/** It reads the time too, because timers do not run while the device sleeps. */
	private assertOpen(offer: OfferState): asserts offer is OpenOffer {
		const isCurrent = offer === this.state.getValue() && offer.status === "open";
		if (!isCurrent || this.services.clock.getTime() >= offer.expiresAt)
			throw new AppError("pairingCodeExpired", "no pairing code is valid");
	}

	private setState(state: OfferState): void {
		this.cancelExpiry?.();
		this.state.setValue(state);
	}
}
