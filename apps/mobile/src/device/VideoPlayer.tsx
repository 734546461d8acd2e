import { useVideoPlayer, VideoView } from "expo-video";
import type { VideoPlayerProps } from "@/device/types";

export function VideoPlayer({ uri, accessibilityLabel, style }: VideoPlayerProps) {
  const player = useVideoPlayer(uri, (newPlayer) => {
    newPlayer.loop = true;
    newPlayer.muted = true;
    newPlayer.play();
  });
  return (
    <VideoView
      player={player}
      accessibilityLabel={accessibilityLabel}
      contentFit="contain"
      // A SurfaceView ignores the rounded corners of its parent on Android.
      surfaceType="textureView"
      style={style}
    />
  );
}
