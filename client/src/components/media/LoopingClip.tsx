import { useEvent } from "expo";
import { useVideoPlayer, VideoView, type VideoPlayer } from "expo-video";
import { useEffect } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { audioSessionState } from "../../platform/media/configureAudioSession";
import { useIsForeground } from "../../providers/ServicesProvider";

interface LoopingClipProps {
  asset: number;
  isPlaying: boolean;
}

function configurePlayer(player: VideoPlayer): void {
  player.loop = true;
  player.muted = true;
  // A clip neither stops the user's music nor keeps the screen awake.
  player.audioMixingMode = "mixWithOthers";
  player.keepScreenOnWhilePlaying = false;
}

/** Fills its parent, which carries the label. */
export function LoopingClip(props: LoopingClipProps) {
  // On iOS a video player that starts or loops resets the audio session, which ends a recording.
  const isRecording = useStore(audioSessionState, (state) => state.isRecording);
  return isRecording ? null : <ClipPlayer {...props} />;
}

function ClipPlayer({ asset, isPlaying }: LoopingClipProps) {
  const player = useVideoPlayer(asset, configurePlayer);
  const { status } = useEvent(player, "statusChange", { status: player.status });
  const shouldPlay = useIsForeground() && isPlaying;

  useEffect(() => {
    if (status !== "readyToPlay") return;
    if (shouldPlay) player.play();
    else player.pause();
  }, [player, status, shouldPlay]);

  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <VideoView
        player={player}
        nativeControls={false}
        allowsVideoFrameAnalysis={false}
        contentFit="cover"
        // Android does not clip the default surface to rounded corners.
        surfaceType="textureView"
        style={{ width: "100%", height: "100%" }}
      />
    </View>
  );
}
