export { LicenseListScreen as default } from "@/components/about/license-list-screen";
