import { File, Paths } from "expo-file-system";
import { SPEECH_BYTES_PER_SECOND, SPEECH_SAMPLE_RATE } from "@/src/services/speech-recognition";
import { encodeUtf8 } from "@/src/services/text-encoding";
import { appendBytes, deleteFileIfExists } from "./file-writes";
import { runStorageOperation } from "./storage-error";

const HEADER_BYTE_COUNT = 44;
const CHUNK_PREFIX_BYTE_COUNT = 8;
const FORMAT_BYTE_COUNT = 16;
const PCM_FORMAT_TAG = 1;
const CHANNEL_COUNT = 1;
const BYTES_PER_SAMPLE = 2;

function createWavHeader(pcmByteCount: number): Uint8Array {
	const header = new Uint8Array(HEADER_BYTE_COUNT);
	const view = new DataView(header.buffer);
	header.set(encodeUtf8("RIFF"), 0);
	view.setUint32(4, HEADER_BYTE_COUNT - CHUNK_PREFIX_BYTE_COUNT + pcmByteCount, true);
	header.set(encodeUtf8("WAVEfmt "), 8);
	view.setUint32(16, FORMAT_BYTE_COUNT, true);
	view.setUint16(20, PCM_FORMAT_TAG, true);
	view.setUint16(22, CHANNEL_COUNT, true);
	view.setUint32(24, SPEECH_SAMPLE_RATE, true);
	view.setUint32(28, SPEECH_BYTES_PER_SECOND, true);
	view.setUint16(32, BYTES_PER_SAMPLE, true);
	view.setUint16(34, 8 * BYTES_PER_SAMPLE, true);
	header.set(encodeUtf8("data"), 36);
	view.setUint32(40, pcmByteCount, true);
	return header;
}

/** Writes `pcm` to a plaintext WAV file in the cache and returns its URI. */
export function writeWavFile(fileName: string, pcm: Uint8Array): Promise<string> {
	return runStorageOperation("writeWavFile", () => {
		const file = new File(Paths.cache, fileName);
		deleteFileIfExists(file);
		appendBytes(file, createWavHeader(pcm.length));
		appendBytes(file, pcm);
		return file.uri;
	});
}

export function deleteWavFile(fileName: string): Promise<void> {
	return runStorageOperation("deleteWavFile", () =>
		deleteFileIfExists(new File(Paths.cache, fileName)),
	);
}
