import { checkPracticeDue } from "@/src/actions/backup-reminders";
import { updateSettings } from "@/src/actions/settings";
import { createTextToSpeechPlayer, cyclePlayerSpeed } from "@/src/actions/text-to-speech";
import { changePassphrase, setBiometricUnlock } from "@/src/actions/vault";
import { MARKER } from "../../support/marker-scan";
import { PASSPHRASE } from "../../support/test-device";
import { NEW_PASSPHRASE, type Scenario } from "../scenario-fixture";
import { addProvider } from "./models";
import { addPdf } from "./sources";

function enableBiometrics({ vault }) {
	return setBiometricUnlock(vault, true);
}

export const VAULT_SCENARIOS: Scenario[] = [
	{
		name: "createVault",
		isFreshInstall: true,
		runAction: ({ session }) => session.createVault(NEW_PASSPHRASE),
	},
	{
		name: "eraseVault",
		prepareApp: async (app) => {
			await enableBiometrics(app);
			await addProvider(app);
			await addPdf(app);
		},
		runAction: ({ session }) => session.eraseVault(),
	},
	{
		name: "changePassphrase",
		runAction: ({ vault }) => changePassphrase(vault, PASSPHRASE, NEW_PASSPHRASE),
	},
	{ name: "setBiometricUnlock(true)", runAction: enableBiometrics },
	{
		name: "setBiometricUnlock(false)",
		prepareApp: enableBiometrics,
		runAction: ({ vault }) => setBiometricUnlock(vault, false),
	},
	{
		name: "checkPracticeDue",
		prepareApp: enableBiometrics,
		runAction: ({ vault }) => checkPracticeDue(vault),
	},
	{
		name: "updateSettings",
		runAction: ({ vault }) =>
			updateSettings(vault, { speechLocale: MARKER, textToSpeechVoiceId: MARKER }),
	},
	{
		name: "cyclePlayerSpeed",
		runAction: async ({ vault, controller }) =>
			cyclePlayerSpeed(vault, await createTextToSpeechPlayer(vault, controller)),
	},
];
