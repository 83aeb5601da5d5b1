import {
  applyTransform,
  drawArm,
  drawLine,
  drawMascot,
  drawText,
  INK_COLOR,
  STANDING_LEGS,
} from "./drawMascot";

const PURPLE = "#A585FA";
const GREEN = "#4FD699";
const YELLOW = "#FFB84D";
const RED = "#FF6F73";
const BLUE = "#4FA8FF";

/** A sine wave that completes `cycleCount` cycles as `time` runs from 0 to 1, so that it loops. */
function sampleWave(time: number, cycleCount: number, phase = 0): number {
  return Math.sin((time * cycleCount + phase) * 2 * Math.PI);
}

/** Draws `count` particles, each with a progress from 0 to 1 that is offset from the others. */
function drawParticles(
  time: number,
  count: number,
  drawParticle: (progress: number, index: number) => string,
): string {
  const drawAtIndex = (_: unknown, index: number) =>
    drawParticle((time + index / count) % 1, index);
  return Array.from({ length: count }, drawAtIndex).join("");
}

function applyFade(progress: number, content: string): string {
  return `<g opacity="${Math.min(1, 2 * Math.sin(progress * Math.PI))}">${content}</g>`;
}

function drawShadow(x: number, radius: number): string {
  return `<ellipse cx="${x}" cy="428" rx="${radius}" ry="12" fill="${INK_COLOR}" opacity="0.12"/>`;
}

function drawCaption(text: string, fontSize: number, angle: number, color?: string): string {
  return applyTransform(`translate(240 128) rotate(${angle})`, drawText(text, fontSize, color));
}

function drawHello(time: number): string {
  const eyes = time > 0.7 && time < 0.78 ? "closed" : "open";
  const torso =
    drawArm(82, -70, 42 + 24 * sampleWave(time, 4)) +
    drawArm(-72, -62, -142) +
    drawMascot({ shape: "roundLeft", color: PURPLE, eyes, mouth: "grin" });
  const figure = STANDING_LEGS + applyTransform(`rotate(${3 * sampleWave(time, 2)})`, torso);
  return (
    drawCaption("Hi!", 124, -4 + 3 * sampleWave(time, 2)) +
    drawShadow(228, 110) +
    applyTransform("translate(228 376) scale(1.15)", figure)
  );
}

function drawLaugh(time: number): string {
  const tears = drawParticles(time * 3, 6, (progress, index) => {
    const x = (index % 2 ? 1 : -1) * (48 + 120 * progress);
    const y = -98 - 130 * progress + 190 * progress ** 2;
    return applyFade(progress, `<circle cx="${x}" cy="${y}" r="10" fill="${BLUE}"/>`);
  });
  const torso =
    drawLine("M-78 -80Q-122 -50 -76 -28M78 -80Q122 -50 76 -28") +
    drawMascot({ shape: "square", color: YELLOW, eyes: "squeezed", mouth: "grin" }) +
    tears;
  const shake = `rotate(${7 * sampleWave(time, 2)}) scale(1 ${1 + 0.04 * sampleWave(time, 8)})`;
  return (
    drawCaption("LOL", 124, 4 * sampleWave(time, 4)) +
    drawShadow(240, 110) +
    applyTransform("translate(240 376) scale(1.15)", STANDING_LEGS + applyTransform(shake, torso))
  );
}

function drawCelebrate(time: number): string {
  const height = Math.abs(sampleWave(time, 1.5));
  const confetti = drawParticles(time, 26, (progress, index) => {
    const x = ((index * 197) % 480) + 12 * sampleWave(progress, 2);
    const color = [PURPLE, YELLOW, RED, BLUE][index % 4];
    const piece = `<rect x="-9" y="-5" width="18" height="10" rx="3" fill="${color}"/>`;
    return applyTransform(
      `translate(${x} ${520 * progress - 20}) rotate(${720 * progress})`,
      piece,
    );
  });
  const figure =
    drawLine(`M-30 -6L${-30 - 22 * height} 38h-16M30 -6L${30 + 22 * height} 38h16`) +
    drawArm(-82, -84, -85 + 55 * height) +
    drawArm(66, -76, 85 - 50 * height) +
    drawMascot({ shape: "roundRight", color: GREEN, eyes: "happy", mouth: "grin" });
  const jump = `translate(244 ${384 - 36 * height}) scale(${1.12 - 0.1 * height} ${0.94 + 0.1 * height})`;
  return (
    confetti +
    drawShadow(244, 110 - 30 * height) +
    applyTransform(jump, figure) +
    drawCaption("Yay!", 112, -3)
  );
}

function drawChai(time: number): string {
  const steam = drawParticles(time, 3, (progress, index) => {
    const path = `M${18 * index - 18} ${-62 - 40 * progress}q-10 -12 0 -22t0 -22`;
    return applyFade(progress, drawLine(path, 7, "#FFFFFF"));
  });
  const glass = `<path d="M-36 -50H36L27 40H-27Z" fill="#fff" stroke="#fff" stroke-width="10" stroke-linejoin="round"/><path d="M-31 -28H31L24 36H-24Z" fill="#C98548"/>${drawLine("M-11 -12L-9 26M11 -12L9 26", 4, "#E3AC78")}`;
  const glassY = -92 + 12 * sampleWave(time, 2);
  const eyes = time > 0.5 ? "happy" : "open";
  const figure =
    STANDING_LEGS +
    drawArm(-76, -72, -150) +
    applyTransform(`translate(148 ${glassY}) rotate(${4 * sampleWave(time, 2)})`, steam + glass) +
    drawLine(`M76 -46Q112 -18 126 ${glassY + 50}h42`) +
    drawMascot({ shape: "square", color: RED, eyes, mouth: "smile" });
  return (
    drawCaption("Chai?", 112, -3 + 2 * sampleWave(time, 1)) +
    drawShadow(200, 110) +
    applyTransform("translate(196 376) scale(1.15)", figure)
  );
}

function drawRunning(time: number): string {
  const stride = sampleWave(time, 5);
  const speedLines = drawParticles(time * 3, 5, (progress, index) =>
    drawLine(`M${500 - 620 * progress} ${200 + ((index * 83) % 200)}h90`, 9, "#FFFFFF"),
  );
  const drawLeg = (angle: number) =>
    applyTransform(`translate(4 -14) rotate(${angle})`, drawLine("M0 0L10 32L0 62h18"));
  const figure =
    drawLeg(55 * stride) +
    drawLeg(-55 * stride) +
    drawArm(80, -62, 85 - 35 * stride) +
    `<rect x="-112" y="-140" width="74" height="104" rx="26" fill="${YELLOW}" transform="rotate(28 -70 -90)"/>` +
    drawMascot({ shape: "roundLeft", color: PURPLE, eyes: "open", mouth: "round" });
  const bounce = `translate(228 ${368 - 10 * Math.abs(stride)}) rotate(8) scale(1.08)`;
  return (
    speedLines +
    drawCaption("On my way", 80, -3) +
    drawShadow(232, 100) +
    applyTransform(bounce, figure)
  );
}

function drawAsleep(time: number): string {
  const stars = drawParticles(time, 9, (progress, index) => {
    const star = `<circle cx="${24 + ((index * 163) % 440)}" cy="${170 + ((index * 71) % 170)}" r="3.5" fill="#FFE9B8"/>`;
    return applyFade(progress, star);
  });
  const letters = drawParticles(time, 3, (progress) => {
    const position = `translate(${322 + 90 * progress} ${286 - 80 * progress})`;
    const letter = drawText("z", 36 + 44 * progress, "#C3B8EA");
    return applyFade(progress, applyTransform(position, letter));
  });
  const breath = sampleWave(time, 1);
  const mascot = drawMascot({ shape: "roundRight", color: GREEN, eyes: "closed", mouth: "round" });
  return (
    stars +
    drawCaption("5 more mins", 72, -3, "#FFFFFF") +
    `<rect x="56" y="270" width="250" height="150" rx="52" fill="#EDEFF9" transform="rotate(-6 180 340)"/>` +
    applyTransform(`translate(232 388) rotate(-10) scale(1.1 ${1.1 + 0.03 * breath})`, mascot) +
    `<path d="M-10 410Q240 ${340 - 12 * breath} 490 390V490H-10Z" fill="${RED}" stroke="#FFD9DA" stroke-width="18"/>` +
    letters
  );
}

/** `drawFrame` returns SVG for a 480 × 480 canvas, for a `time` from 0 to 1. */
export const CLIP_ANIMATIONS = [
  { id: "hello", background: "#E6DCFB", drawFrame: drawHello },
  { id: "laugh", background: "#FFF0C9", drawFrame: drawLaugh },
  { id: "celebrate", background: "#D8F6E6", drawFrame: drawCelebrate },
  { id: "chai", background: "#FDD9C4", drawFrame: drawChai },
  { id: "running", background: "#CDE4FD", drawFrame: drawRunning },
  { id: "asleep", background: "#32245F", drawFrame: drawAsleep },
];
