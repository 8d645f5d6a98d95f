import type { PreviewPhone } from "./PreviewPhone";

/** Drags the full-width element that shows `text` from its middle to its left edge. */
export async function swipeLeft({ page, screen }: PreviewPhone, text: string) {
  const box = await screen.getByText(text).last().boundingBox();
  if (!box) {
    throw new Error(`No visible element has the text "${text}"`);
  }
  const y = box.y + box.height / 2;
  await page.mouse.move(box.x + box.width * 0.7, y);
  await page.mouse.down();
  await page.mouse.move(box.x, y, { steps: 10 });
  await page.mouse.up();
}
