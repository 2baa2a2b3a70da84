export { TabNavigator as default } from "@/components/navigation/tab-navigator";
