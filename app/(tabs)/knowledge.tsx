export { EntitiesScreen as default } from "@/components/entities/entities-screen";
