import { setUpPreview } from "./support/setUpPreview";
import { importFixture, openSoundLibrary } from "./support/soundLibrary";

const openPhone = setUpPreview();

test("a 10-second MP3 file is imported and plays", async () => {
  const phone = await openPhone();
  await openSoundLibrary(phone);

  await importFixture(phone, "ten-seconds.mp3");
  await phone.pressButtons("Play ten-seconds");

  await phone.waitForSound("app");
  expect(await phone.readStored("sounds")).toMatchObject([
    { name: "ten-seconds", durationSec: 10 },
  ]);
});

test("a 45-second MP3 file is refused with its length", async () => {
  const phone = await openPhone();
  await openSoundLibrary(phone);

  await importFixture(phone, "forty-five-seconds.mp3");

  await phone.screen.getByText("This sound is too long: 45 s.").waitFor();
  expect(await phone.readStored("sounds")).toEqual([]);
});
