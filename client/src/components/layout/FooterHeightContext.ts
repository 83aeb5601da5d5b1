import { createContext } from "react";

/** The height of the pinned footer that lies between a screen's content and the keyboard. */
export const FooterHeightContext = createContext(0);
