import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { LicenseScreen } from "@/components/about/license-screen";

export default function LicenseRoute(): ReactNode {
	const { licenseId } = useLocalSearchParams<{ licenseId: string }>();
	return <LicenseScreen licenseId={licenseId} />;
}
