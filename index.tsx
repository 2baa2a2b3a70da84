import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { Root } from "@/components/root";
import { createDeviceServices } from "@/src/device/device-services";

const services = createDeviceServices();

registerRootComponent(() => <Root services={services} />);
