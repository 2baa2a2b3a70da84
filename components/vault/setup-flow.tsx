import { type ReactNode, useState } from "react";
import { ExistingVaultScreen } from "./existing-vault-screen";
import { SetupScreen } from "./setup-screen";
import { WelcomeScreen } from "./welcome-screen";

export function SetupFlow(): ReactNode {
	const [step, setStep] = useState<"welcome" | "newVault" | "existingVault">("welcome");
	if (step === "newVault") return <SetupScreen onBack={() => setStep("welcome")} />;
	if (step === "existingVault") return <ExistingVaultScreen onBack={() => setStep("welcome")} />;
	return (
		<WelcomeScreen
			onCreateVault={() => setStep("newVault")}
			onOpenVault={() => setStep("existingVault")}
		/>
	);
}
