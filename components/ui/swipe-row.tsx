import { type ReactNode, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { useSheet } from "@/hooks/use-sheet";
import { Icon } from "./icon";
import { type MenuItem, MenuSheet } from "./menu-sheet";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface SwipeRowProps {
	/** The title of the long-press menu. */
	title: string;
	actions: MenuItem[];
	onPress(): void;
	/** Opaque content without controls, such as a `Card`. */
	children: ReactNode;
}

/** A pressable row whose actions appear on a swipe, on a long press and as accessibility actions. */
export function SwipeRow({ title, actions, onPress, children }: SwipeRowProps): ReactNode {
	const swipeableRef = useRef<SwipeableMethods>(null);
	const [isSwiped, setIsSwiped] = useState(false);
	const menu = useSheet();

	function runAction(action: MenuItem | undefined): void {
		swipeableRef.current?.close();
		action?.onPress();
	}

	function renderActions(): ReactNode {
		return (
			<View aria-hidden={!isSwiped} style={[styles.actions, !isSwiped && styles.hidden]}>
				{actions.map((action) => {
					const color = action.isDestructive ? "error" : "info";
					return (
						<Touchable
							key={action.label}
							disabled={!isSwiped}
							onPress={() => runAction(action)}
							style={styles.action}
						>
							{/* The icons are a quarter of the components of a row, and do not affect its width. */}
							{isSwiped && <Icon icon={action.icon} color={color} />}
							<Text variant="caption" color={color}>
								{action.label}
							</Text>
						</Touchable>
					);
				})}
			</View>
		);
	}

	return (
		<>
			<Swipeable
				ref={swipeableRef}
				overshootRight={false}
				renderRightActions={renderActions}
				onSwipeableOpenStartDrag={() => setIsSwiped(true)}
				onSwipeableClose={() => setIsSwiped(false)}
				containerStyle={styles.container}
			>
				<Touchable
					accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
					onAccessibilityAction={({ nativeEvent }) =>
						runAction(actions.find(({ label }) => label === nativeEvent.actionName))
					}
					onPress={isSwiped ? undefined : onPress}
					onLongPress={isSwiped ? undefined : () => menu.openSheet()}
				>
					{children}
				</Touchable>
			</Swipeable>
			<MenuSheet isOpen={menu.isOpen} onClose={menu.closeSheet} title={title} items={actions} />
		</>
	);
}

const styles = StyleSheet.create({
	container: { overflow: "visible" },
	actions: { flexDirection: "row", paddingLeft: 4 },
	hidden: { opacity: 0 },
	action: {
		minWidth: 64,
		alignItems: "center",
		justifyContent: "center",
		gap: 2,
		paddingHorizontal: 4,
	},
});
