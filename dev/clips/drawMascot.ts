export const INK_COLOR = "#251A4B";

/** The shapes of the logo, 180 wide, standing on the origin. */
const BODY_PATHS = {
  roundLeft: "M-76 -14A152 152 0 0 1 76 -166V-14Z",
  roundRight: "M76 -14A152 152 0 0 0 -76 -166V-14Z",
  square: "M-68 -14V-150H68V-14Z",
};
const FACE_OFFSETS = { roundLeft: "18 -72", roundRight: "-18 -72", square: "0 -88" };

export function drawLine(path: string, width = 11, color = INK_COLOR): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function applyTransform(transform: string, content: string): string {
  return `<g transform="${transform}">${content}</g>`;
}

function drawOpenEye(x: number): string {
  return `<ellipse cx="${x}" cy="-8" rx="9" ry="12" fill="${INK_COLOR}"/><circle cx="${x + 3}" cy="-13" r="3.5" fill="#fff"/>`;
}

const EYES = {
  open: drawOpenEye(-26) + drawOpenEye(26),
  happy: drawLine("M-37 -4Q-26 -22 -15 -4M15 -4Q26 -22 37 -4", 7),
  squeezed: drawLine("M-36 -20L-17 -10L-36 0M36 -20L17 -10L36 0", 7),
  closed: drawLine("M-37 -8Q-26 4 -15 -8M15 -8Q26 4 37 -8", 7),
};

const MOUTHS = {
  smile: drawLine("M-14 16Q0 32 14 16", 7),
  grin: `<path d="M-22 12H22Q22 44 0 44Q-22 44 -22 12Z" fill="${INK_COLOR}" stroke="${INK_COLOR}" stroke-width="4" stroke-linejoin="round"/><ellipse cy="36" rx="11" ry="7" fill="#FF8F94"/>`,
  round: `<ellipse cy="24" rx="8" ry="10" fill="${INK_COLOR}"/>`,
};

const CHEEKS = `<g fill="#FFA8B8"><ellipse cx="-44" cy="14" rx="12" ry="8"/><ellipse cx="44" cy="14" rx="12" ry="8"/></g>`;

export const STANDING_LEGS = drawLine("M-30 -6V38H-46M30 -6V38H46");

interface Mascot {
  shape: keyof typeof BODY_PATHS;
  color: string;
  eyes: keyof typeof EYES;
  mouth: keyof typeof MOUTHS;
}

export function drawMascot({ shape, color, eyes, mouth }: Mascot): string {
  const body = `<path d="${BODY_PATHS[shape]}" fill="${color}" stroke="${color}" stroke-width="28" stroke-linejoin="round"/>`;
  const face = CHEEKS + EYES[eyes] + MOUTHS[mouth];
  return body + applyTransform(`translate(${FACE_OFFSETS[shape]})`, face);
}

/** `angle` is in degrees clockwise from straight up. */
export function drawArm(x: number, y: number, angle: number): string {
  const arm = `${drawLine("M0 0Q8 -34 0 -66")}<circle cy="-70" r="12" fill="${INK_COLOR}"/>`;
  return applyTransform(`translate(${x} ${y}) rotate(${angle}) scale(${Math.sign(x)} 1)`, arm);
}

export function drawText(text: string, fontSize: number, color = INK_COLOR): string {
  return `<text font-size="${fontSize}" text-anchor="middle" letter-spacing="-2" fill="${color}">${text}</text>`;
}
