import type { PropsWithChildren, ReactNode, Ref } from "react";
import {
	FlatList,
	type FlatListProps,
	type StyleProp,
	StyleSheet,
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
	...props
}: FlatListProps<Item> & { ref?: Ref<FlatList<Item>> }): ReactNode {
	const session = useSession();
	return (
		<FlatList
			tabIndex={0}
			keyboardShouldPersistTaps="handled"
			automaticallyAdjustKeyboardInsets
			{...props}
			onScroll={() => session.recordActivity()}
			contentContainerStyle={[styles.content, styles.cards, contentContainerStyle]}
		/>
	);
}

const styles = StyleSheet.create({
	content: { ...CONTENT_COLUMN, flexGrow: 1, padding: GUTTER },
	sections: { gap: 20 },
	cards: { gap: 10 },
});
