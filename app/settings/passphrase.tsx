export { ChangePassphraseScreen as default } from "@/components/settings/change-passphrase-screen";
