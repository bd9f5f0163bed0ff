import { parseCoordinates } from "./coordinates";

test.each([
  "38.165, 23.79",
  "38.165,23.79",
  " (38.165  23.79)\n",
  "\u202a38.165, 23.79\u202c",
  "38,165 23,79",
  "38,165, 23,79",
  "38,165,23,79",
  "38,165; 23,79",
  "23.79, 38.165",
  "Lat: 38.165 Long: 23.79",
  "38.165° N, 23.79° E",
  "38,16500° Β, 23,79000° Α",
  "E23.79 N38.165",
  `38°09'54.0"N 23°47'24.0"E`,
  "38° 9′ 54,0″, 23° 47′ 24,0″",
  "N 38° 09.900 E 023° 47.400",
  "geo:38.165,23.79?z=17",
  "https://www.google.com/maps/@38.165,23.79,17z",
  "https://maps.google.com/?q=38.165%2C23.79",
  "https://www.google.com/maps/search/38.165,+23.79?entry=tts",
  "https://www.google.gr/maps/place/Parnitha/@38.1,23.7,12z/data=!4m6!3m5!8m2!3d38.165!4d23.79",
  "Our field: https://maps.apple.com/?ll=38.165,23.79&q=Pin",
])("reads %j", (text) => {
  expect(parseCoordinates(text).position).toEqual({
    lat: expect.closeTo(38.165, 6),
    lng: expect.closeTo(23.79, 6),
  });
});

test.each(["-33.5, -70.25", "33°30'S 70°15'W", "-33°30' -70°15'"])(
  "reads the negative position %j",
  (text) => {
    expect(parseCoordinates(text).position).toEqual({ lat: -33.5, lng: -70.25 });
  },
);

test.each([
  [" ", "empty"],
  ["38.165", "invalid"],
  ["38,23", "invalid"],
  ["38,23.79", "invalid"],
  ["38.165, 23.79, 17", "invalid"],
  ["38.1 23.7 38.2 23.8", "invalid"],
  ["Ermou 38, 23", "invalid"],
  [`38°75'00"N 23°47'24"E`, "invalid"],
  ["481500, 4223800", "outOfRange"],
  ["https://maps.app.goo.gl/a1B2c3", "linkWithoutPosition"],
])("refuses %j as %s", (text, expectedError) => {
  expect(parseCoordinates(text)).toEqual({ error: expectedError });
});
