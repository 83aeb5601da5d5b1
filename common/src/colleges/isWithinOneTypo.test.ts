import { isWithinOneTypo } from "./isWithinOneTypo";

it.each(["oxford", "oxferd", "oxfrd", "oxforrd", "oxfrod", "xford", "xoford", "oxforx"])(
  "accepts %s for oxford",
  (typed) => {
    expect(isWithinOneTypo(typed, "oxford")).toBe(true);
  },
);

it.each(["oxfd", "axferd", "oxfdro", "oxfordia", "xfrd"])("rejects %s for oxford", (typed) => {
  expect(isWithinOneTypo(typed, "oxford")).toBe(false);
});
