export { PairingScreen as default } from "@/components/nearby/pairing-screen";
