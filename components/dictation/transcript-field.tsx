import { type ReactNode, useRef } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { ScrollView } from "react-native-gesture-handler";
import { Text } from "@/components/ui/text";
import { TextInput } from "@/components/ui/text-input";
import { useObservable } from "@/hooks/use-observable";
import type { DictationState } from "@/src/speech/dictation/dictation";
import type { Transcript } from "@/src/speech/dictation/transcript";
import { GUTTER, RADII } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme";
import { TEXT_STYLES } from "@/theme/typography";

const WINDOW_HEIGHT_RATIO = 0.225;
const COMPACT_HEIGHT = 92;

interface TranscriptFieldProps {
	transcript: Transcript;
	status: DictationState["status"];
	isCompact: boolean;
}

/** An input over a copy of its text. The copy sets the height and shows pending speech in grey. */
export function TranscriptField({
	transcript,
	status,
	isCompact,
}: TranscriptFieldProps): ReactNode {
	const styles = useStyles();
	const scrollRef = useRef<ScrollView>(null);
	const fullHeight = Math.max(COMPACT_HEIGHT, useWindowDimensions().height * WINDOW_HEIGHT_RATIO);
	const { editableText, pendingText, isEditing } = useObservable(transcript.state);

	function followSpeech(): void {
		if (!isEditing) scrollRef.current?.scrollToEnd({ animated: false });
	}

	return (
		<ScrollView
			ref={scrollRef}
			nestedScrollEnabled
			keyboardShouldPersistTaps="handled"
			onContentSizeChange={followSpeech}
			style={[styles.frame, { height: isCompact ? COMPACT_HEIGHT : fullHeight }]}
			contentContainerStyle={styles.content}
		>
			<Text
				aria-hidden
				variant="prose"
				textBreakStrategy="simple"
				style={[styles.text, isEditing && styles.invisible]}
			>
				{editableText}
				<Text variant="prose" color="textSecondary">{`${pendingText}\u200b`}</Text>
			</Text>
			<TextInput
				label="Dictated text"
				placeholder={status === "listening" ? "Start speaking" : "Your words appear here"}
				multiline
				scrollEnabled={false}
				textBreakStrategy="simple"
				value={isEditing ? editableText : editableText + pendingText}
				onChangeText={(text) => transcript.editText(text)}
				onFocus={() => transcript.setIsEditing(true)}
				onBlur={() => transcript.setIsEditing(false)}
				style={[styles.text, StyleSheet.absoluteFill, !isEditing && styles.invisible]}
			/>
		</ScrollView>
	);
}

const useStyles = createStylesHook((colors) => ({
	frame: { flexGrow: 0, borderRadius: RADII.card, backgroundColor: colors.surface },
	content: { flexGrow: 1 },
	text: { ...TEXT_STYLES.prose, padding: GUTTER, paddingTop: GUTTER, textAlignVertical: "top" },
	// Android reads "transparent", whose value is 0, as an unset colour.
	invisible: { color: "#ffffff00" },
}));
