/* Where ranges overlap, the later face is tried first, so each Latin face follows its extension. */
@font-face {
	font-family: Literata;
	src: url("@fontsource/literata/files/literata-latin-ext-400-normal.woff2");
	unicode-range: U+0100-02FF, U+1D00-1EFF, U+2020, U+20A0-20C0, U+2113, U+2C60-2C7F, U+A720-A7FF;
}
@font-face {
	font-family: Literata;
	src: url("@fontsource/literata/files/literata-latin-400-normal.woff2");
}
@font-face {
	font-family: Literata;
	font-style: italic;
	src: url("@fontsource/literata/files/literata-latin-ext-400-italic.woff2");
	unicode-range: U+0100-02FF, U+1D00-1EFF, U+2020, U+20A0-20C0, U+2113, U+2C60-2C7F, U+A720-A7FF;
}
@font-face {
	font-family: Literata;
	font-style: italic;
	src: url("@fontsource/literata/files/literata-latin-400-italic.woff2");
}
@font-face {
	font-family: Literata;
	font-weight: 600;
	src: url("@fontsource/literata/files/literata-latin-ext-600-normal.woff2");
	unicode-range: U+0100-02FF, U+1D00-1EFF, U+2020, U+20A0-20C0, U+2113, U+2C60-2C7F, U+A720-A7FF;
}
@font-face {
	font-family: Literata;
	font-weight: 600;
	src: url("@fontsource/literata/files/literata-latin-600-normal.woff2");
}
@font-face {
	font-family: Literata;
	font-style: italic;
	font-weight: 600;
	src: url("@fontsource/literata/files/literata-latin-ext-600-italic.woff2");
	unicode-range: U+0100-02FF, U+1D00-1EFF, U+2020, U+20A0-20C0, U+2113, U+2C60-2C7F, U+A720-A7FF;
}
@font-face {
	font-family: Literata;
	font-style: italic;
	font-weight: 600;
	src: url("@fontsource/literata/files/literata-latin-600-italic.woff2");
}
@font-face {
	font-family: Inter;
	font-weight: 600;
	src: url("@fontsource/inter/files/inter-latin-600-normal.woff2");
}
