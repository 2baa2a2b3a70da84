import X from "lucide-react-native/icons/x";
import { type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
import { useObservable } from "@/hooks/use-observable";
import type { ToolbarState } from "@/src/editor/protocol";
import { MIN_TOUCH_SIZE } from "@/theme/metrics";
import type { BarName, EditorContext, ToolbarTool } from "./editor-tool";
import {
	FORMAT_TOOLS,
	READING_TOOLS,
	SELECTION_TOOLS,
	TABLE_TOOLS,
	TYPING_TOOLS,
} from "./editor-tools";
import { FloatingBar } from "./floating-bar";
import { ToolPill } from "./tool-pill";
import { useSelectionActions } from "./use-selection-actions";

// Below each of these window widths, the main tools fit only without the named part.
const MIN_WIDTH_FOR_SHORTCUTS = 390;
const MIN_WIDTH_FOR_PRIMARY_LABEL = 375;
const MIN_WIDTH_FOR_MARGINS = 342;

const TOOLS_BY_MODE = {
	reading: READING_TOOLS,
	typing: TYPING_TOOLS,
	selection: SELECTION_TOOLS,
	format: FORMAT_TOOLS,
	table: TABLE_TOOLS,
};

const LOADING_STATE: ToolbarState = {
	activeFormats: [],
	canUndo: false,
	canRedo: false,
	hasFocus: false,
	hasSelection: false,
	isInTable: false,
	matchCount: 0,
	matchNumber: 0,
};

interface EditorToolbarProps {
	context: EditorContext;
	barName: BarName;
}

export function EditorToolbar({ context, barName }: EditorToolbarProps): ReactNode {
	const state = useObservable(context.controller.toolbarState) ?? LOADING_STATE;
	const selectionActions = useSelectionActions(context.controller);
	const { width } = useWindowDimensions();
	const hasShortcuts = width >= MIN_WIDTH_FOR_SHORTCUTS;
	const [visibleWidth, setVisibleWidth] = useState(0);
	const mode = getMode(state, barName);
	const tools = TOOLS_BY_MODE[mode].filter(
		(tool) => (hasShortcuts || !tool.isShortcut) && tool.isVisible?.(state) !== false,
	);
	const isMainBar = mode !== barName;
	const isOverflowing = tools.length * MIN_TOUCH_SIZE > visibleWidth;
	return (
		<FloatingBar label="Tools" isCompact={width < MIN_WIDTH_FOR_MARGINS} isWide={!isMainBar}>
			<View style={styles.row}>
				<ScrollView
					key={mode}
					horizontal
					alwaysBounceHorizontal={false}
					showsHorizontalScrollIndicator={false}
					keyboardShouldPersistTaps="always"
					onLayout={({ nativeEvent }) => setVisibleWidth(nativeEvent.layout.width)}
					contentContainerStyle={[
						styles.tools,
						mode === "format" && isOverflowing && { gap: getOverflowGap(visibleWidth) },
					]}
				>
					{tools.map((tool) => (
						<ToolButton
							key={tool.label}
							tool={tool}
							state={state}
							onPress={() => tool.onPress({ ...context, ...selectionActions })}
						/>
					))}
				</ScrollView>
				{!isMainBar && (
					<IconButton
						icon={X}
						label="Back to main tools"
						variant="secondary"
						onPress={() => context.showBar("main")}
					/>
				)}
			</View>
		</FloatingBar>
	);
}

interface ToolButtonProps {
	tool: ToolbarTool;
	state: ToolbarState;
	onPress(): void;
}

function ToolButton({ tool, state, onPress }: ToolButtonProps): ReactNode {
	const { width, fontScale } = useWindowDimensions();
	const props = {
		icon: tool.icon,
		label: tool.label,
		isDisabled: tool.isEnabled?.(state) === false,
		onPress,
	};
	if (tool.pill === "primary" && width / fontScale < MIN_WIDTH_FOR_PRIMARY_LABEL)
		return <ToolPill {...props} isPrimary isLabelHidden />;
	if (tool.pill) return <ToolPill {...props} isPrimary={tool.pill === "primary"} />;
	return <IconButton {...props} isChecked={tool.isChecked?.(state)} />;
}

function getMode(state: ToolbarState, barName: BarName): keyof typeof TOOLS_BY_MODE {
	if (!state.hasFocus) return "reading";
	if (barName === "format" || (barName === "table" && state.isInTable)) return barName;
	return state.hasSelection ? "selection" : "typing";
}

/** Spaces icon buttons so that the last visible one is cut in half, which shows that the row scrolls. */
function getOverflowGap(visibleWidth: number): number {
	const width = Math.max(visibleWidth - MIN_TOUCH_SIZE / 2, MIN_TOUCH_SIZE);
	return width / Math.floor(width / MIN_TOUCH_SIZE) - MIN_TOUCH_SIZE;
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", gap: 4 },
	tools: { flexGrow: 1, justifyContent: "space-between" },
});
