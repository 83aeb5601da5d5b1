import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useSession } from "../../providers/SessionProvider";
import { getVoicePlayback } from "../../services/media/VoicePlayback";

export function MediaEffects() {
  const session = useSession();
  const navigation = useNavigation();

  // The task stays registered: the navigator unmounts before a sign-out erases the account.
  useEffect(() => {
    session.eraseTasks.add(() => session.services.mediaFileSystem.eraseFiles());
  }, [session]);

  // A voice note plays on when it scrolls out of view, but not on another screen.
  useEffect(() => {
    const stopPlayback = () => getVoicePlayback(session).stop();
    const unsubscribe = navigation.addListener("state", stopPlayback);
    return () => {
      unsubscribe();
      stopPlayback();
    };
  }, [navigation, session]);

  return null;
}
