import type { ComponentType, PropsWithChildren } from "react";

/** The library's own mock omits the footer. */
export function BottomSheetMock({
  footerComponent: Footer,
  children,
}: PropsWithChildren<{ footerComponent: ComponentType }>) {
  return (
    <>
      {children}
      <Footer />
    </>
  );
}
