import { createContext, type ReactNode } from "react";

/** An app-wide notice, such as the offline banner, that every Screen shows below its title. */
export const ScreenNoticeContext = createContext<ReactNode>(null);

/** The height at the bottom of the screen that the tab bar or the home indicator covers. */
export const BottomInsetContext = createContext(0);

/** The height that the screen's footer covers once it has risen above the keyboard. */
export const FooterHeightContext = createContext(0);
