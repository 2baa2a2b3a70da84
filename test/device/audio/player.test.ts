import { setImmediate } from "node:timers/promises";
import { File } from "expo-file-system";
import { createAudioPlayer } from "@/src/device/audio/player";
import { sharedObjects } from "./native-module";

const PLAYING = { playing: true, currentTime: 0.2 };

async function playStatuses(statuses) {
	const controller = new AbortController();
	const segment = { pcm: new Uint8Array(32_000), speed: 1, onPosition: jest.fn() };
	const outcome = createAudioPlayer()
		.playSegment(segment, controller.signal)
		.then(
			() => "finished",
			({ code }) => code,
		);
	await setImmediate();
	const player = sharedObjects.at(-1);
	for (const status of statuses) {
		player.events.emit("playbackStatusUpdate", { currentTime: 0, duration: 1, ...status });
	}
	return { controller, outcome, player, onPosition: segment.onPosition };
}

test.each([
	["the end on iOS", [{}, PLAYING, { currentTime: 1 }, { didJustFinish: true }], "finished"],
	["the end on Android", [{ isBuffering: true }, PLAYING, { didJustFinish: true }], "finished"],
	["a pause by the system", [PLAYING, { currentTime: 0.3 }], "aborted"],
	["an unreadable file", [{ error: "Cannot Open" }], "playbackFailed"],
])("playSegment settles after %s", async (_name, statuses, expectedOutcome) => {
	const { outcome } = await playStatuses(statuses);

	expect(await outcome).toBe(expectedOutcome);
});

test("playSegment reports the position in milliseconds", async () => {
	const { onPosition } = await playStatuses([PLAYING]);

	expect(onPosition).toHaveBeenCalledWith(200);
});

test("the plaintext file exists only during playback", async () => {
	const { controller, outcome, player } = await playStatuses([PLAYING]);
	expect(new File(player.options.uri).exists).toBe(true);

	controller.abort();
	await outcome;

	expect(new File(player.options.uri).exists).toBe(false);
});
