export { AllowedTermsScreen as default } from "@/components/outbound-review/allowed-terms-screen";
