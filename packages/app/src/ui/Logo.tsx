import { Image } from "react-native";

export function Logo({ size }: { readonly size: number }) {
  return <Image aria-hidden source={require("./logo.png")} style={{ width: size, height: size }} />;
}
