import { parseTrace } from "./parseTrace";

test.each([
  ["plain CSV", "t,pitchDeg\n0,1.5\n40,2\n"],
  ["a byte order mark and CRLF", "\uFEFFt,pitchDeg\r\n0,1.5\r\n40,2\r\n"],
  ["mixed line endings", "t,pitchDeg\r\n0,1.5\n40,2\r\n"],
  ["semicolons", "t;pitchDeg\n0;1.5\n40;2\n"],
  ["spaces and blank lines", "t, pitchDeg\n\n0, 1.5\n 40 ,2\n\n"],
  ["reordered and extra columns", "side,pitchDeg,t\nleft,1.5,0\nleft,2,40"],
])("reads %s", (_, text) => {
  expect(parseTrace(text)).toEqual([
    { t: 0, pitchDeg: 1.5 },
    { t: 40, pitchDeg: 2 },
  ]);
});

test("reads an empty pitch as NaN and not as zero", () => {
  expect(parseTrace("t,pitchDeg\n0,")).toEqual([{ t: 0, pitchDeg: NaN }]);
});

test("names the line and the value of a cell that is not a number", () => {
  expect(() => parseTrace("t;pitchDeg\n0;1\n40;2,5")).toThrow('line 3: pitchDeg is "2,5"');
});

test("rejects text without the header", () => {
  expect(() => parseTrace("0,1\n40,2")).toThrow('"t,pitchDeg"');
});
