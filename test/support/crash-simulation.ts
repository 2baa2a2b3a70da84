/**
 * Runs `runAction(app)` once for each transaction that it commits, each time on a new app from
 * `createApp()`, and ends the process just before that transaction. A last run is not interrupted.
 * `restartApp` is `launchApp` or `restartAndUnlock`.
 * Returns what `readState(restartedApp, app)` found after each run, in order.
 */
export async function crashAtEachTransaction({ createApp, runAction, readState, restartApp }) {
	const states = [];
	for (let hasCrashed = true; hasCrashed;) {
		const app = await createApp();
		const crash = blockTransactions(app.services.database, states.length);
		hasCrashed = await Promise.race([crash.then(() => true), runAction(app).then(() => false)]);
		states.push(await readState(await restartApp(app.device), app));
	}
	return states;
}

/** A blocked transaction never settles, so no error handler runs, as in a terminated process. */
function blockTransactions(database, allowedCount) {
	const { runTransaction } = database;
	const allowedTransactions = [];
	return new Promise((resolve) => {
		database.runTransaction = (statements) => {
			if (allowedTransactions.length === allowedCount) {
				resolve(Promise.allSettled(allowedTransactions));
				return new Promise(() => undefined);
			}
			allowedTransactions.push(runTransaction(statements));
			return allowedTransactions.at(-1);
		};
	});
}
