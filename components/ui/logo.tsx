import type { ReactNode } from "react";
import { Path, Svg } from "react-native-svg";
import { LOGO_CURSOR_COLOR } from "@/theme/colors";
import { useColors } from "@/theme/theme";

export function Logo({ size }: { size: number }): ReactNode {
	return (
		<Svg
			width={size}
			height={size}
			viewBox="0 0 64 64"
			fill="none"
			strokeWidth={6}
			strokeLinecap="round"
			aria-hidden
		>
			<Path
				d="M55 22V20A14 14 0 0 0 41 6H23A16 16 0 0 0 7 22V42A16 16 0 0 0 23 58H41A14 14 0 0 0 55 44V42"
				stroke={useColors().text}
			/>
			<Path d="M31 23V41" stroke={LOGO_CURSOR_COLOR} />
		</Svg>
	);
}
