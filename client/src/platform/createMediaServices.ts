import type { CoreServices } from "../interfaces/CoreServices";
import type { MediaServices } from "../interfaces/MediaServices";
import { createHttpMediaStore } from "../services/media/createHttpMediaStore";
import { createPhotoPicker } from "./media/createPhotoPicker";
import { decryptPhoto } from "./media/decryptPhoto";
import { mediaFileSystem } from "./media/mediaFileSystem";
import { cameraPermission, microphonePermission } from "./media/permissions";
import { playAudio } from "./media/playAudio";
import { putFile } from "./media/putFile";
import { setScreenCaptureBlocked } from "./media/setScreenCaptureBlocked";
import { useMicrophone } from "./media/useMicrophone";

export function createMediaServices({ backend }: CoreServices): MediaServices {
  return {
    mediaStore: createHttpMediaStore(backend, putFile),
    mediaFileSystem,
    cameraPermission,
    microphonePermission,
    pickPhoto: createPhotoPicker(mediaFileSystem),
    useMicrophone,
    playAudio,
    decryptPhoto,
    setScreenCaptureBlocked,
  };
}
