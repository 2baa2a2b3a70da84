@font-face {
	font-family: Literata;
	src: url("@fontsource/literata/files/literata-latin-400-normal.woff2");
}
@font-face {
	font-family: Literata;
	font-style: italic;
	src: url("@fontsource/literata/files/literata-latin-400-italic.woff2");
}
@font-face {
	font-family: Literata;
	font-weight: 600;
	src: url("@fontsource/literata/files/literata-latin-600-normal.woff2");
}

html {
	background: var(--background);
	color: var(--text);
	font:
		var(--fontSize, 18px) / 1.61 Literata,
		Georgia,
		serif;
}
body {
	margin: 0;
}
.ProseMirror {
	box-sizing: border-box;
	max-width: 724px;
	min-height: 100vh;
	margin: 0 auto;
	padding: 22px;
	outline: none;
	caret-color: var(--success);
}
.ProseMirror > * {
	content-visibility: auto;
	contain-intrinsic-size: auto 260px;
	margin: 0 0 0.75em;
}
