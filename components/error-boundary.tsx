import * as SplashScreen from "expo-splash-screen";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { Component, type PropsWithChildren, type ReactNode } from "react";
import { Button } from "./ui/button";
import { Screen } from "./ui/screen";
import { EmptyState } from "./ui/states";

interface ErrorBoundaryState {
	hasError: boolean;
}

/** Catches rendering errors. It shows none of the error, which could contain the user's text. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
	override state: ErrorBoundaryState = { hasError: false };

	static getDerivedStateFromError(): ErrorBoundaryState {
		return { hasError: true };
	}

	override componentDidCatch(): void {
		// An error in the first screen would otherwise stay behind the splash screen.
		SplashScreen.hide();
	}

	override render(): ReactNode {
		if (!this.state.hasError) return this.props.children;
		return (
			<Screen role="main">
				<EmptyState
					icon={TriangleAlert}
					tone="error"
					title="Something went wrong"
					headingLevel={1}
					message="Carrel could not show this screen. Your saved work is safe in your vault."
				>
					<Button label="Try again" onPress={() => this.setState({ hasError: false })} />
				</EmptyState>
			</Screen>
		);
	}
}
