import ArrowUp from "lucide-react-native/icons/arrow-up";
import Square from "lucide-react-native/icons/square";
import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { DICTATION_BUTTON_WIDTH, DictationInput } from "@/components/dictation/dictation-input";
import { IconButton } from "@/components/ui/icon-button";
import { LeaveGuard } from "@/components/ui/leave-guard";
import { Text } from "@/components/ui/text";
import { ErrorText } from "@/components/ui/text-field";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { stopAnswer } from "@/src/actions/conversation";
import { RADII } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme";
import { TEXT_STYLES } from "@/theme/typography";

const MAX_LINE_COUNT = 5;

interface ComposerProps {
	control: Control<{ text: string }>;
	/** While it is set, Stop replaces Ask. */
	runningAnswerId: string | undefined;
	onSubmit(): void;
}

export function Composer({ control, runningAnswerId, onSubmit }: ComposerProps): ReactNode {
	const vault = useVault();
	const styles = useStyles();
	const { field, fieldState } = useController({ control, name: "text" });
	const stop = useAction((answerId: string) => stopAnswer(vault, answerId));
	const hasText = field.value.trim() !== "";
	return (
		<View style={styles.composer}>
			<LeaveGuard
				isEnabled={hasText}
				title="Discard this question?"
				message="You have not asked it yet."
			/>
			<ErrorText message={fieldState.error?.message} />
			<View style={styles.pill}>
				<View style={styles.field}>
					{/* This invisible copy sets the height, so the field also shrinks when it is cleared. */}
					<Text aria-hidden numberOfLines={MAX_LINE_COUNT} style={styles.sizer}>
						{`${field.value}\u200b`}
					</Text>
					<DictationInput
						label="Question"
						placeholder="Ask a question"
						multiline
						value={field.value}
						onChangeText={field.onChange}
						style={[StyleSheet.absoluteFill, styles.input]}
					/>
				</View>
				{runningAnswerId ? (
					<IconButton
						icon={Square}
						label="Stop"
						variant="primary"
						onPress={() => stop.runAction(runningAnswerId)}
					/>
				) : (
					<IconButton
						icon={ArrowUp}
						label="Ask"
						variant="primary"
						isDisabled={!hasText}
						onPress={onSubmit}
					/>
				)}
			</View>
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	composer: { gap: 6 },
	pill: {
		flexDirection: "row",
		alignItems: "flex-end",
		gap: 8,
		padding: 4,
		paddingLeft: 20,
		borderRadius: RADII.card + 2,
		backgroundColor: colors.surface,
	},
	field: {
		flex: 1,
		flexDirection: "row",
		alignItems: "flex-end",
		marginRight: 4,
		paddingVertical: 2,
	},
	sizer: { flex: 1, marginVertical: 11, opacity: 0 },
	input: {
		...TEXT_STYLES.body,
		right: DICTATION_BUTTON_WIDTH,
		paddingTop: 13,
		paddingBottom: 13,
		textAlignVertical: "top",
	},
}));
