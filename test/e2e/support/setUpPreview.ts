import type { PreviewPhone } from "./PreviewPhone";
import { type Preview, startPreview } from "./startPreview";

/**
 * Starts the preview for one test file and returns its `openPhone`. After each
 * test the phones are closed, and any console error fails the test.
 */
export function setUpPreview(): Preview["openPhone"] {
  let preview: Preview;
  const openPhones: PreviewPhone[] = [];

  beforeAll(async () => {
    preview = await startPreview();
  });
  afterEach(async () => {
    const phones = openPhones.splice(0);
    await Promise.all(phones.map((phone) => phone.close()));
    expect(phones.flatMap((phone) => phone.errors)).toEqual([]);
  });
  afterAll(() => preview.stop());

  return async (options) => {
    const phone = await preview.openPhone(options);
    openPhones.push(phone);
    return phone;
  };
}
