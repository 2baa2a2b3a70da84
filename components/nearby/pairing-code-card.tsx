import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/card";
import { formatCount } from "@/components/ui/format";
import { ListGroup } from "@/components/ui/list-group";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { ValueRow } from "@/components/ui/value-row";
import { useVault } from "@/contexts/vault-context";
import { useAsyncValue } from "@/hooks/use-async-value";
import { useObservable } from "@/hooks/use-observable";
import { CODE_LIFETIME_MS, type OpenOffer } from "@/src/nearby/pairing-offer";
import { formatSocketAddress } from "@/src/nearby/socket-address";
import { FONTS } from "@/theme/typography";

const TICK_INTERVAL_MS = 1_000;

/** The code, its remaining time, and how the other device finds this one. */
export function PairingCodeCard({ offer }: { offer: OpenOffer }): ReactNode {
	const { nearby, services } = useVault();
	const state = useObservable(nearby.host.state);
	const isOnline = useObservable(services.isOnline);
	const { value: hostname, isLoading } = useAsyncValue(`${isOnline}`, () =>
		services.localNetwork.getOwnHostname(),
	);
	const remainingMs = useRemainingMs(offer.expiresAt);
	const missingAddressLabel = isLoading ? "" : "Not on Wi-Fi";
	return (
		<>
			<Card>
				<View accessible aria-label={[...offer.code].join(" ")} style={styles.code}>
					{[offer.code.slice(0, 9), offer.code.slice(10)].map((line) => (
						<Text key={line} maxFontSizeMultiplier={1.2} style={styles.codeLine}>
							{line.replace("-", " ")}
						</Text>
					))}
				</View>
				<ProgressBar label="Time left" fraction={remainingMs / CODE_LIFETIME_MS} tone="info" />
				<Text variant="caption" color="textSecondary" isCentered>
					Works once, for {formatCount(Math.ceil(remainingMs / 1_000), "more second")}
				</Text>
			</Card>
			{state.status === "listening" && (
				<ListGroup>
					<ValueRow label="Listed as" value={state.serviceName} />
					<ValueRow
						label="Address"
						value={
							hostname ? formatSocketAddress({ hostname, port: state.port }) : missingAddressLabel
						}
					/>
				</ListGroup>
			)}
		</>
	);
}

function useRemainingMs(expiresAt: number): number {
	const { clock } = useVault().services;
	const [time, setTime] = useState(() => clock.getTime());
	useEffect(() => {
		if (time >= expiresAt) return;
		return clock.startTimer(() => setTime(clock.getTime()), TICK_INTERVAL_MS);
	}, [clock, time, expiresAt]);
	return Math.max(0, expiresAt - time);
}

const styles = StyleSheet.create({
	code: { alignItems: "center", paddingVertical: 6 },
	codeLine: { fontFamily: FONTS.monospace, fontSize: 32, lineHeight: 44, letterSpacing: 2 },
});
