import type { Page } from '@playwright/test';
import type { RouteVisit } from '../demo/route-visits';

const HIDE_DEV_PANEL_STYLE = 'aside { display: none !important; }';

/** Returns a file name without an extension, such as `ambassador-meals-new`. */
export function getScreenName({ role, route }: RouteVisit): string {
  return `${role ?? 'visitor'}${route.replaceAll(']', '').replace(/\W+/g, '-')}`;
}

/** Returns a PNG of the viewport, without the preview's dev panel. */
export function captureScreen(page: Page): Promise<Buffer> {
  return page.screenshot({ style: HIDE_DEV_PANEL_STYLE });
}
