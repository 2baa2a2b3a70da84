export { NearbyScreen as default } from "@/components/nearby/nearby-screen";
