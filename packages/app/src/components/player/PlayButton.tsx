import { useValue } from "@legendapp/state/react";
import { StyleSheet } from "react-native-unistyles";
import { useSessionScope } from "../../hooks/useRuntime";
import type { Track } from "../../state/playback/player";
import { Icon } from "../../ui/Icon";
import { Spinner } from "../../ui/Spinner";
import { RADII } from "../../ui/tokens";
import { Touchable } from "../../ui/Touchable";

export function PlayButton({ track }: { readonly track: Track }) {
  const { player } = useSessionScope();
  const status = useValue(() => player.getStatus(track));
  const isActive = status === "playing" || status === "loading";
  return (
    <Touchable
      aria-label={isActive ? "Pause" : "Play"}
      onPress={() => (isActive ? player.pause() : player.play(track))}
      style={styles.button}
    >
      {status === "loading" ? (
        <Spinner color="onBrand" />
      ) : (
        <Icon name={isActive ? "pause" : "play"} size={20} color="onBrand" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  button: { alignItems: "center", borderRadius: RADII.full, backgroundColor: colors.brand },
}));
