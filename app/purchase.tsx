export { PurchaseScreen as default } from "@/components/purchase/purchase-screen";
