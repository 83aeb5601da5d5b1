/** Three quarter circles and a square that form a Q, in a 100 × 100 view box. */
export const LOGO_SHAPES = [
  { color: "#B99EFF", path: "M47 0V47H0A47 47 0 0 1 47 0Z" },
  { color: "#6FE3AB", path: "M53 0A47 47 0 0 1 100 47H53Z" },
  { color: "#FFC46B", path: "M0 53H47V100A47 47 0 0 1 0 53Z" },
  { color: "#FF6F73", path: "M53 53H100V94A6 6 0 0 1 94 100H53Z" },
];
