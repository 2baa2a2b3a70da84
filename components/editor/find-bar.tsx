import CaseSensitive from "lucide-react-native/icons/case-sensitive";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import Replace from "lucide-react-native/icons/replace";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { type TextInput as NativeTextInput, View } from "react-native";
import { useDebouncedCallback } from "use-debounce";
import { DictationInput } from "@/components/dictation/dictation-input";
import { StatusText } from "@/components/ui/announced-text";
import { Chip } from "@/components/ui/chip";
import { IconButton } from "@/components/ui/icon-button";
import { formatMatchPosition } from "@/components/ui/match-position";
import { useBackButton } from "@/hooks/use-back-button";
import { useObservable } from "@/hooks/use-observable";
import { useIsNarrow } from "@/hooks/use-text-space";
import type { SearchActionName, SearchOptions } from "@/src/editor/protocol";
import { MIN_TOUCH_SIZE, RADII } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme";
import type { EditorContext } from "./editor-tool";
import { FloatingBar } from "./floating-bar";

/** The menu that opens this bar dismisses the keyboard as it closes, which would undo `autoFocus`. */
const FOCUS_DELAY_MS = 100;
/** The first letters of a word can have tens of thousands of matches, which are slow to highlight. */
const SEARCH_DELAY_MS = 300;

const EMPTY_SEARCH: SearchOptions = { searchText: "", replacementText: "", isCaseSensitive: false };

export function FindBar({ context }: { context: EditorContext }): ReactNode {
	const { controller, showBar } = context;
	const styles = useStyles();
	const isNarrow = useIsNarrow();
	const searchInputRef = useRef<NativeTextInput>(null);
	const [options, setOptions] = useState(EMPTY_SEARCH);
	const [isReplacing, setIsReplacing] = useState(false);
	const { matchCount = 0, matchNumber = 0 } = useObservable(controller.toolbarState) ?? {};
	const sendSearch = useDebouncedCallback(
		(newOptions: SearchOptions) =>
			controller.sendCommand({ type: "setSearch", options: newOptions }),
		SEARCH_DELAY_MS,
	);

	useEffect(() => {
		const timerId = setTimeout(() => searchInputRef.current?.focus(), FOCUS_DELAY_MS);
		return () => clearTimeout(timerId);
	}, []);

	useBackButton(true, () => showBar("main"));
	useEffect(
		() => () => controller.sendCommand({ type: "setSearch", options: EMPTY_SEARCH }),
		[controller],
	);

	function changeOptions(changes: Partial<SearchOptions>): void {
		const newOptions = { ...options, ...changes };
		setOptions(newOptions);
		sendSearch(newOptions);
	}

	function runAction(name: SearchActionName): void {
		sendSearch.flush();
		controller.sendCommand({ type: "runSearchAction", name });
	}

	return (
		<FloatingBar label="Find and replace">
			<View style={styles.row}>
				<View style={styles.field}>
					<DictationInput
						label="Find"
						ref={searchInputRef}
						autoCapitalize="none"
						autoCorrect={false}
						returnKeyType="search"
						submitBehavior="submit"
						value={options.searchText}
						onChangeText={(searchText) => changeOptions({ searchText })}
						onSubmitEditing={() => runAction("findNext")}
						style={styles.input}
					/>
				</View>
				<IconButton icon={X} label="Close find" onPress={() => showBar("main")} />
			</View>
			{isReplacing && (
				<View style={[styles.row, styles.laterRow]}>
					<View style={styles.field}>
						<DictationInput
							label="Replace with"
							placeholder={isNarrow ? "With" : "Replace with"}
							autoCapitalize="none"
							autoCorrect={false}
							value={options.replacementText}
							onChangeText={(replacementText) => changeOptions({ replacementText })}
							style={styles.input}
						/>
					</View>
					{matchCount > 0 && (
						<>
							<Chip label="Replace" isPrimary onPress={() => runAction("replaceMatch")} />
							<Chip
								label="All"
								accessibilityLabel="Replace all"
								onPress={() => runAction("replaceAll")}
							/>
						</>
					)}
				</View>
			)}
			<View style={[styles.row, styles.laterRow]}>
				<IconButton
					icon={Replace}
					label="Show replace"
					isChecked={isReplacing}
					onPress={() => setIsReplacing(!isReplacing)}
				/>
				<IconButton
					icon={CaseSensitive}
					label="Match case"
					isChecked={options.isCaseSensitive}
					onPress={() => changeOptions({ isCaseSensitive: !options.isCaseSensitive })}
				/>
				<StatusText
					variant="caption"
					color="textSecondary"
					maxFontSizeMultiplier={1.3}
					style={styles.matchCount}
				>
					{options.searchText && formatMatchPosition(matchNumber, matchCount)}
				</StatusText>
				<IconButton
					icon={ChevronUp}
					label="Previous match"
					isDisabled={matchCount === 0}
					onPress={() => runAction("findPrevious")}
				/>
				<IconButton
					icon={ChevronDown}
					label="Next match"
					isDisabled={matchCount === 0}
					onPress={() => runAction("findNext")}
				/>
			</View>
		</FloatingBar>
	);
}

const useStyles = createStylesHook((colors) => ({
	row: { flexDirection: "row", alignItems: "center", gap: 4 },
	laterRow: { marginTop: 4 },
	field: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: 8,
		paddingHorizontal: 14,
		borderRadius: RADII.pill,
		backgroundColor: colors.surfaceRaised,
	},
	input: { flex: 1, minHeight: MIN_TOUCH_SIZE },
	matchCount: { flex: 1, textAlign: "right", fontVariant: ["tabular-nums"] },
}));
