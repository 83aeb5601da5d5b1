import type { CoreServices } from "../../client/src/interfaces/CoreServices";
import type { MediaServices } from "../../client/src/interfaces/MediaServices";
import { createPhotoPicker } from "../../client/src/platform/media/createPhotoPicker";
import { decryptPhoto } from "../../client/src/platform/media/decryptPhoto";
import { playAudio } from "../../client/src/platform/media/playAudio";
import { createPreviewMediaStore } from "./media/createPreviewMediaStore";
import { previewFileSystem } from "./media/previewFileSystem";
import { createPreviewPermission } from "./media/previewPermissions";
import { useScriptedMicrophone } from "./media/useScriptedMicrophone";

export function createPreviewMediaServices({ backend }: CoreServices): MediaServices {
  return {
    mediaStore: createPreviewMediaStore(backend),
    mediaFileSystem: previewFileSystem,
    cameraPermission: createPreviewPermission("camera"),
    microphonePermission: createPreviewPermission("microphone"),
    pickPhoto: createPhotoPicker(previewFileSystem),
    useMicrophone: useScriptedMicrophone,
    playAudio,
    decryptPhoto,
    // A browser cannot block screenshots.
    setScreenCaptureBlocked: () => Promise.resolve(),
  };
}
