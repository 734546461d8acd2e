import { type Href, router } from "expo-router";

/** Returns to the previous screen, or to the first tab when a link opened this one. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace("/");
  }
}

/** Closes every sheet and stacked screen, then opens `href`. iOS would present it inside a sheet. */
export function navigateFromSheet(href: Href): void {
  if (router.canDismiss()) {
    router.dismissAll();
  }
  router.navigate(href);
}
