import locale from "./locale.js";

jest.mock("expo-modules-core", () => {
  const core = jest.requireActual("expo-modules-core");
  const localizationModule = { getCalendars: jest.fn(), getLocales: jest.fn() };
  return {
    ...core,
    requireNativeModule: (name) =>
      name === "ExpoLocalization" ? localizationModule : core.requireNativeModule(name),
  };
});

const nativeModule = jest.requireMock("expo-modules-core").requireNativeModule("ExpoLocalization");

test.each([
  ["en", "US", false, 1, { is24Hour: false, isDayFirst: false, firstWeekday: 0 }],
  ["en", "GB", true, 2, { is24Hour: true, isDayFirst: true, firstWeekday: 1 }],
  ["ar", "EG", false, 7, { is24Hour: false, isDayFirst: true, firstWeekday: 6 }],
  ["de", "EEA", true, 2, { is24Hour: true, isDayFirst: true, firstWeekday: 1 }],
  ["de", null, true, 2, { is24Hour: true, isDayFirst: true, firstWeekday: 1 }],
])(
  "reads the date conventions of language %s in region %s",
  (languageCode, regionCode, uses24hourClock, firstWeekday, expected) => {
    nativeModule.getLocales.mockReturnValue([{ languageCode, regionCode }]);
    nativeModule.getCalendars.mockReturnValue([{ uses24hourClock, firstWeekday }]);
    expect(locale.getDateConventions()).toEqual(expected);
  },
);
