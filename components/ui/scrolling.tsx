import type { PropsWithChildren, ReactNode, Ref } from "react";
import {
	FlatList,
	type FlatListProps,
	type StyleProp,
	StyleSheet,
	View,
	type ViewStyle,
} from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSession } from "@/contexts/session-context";
import { CONTENT_COLUMN, GUTTER } from "@/theme/metrics";

/** Room for a field's error and a `ScreenFooter` between the focused field and the keyboard. */
const KEYBOARD_CLEARANCE = 140;

/** The scrolling body of a screen, with the gutter. It keeps the focused field visible. */
export function ScrollArea({
	contentStyle,
	children,
}: PropsWithChildren<{ contentStyle?: StyleProp<ViewStyle> }>): ReactNode {
	const session = useSession();
	return (
		<KeyboardAwareScrollView
			tabIndex={0}
			bottomOffset={KEYBOARD_CLEARANCE}
			keyboardShouldPersistTaps="handled"
			onScroll={() => session.recordActivity()}
			contentContainerStyle={[styles.content, styles.sections, contentStyle]}
		>
			{children}
		</KeyboardAwareScrollView>
	);
}

/** A virtualized list with the gutter, for anything that can grow. */
export function VirtualList<Item>({
	contentContainerStyle,
	ListHeaderComponentStyle,
	ListFooterComponentStyle,
	...props
}: FlatListProps<Item> & { ref?: Ref<FlatList<Item>> }): ReactNode {
	const session = useSession();
	// A separator replaces `gap`. If its window ends between two cells, `FlatList` renders every item.
	const { gap, ...contentStyle } = StyleSheet.flatten<ViewStyle>([
		styles.content,
		styles.cards,
		contentContainerStyle,
	]);
	const spacing = Number(gap);
	return (
		<FlatList
			tabIndex={0}
			keyboardShouldPersistTaps="handled"
			automaticallyAdjustKeyboardInsets
			{...props}
			onScroll={() => session.recordActivity()}
			contentContainerStyle={contentStyle}
			ItemSeparatorComponent={spacing > 0 ? <View style={{ height: spacing }} /> : null}
			ListHeaderComponentStyle={[{ marginBottom: spacing }, ListHeaderComponentStyle]}
			ListFooterComponentStyle={[{ marginTop: spacing }, ListFooterComponentStyle]}
		/>
	);
}

const styles = StyleSheet.create({
	content: { ...CONTENT_COLUMN, flexGrow: 1, padding: GUTTER },
	sections: { gap: 20 },
	cards: { gap: 10 },
});
