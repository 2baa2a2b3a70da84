export { ProvidersScreen as default } from "@/components/cloud/providers-screen";
