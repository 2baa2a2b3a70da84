import { AppError, throwIfAborted } from "@/src/services/app-error";
import { createObservable } from "@/src/services/observable";
import type { Services } from "@/src/services/services";
import { Conversion, type ConversionOutcome, type ConversionRequest } from "./conversion";

/**
 * Runs work that needs a DOM, a JIT or WebAssembly in a hidden WebView without network access. Each
 * conversion has its own WebView, so no text or memory outlasts it.
 */
export class Converter {
	/** The UI mounts one WebView for each of these. */
	readonly conversions = createObservable<readonly Conversion[]>([]);

	constructor(private readonly services: Pick<Services, "clock" | "isAppActive">) {}

	async runConversion(request: ConversionRequest): Promise<ConversionOutcome> {
		if (request.signal) throwIfAborted(request.signal);
		const conversion = new Conversion(this.services, request);
		this.conversions.setValue([...this.conversions.getValue(), conversion]);
		try {
			return await conversion.outcome;
		} finally {
			this.conversions.setValue(
				this.conversions.getValue().filter((other) => other !== conversion),
			);
		}
	}

	/** Fails every conversion with `vaultLocked`, which unmounts its WebView. */
	abortForLock(): void {
		for (const conversion of this.conversions.getValue()) {
			conversion.failConversion(
				new AppError("vaultLocked", "the vault locked during a conversion"),
			);
		}
	}
}
