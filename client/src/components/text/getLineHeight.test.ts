import { getLineHeight } from "./getLineHeight";

const TITLE_STYLE = { fontSize: 28, lineHeight: 34 };

it.each(["Asha Rao", "Zoë Müller", "₹1,240", "王芳"])("keeps the line height of %s", (text) => {
  expect(getLineHeight(TITLE_STYLE, text)).toBe(34);
});

it.each(["Hi, कीर्ति", "น้ำผึ้ง", "إِبْرَاهِيم", "ស្រី"])("raises the line height of %s", (text) => {
  expect(getLineHeight(TITLE_STYLE, text)).toBe(42);
});
