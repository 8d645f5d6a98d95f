import { parseSoundFileName } from "../../../src/core/sounds/parseSoundFileName";

function parseName(name) {
  return parseSoundFileName({ uri: "file:///tmp/x", name, sizeBytes: null });
}

test("only the last dot starts the extension", () => {
  expect(parseName("Op. 9 No. 2.M4A")).toEqual({
    name: "Op. 9 No. 2",
    extension: "m4a",
  });
});

test("a name without a dot has no extension", () => {
  expect(parseName("mp3")).toEqual({ name: "mp3", extension: "" });
});

test("decomposed accents are composed", () => {
  expect(parseName("Cafe\u0301.mp3").name).toBe("Caf\u00e9");
});

test("a long name is cut to 40 characters, not inside a surrogate pair", () => {
  expect(parseName(`a${"🔔".repeat(50)}.mp3`).name).toBe(`a${"🔔".repeat(39)}`);
});

test("a cut name does not end with a space", () => {
  expect(parseName(`${"a".repeat(39)} b.mp3`).name).toBe("a".repeat(39));
});

test("line breaks and repeated spaces become one space", () => {
  expect(parseName(" Morning \n bell .mp3").name).toBe("Morning bell");
});

test.each([".mp3", "   .mp3"])("%j gets a default name", (fileName) => {
  expect(parseName(fileName).name).toBe("Imported sound");
});

test("a missing name is decoded from the URI", () => {
  const uri = "file:///tmp/Inbox/Caf%C3%A9%20%231%20100%25.wav";

  expect(parseSoundFileName({ uri, name: null, sizeBytes: null })).toEqual({
    name: "Café #1 100%",
    extension: "wav",
  });
});
