import { Fragment, type ReactNode } from "react";
import { View } from "react-native";
import { openPassage } from "@/components/grounding/grounding-references";
import { StatusText } from "@/components/ui/announced-text";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import { useVault } from "@/contexts/vault-context";
import { useObservable } from "@/hooks/use-observable";
import { splitAnswerText } from "@/src/ai/conversation/answer-text";
import type { Answer } from "@/src/stores/schemas/conversation";
import { createStylesHook } from "@/theme/theme";

export function AnswerText({
	text,
	citedPassages,
}: Pick<Answer, "text" | "citedPassages">): ReactNode {
	const styles = useStyles();

	function renderCitation(number: number): ReactNode {
		const passage = citedPassages[number - 1];
		return (
			<Text
				role={passage && "link"}
				aria-label={`Source ${number}`}
				variant="badge"
				color="accent"
				onPress={passage && (() => openPassage(passage))}
				style={styles.citation}
			>
				{`\u00a0\u00a0${number}\u00a0\u00a0`}
			</Text>
		);
	}

	return (
		<Text variant="prose" style={styles.text}>
			{splitAnswerText(text).map((span) => (
				<Fragment key={span.offset}>
					{span.text}
					{span.citationNumber !== undefined && <>&#8239;{renderCitation(span.citationNumber)}</>}
				</Fragment>
			))}
		</Text>
	);
}

/** The only component that renders again for each token. */
export function StreamingAnswer({ answerId }: { answerId: string }): ReactNode {
	const styles = useStyles();
	const { text } = useObservable(useVault().jobs.observeProgress(answerId));
	return (
		<View style={styles.streaming}>
			{text ? <AnswerText text={text} citedPassages={[]} /> : null}
			<View style={styles.status}>
				<Spinner size={16} color="accent" />
				<StatusText variant="caption" color="textSecondary">
					{text ? "Answering…" : "Reading…"}
				</StatusText>
			</View>
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	text: { fontSize: 17, lineHeight: 27 },
	citation: { lineHeight: 27, borderRadius: 8, backgroundColor: colors.accentContainer },
	streaming: { gap: 12 },
	status: { flexDirection: "row", alignItems: "center", gap: 8 },
}));
