@import "./fonts.css";
@import "./blocks.css";
@import "./decorations.css";

/* Until the app sets the variables the page is transparent, so dark mode has no white flash. */
html {
	background: var(--background, transparent);
	color: var(--text);
	font:
		var(--fontSize, 18px) / 1.61 Literata,
		Georgia,
		serif;
	-webkit-text-size-adjust: none;
	-webkit-tap-highlight-color: transparent;
}
body {
	margin: 0;
}
.ProseMirror {
	box-sizing: border-box;
	max-width: 724px;
	min-height: 100vh;
	margin: 0 auto;
	padding: calc(22px + var(--extraPadding, 0px)) calc(16px + var(--extraPadding, 0px)) 56px;
	outline: none;
	caret-color: var(--success);
}
/* Skips the layout of off-screen blocks. It also clips them, so the caret needs the padding. */
:where(.ProseMirror > :not(.ProseMirror-gapcursor)) {
	content-visibility: auto;
	contain-intrinsic-block-size: auto 160px;
	padding-inline: 6px;
}
.cursor-block {
	content-visibility: visible;
	/* The containment that `auto` implies, so that margins do not change with the cursor. */
	contain: content;
}
.ProseMirror > :first-child {
	margin-top: 0;
}
