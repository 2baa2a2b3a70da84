import { NativeStackView } from "expo-router/native-stack";
import type { ComponentProps, ReactNode } from "react";
import {
	type EdgeInsets,
	SafeAreaInsetsContext,
	useSafeAreaInsets,
} from "react-native-safe-area-context";
import type { StackLayoutProps, StackRoute } from "./stack-routes";

type StackViewProps = ComponentProps<typeof NativeStackView>;

interface StackPaneProps {
	stack: StackLayoutProps;
	routes: StackRoute[];
	/** Replaces the window's safe-area insets, for the edges that touch another pane. */
	insets: Partial<EdgeInsets>;
}

/** Renders some of the stack's routes as a native stack of their own. */
export function StackPane({ stack, routes, insets }: StackPaneProps): ReactNode {
	return (
		<SafeAreaInsetsContext value={{ ...useSafeAreaInsets(), ...insets }}>
			<NativeStackView
				state={{ ...stack.state, routes, index: routes.length - 1, preloadedRoutes: [] }}
				navigation={stack.navigation as StackViewProps["navigation"]}
				descriptors={stack.descriptors as StackViewProps["descriptors"]}
				describe={rejectPreloadedRoute}
			/>
		</SafeAreaInsetsContext>
	);
}

function rejectPreloadedRoute({ name }: { name: string }): never {
	throw new Error(`StackPane renders no preloaded route, received ${name}`);
}
