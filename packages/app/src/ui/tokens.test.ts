import { describe, expect, test } from "vitest";
import { THEMES, TONES } from "./tokens";

const SURFACES = ["page", "card", "well", "raised", "brandFill"];
const TEXT_PAIRS = [
  ...["text", "secondaryText", "tertiaryText", "brand", "danger"].flatMap((text) =>
    SURFACES.map((surface) => [text, surface]),
  ),
  ...TONES.map((tone) => [tone, `${tone}Fill`]),
  ["onBrand", "brand"],
];
const GRAPHIC_PAIRS = [
  ["outline", "card"],
  ["outline", "page"],
  ["star", "card"],
  ["star", "page"],
];

function computeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = Number.parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.for(Object.entries(THEMES))("%s theme", ([, { colors }]) => {
  function computeContrast(colorNames) {
    const luminances = colorNames.map((name) => computeLuminance(colors[name]) + 0.05);
    return Math.max(...luminances) / Math.min(...luminances);
  }

  test("text has a contrast of at least 4.5", () => {
    expect(TEXT_PAIRS.filter((pair) => computeContrast(pair) < 4.5)).toEqual([]);
  });

  test("outlines and icons have a contrast of at least 3", () => {
    expect(GRAPHIC_PAIRS.filter((pair) => computeContrast(pair) < 3)).toEqual([]);
  });
});
