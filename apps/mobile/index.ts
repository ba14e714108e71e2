import { createDeviceServices } from "@shortbell/app/services/deviceServices";
import Constants from "expo-constants";
import { registerApp } from "./registerApp";

registerApp(createDeviceServices(Constants.expoConfig?.extra?.apiUrl));
