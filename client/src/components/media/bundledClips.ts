import asleep from "../../../assets/clips/asleep.mp4";
import celebrate from "../../../assets/clips/celebrate.mp4";
import chai from "../../../assets/clips/chai.mp4";
import hello from "../../../assets/clips/hello.mp4";
import laugh from "../../../assets/clips/laugh.mp4";
import running from "../../../assets/clips/running.mp4";

export const CLIP_SIZE = { width: 480, height: 480 };

/** Messages store `id`, so an id is never reused. */
export const BUNDLED_CLIPS = [
  { id: "hello", asset: hello },
  { id: "laugh", asset: laugh },
  { id: "celebrate", asset: celebrate },
  { id: "chai", asset: chai },
  { id: "running", asset: running },
  { id: "asleep", asset: asleep },
] as const;
