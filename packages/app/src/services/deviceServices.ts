import AsyncStorage from "@react-native-async-storage/async-storage";
import { fetch as streamingFetch } from "expo/fetch";
import type { Services } from "../ports";
import { createAudioPlayer } from "./audioPlayer";
import { createFileCache } from "./fileCache";
import { createHttpBackend } from "./httpBackend";
import { createPushService } from "./pushService";
import { secureStorage } from "./secureStorage";
import { systemService } from "./systemService";

export function createDeviceServices(apiUrl: string): Services {
  return {
    backend: createHttpBackend(apiUrl, streamingFetch),
    push: createPushService(),
    audio: createAudioPlayer(),
    fileCache: createFileCache(),
    storage: AsyncStorage,
    secureStorage,
    system: systemService,
  };
}
