import { type Failure, toFailure } from "@/src/services/app-error";
import type { CancelTimer } from "@/src/services/clock";
import { createObservable } from "@/src/services/observable";
import type { Services } from "@/src/services/services";
import type { Interruption } from "@/src/stores/schemas/source";
import { measureLevel, toByteCount, toDurationMs } from "./pcm";

export const MAX_RECORDING_HOURS = 4;
const MAX_BYTE_COUNT = toByteCount(MAX_RECORDING_HOURS * 3_600_000);
/** A recording keeps the vault's key in memory, so one that receives no audio must end. */
const IDLE_TIMEOUT_MS = 30 * 60_000;

export interface RecordingState {
	readonly status: "recording" | "paused" | "interrupted" | "stopped";
	/** Why it could not resume. */
	readonly failure?: Failure;
}

interface RecordingOptions {
	readonly services: Pick<Services, "audioRecorder" | "clock">;
	/** A rejection stops the recording. */
	writeBytes(pcm: Uint8Array): Promise<void>;
	onInterruption(interruptions: Interruption[]): void;
}

/** Passes the microphone's audio to `writeBytes` as it arrives, and retains none of it. */
export class Recording {
	readonly state = createObservable<RecordingState>({ status: "recording" });
	interruptions: Interruption[] = [];
	private byteCount = 0;
	private level = 0;
	private captureController?: AbortController;
	private cancelIdleTimeout?: CancelTimer;

	constructor(
		readonly sourceId: string,
		private readonly options: RecordingOptions,
	) {}

	/** Returns the input level, from 0 to 1. */
	getLevel(): number {
		return this.level;
	}

	getDurationMs(): number {
		return toDurationMs(this.byteCount);
	}

	/** Resolves once stopped. Rejects only if the microphone fails before there is any audio. */
	async recordUntilStopped(): Promise<void> {
		while (this.getStatus() !== "stopped") {
			if (this.getStatus() === "paused") await this.waitForStateChange();
			else await this.captureAudio();
		}
	}

	pauseRecording(): void {
		if (this.getStatus() === "stopped") return;
		this.markInterruption("pause");
		this.setState({ status: "paused" });
		this.captureController?.abort();
	}

	resumeRecording(): void {
		if (this.getStatus() === "paused") this.setState({ status: "recording" });
	}

	/** Pass `cause` unless the user asked to stop. */
	stopRecording(cause?: Interruption["cause"]): void {
		if (this.getStatus() === "stopped") return;
		if (cause) this.markInterruption(cause);
		// A pause that no audio follows leaves no gap.
		this.interruptions = this.interruptions.filter(
			(mark) => mark.cause !== "pause" || mark.offsetMs < this.getDurationMs(),
		);
		this.setState({ status: "stopped" });
		this.captureController?.abort();
	}

	private async captureAudio(): Promise<void> {
		this.captureController = new AbortController();
		const listener = {
			onAudio: (pcm: Uint8Array) => this.writeAudio(pcm),
			onInterruption: () => {
				if (this.getStatus() !== "recording") return;
				this.markInterruption("microphone");
				this.setState({ status: "interrupted" });
			},
		};
		try {
			await this.options.services.audioRecorder.recordAudio(
				listener,
				this.captureController.signal,
			);
		} catch (error) {
			if (this.byteCount === 0) throw error;
			if (this.getStatus() !== "stopped")
				this.setState({ status: "paused", failure: toFailure(error) });
		}
	}

	private writeAudio(buffer: Uint8Array): void {
		if (this.getStatus() === "interrupted") this.setState({ status: "recording" });
		const pcm = buffer.subarray(0, MAX_BYTE_COUNT - this.byteCount);
		this.byteCount += pcm.length;
		this.level = measureLevel(pcm);
		this.options.writeBytes(pcm).catch(() => this.stopRecording());
		if (this.byteCount === MAX_BYTE_COUNT) this.stopRecording("limit");
	}

	private markInterruption(cause: Interruption["cause"]): void {
		const offsetMs = this.getDurationMs();
		if (this.interruptions.at(-1)?.offsetMs === offsetMs) return;
		this.interruptions = [...this.interruptions, { offsetMs, cause }];
		this.options.onInterruption(this.interruptions);
	}

	private getStatus(): RecordingState["status"] {
		return this.state.getValue().status;
	}

	private setState(state: RecordingState): void {
		const { clock } = this.options.services;
		this.cancelIdleTimeout?.();
		if (state.status === "paused" || state.status === "interrupted")
			this.cancelIdleTimeout = clock.startTimer(() => this.stopRecording(), IDLE_TIMEOUT_MS);
		this.level = 0;
		this.state.setValue(state);
	}

	private waitForStateChange(): Promise<void> {
		return new Promise((resolve) => {
			const unsubscribe = this.state.subscribe(() => {
				unsubscribe();
				resolve();
			});
		});
	}
}
