import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useStore } from "zustand";
import { KeepAwake } from "../../components/media/KeepAwake";
import { useIsForeground } from "../../providers/ServicesProvider";
import { useSession } from "../../providers/SessionProvider";
import { getVoicePlayback } from "../../services/media/VoicePlayback";

export function MediaEffects() {
  const session = useSession();
  const navigation = useNavigation();
  const isForeground = useIsForeground();
  const isPlaying = useStore(
    getVoicePlayback(session).state,
    ({ activeNote }) => activeNote?.phase === "playing",
  );

  // Photos and recordings that an earlier run picked and never sent.
  useEffect(() => session.services.mediaFileSystem.discardAllTemporaryFiles(), [session]);

  // The task stays registered: the navigator unmounts before a sign-out erases the account.
  useEffect(() => {
    session.eraseTasks.add(() => session.services.mediaFileSystem.eraseFiles());
  }, [session]);

  // A voice note plays on when it scrolls out of view, but not on another screen.
  useEffect(() => {
    const stopPlayback = () => getVoicePlayback(session).stopNote();
    const unsubscribe = navigation.addListener("state", stopPlayback);
    return () => {
      unsubscribe();
      stopPlayback();
    };
  }, [navigation, session]);

  // Left to itself, the player would resume aloud whenever the app is opened again.
  useEffect(() => {
    if (!isForeground) getVoicePlayback(session).suspendNote();
  }, [isForeground, session]);

  return isPlaying ? <KeepAwake /> : null;
}
