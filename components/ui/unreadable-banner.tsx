import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { Banner } from "./banner";
import { formatCount } from "./format";

/** Reports the corrupt records that a list omits. It renders nothing when there are none. */
export function UnreadableBanner({ count }: { count: number }): ReactNode {
	if (count === 0) return null;
	const message = `${formatCount(count, "damaged item")} could not be read. Nothing has been deleted.`;
	return <Banner tone="error" icon={TriangleAlert} message={message} />;
}
