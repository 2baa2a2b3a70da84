export { LocalModelScreen as default } from "@/components/local-model/local-model-screen";
