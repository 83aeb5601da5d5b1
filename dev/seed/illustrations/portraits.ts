const LONG_HAIR = "M25 44Q25 15 50 15T75 44L77 72Q64 80 50 76Q36 80 23 72Z";
const PARTED_FRINGE = "M31 46Q29 21 50 21T69 46Q60 41 54 31Q46 42 31 46Z";

const GLASSES = `<g fill="none" stroke="#33263F" stroke-width="1.3"><circle cx="42.5" cy="48" r="5.5"/><circle cx="57.5" cy="48" r="5.5"/><path d="M48 47.5h4"/></g>`;
const EARRINGS = `<g fill="none" stroke="#FFC46B" stroke-width="1.4"><circle cx="32" cy="56" r="2.8"/><circle cx="68" cy="56" r="2.8"/></g>`;

const PORTRAITS = {
  mira: {
    colors: { background: "#F6B6D4", skin: "#C98B5E", hair: "#2A1A1E", shirt: "#3B2D6E" },
    backHair: LONG_HAIR,
    frontHair: PARTED_FRINGE,
    accessory: EARRINGS,
  },
  jon: {
    colors: { background: "#A9CFF7", skin: "#8A5636", hair: "#17131A", shirt: "#E9A23B" },
    backHair: "M31 46Q24 17 50 17T69 46Z",
    frontHair: "M32 44Q29 22 50 22T68 44L64 35Q50 31 36 35Z",
    accessory: "",
  },
  sana: {
    colors: { background: "#9FE0D4", skin: "#E3AF88", hair: "#5A2E1C", shirt: "#C8475B" },
    backHair: "M25 46Q25 16 50 16T75 46Q78 68 62 68H38Q22 68 25 46Z",
    frontHair: "M31 48Q28 21 50 21T69 48Q55 41 50 31Q45 41 31 48Z",
    accessory: "",
  },
  theo: {
    colors: { background: "#FBCB9C", skin: "#F0BD9E", hair: "#A2561F", shirt: "#2F7F74" },
    backHair: "M31 47Q25 20 46 19Q56 13 66 18L64 22Q74 28 69 47Z",
    frontHair: "M32 45Q29 22 50 22T68 45L63 33Q50 40 37 35Z",
    accessory: GLASSES,
  },
  lena: {
    colors: { background: "#CDBBFA", skin: "#F6CFB4", hair: "#D9A441", shirt: "#25304F" },
    backHair: "M30 50Q25 23 43 20A9 9 0 1 1 57 20Q75 23 70 50Z",
    frontHair: PARTED_FRINGE,
    accessory: EARRINGS,
  },
};
export type PortraitName = keyof typeof PORTRAITS;

export function drawPortrait(name: PortraitName): string {
  const { colors, backHair, frontHair, accessory } = PORTRAITS[name];
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    <rect width="100" height="100" fill="${colors.background}"/>
    <path d="${backHair}" fill="${colors.hair}"/>
    <path d="M13 100Q15 75 50 74Q85 75 87 100Z" fill="${colors.shirt}"/>
    <path d="M43 60H57V75Q50 84 43 75Z" fill="${colors.skin}"/>
    <path d="M43 62H57V69Q50 74 43 69Z" opacity="0.12"/>
    <g fill="${colors.skin}">
      <circle cx="32.5" cy="50" r="3.5"/><circle cx="67.5" cy="50" r="3.5"/>
      <ellipse cx="50" cy="47" rx="17.5" ry="21"/>
    </g>
    <path d="${frontHair}" fill="${colors.hair}"/>
    <g fill="#24161E"><circle cx="43" cy="48" r="1.9"/><circle cx="57" cy="48" r="1.9"/></g>
    <path d="M44 57H56Q55 62.5 50 62.5T44 57Z" fill="#fff"/>
    ${accessory}
  </svg>`;
}
