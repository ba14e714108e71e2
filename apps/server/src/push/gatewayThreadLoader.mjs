// On Node 20, a worker thread does not inherit the TypeScript loader from `--import tsx`.
import { register } from "tsx/esm/api";

register();
await import("./gatewayThread.ts");
