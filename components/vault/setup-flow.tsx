import { type ReactNode, useState } from "react";
import { SetupScreen } from "./setup-screen";
import { WelcomeScreen } from "./welcome-screen";

export function SetupFlow(): ReactNode {
	const [hasStarted, setHasStarted] = useState(false);
	if (hasStarted) return <SetupScreen onBack={() => setHasStarted(false)} />;
	return <WelcomeScreen onContinue={() => setHasStarted(true)} />;
}
