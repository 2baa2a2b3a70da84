export { RootLayout as default } from "@/components/root-layout";

/** Puts the tabs under a screen that a link opens, so that Back has somewhere to go. */
export const unstable_settings = { anchor: "(tabs)" };
