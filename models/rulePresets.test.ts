import { RULE_PRESETS, findPresetName } from "./rulePresets";

test("CQB allows only pistols, SMGs and ARs", () => {
  expect(RULE_PRESETS.cqb.weaponRules.map((rule) => rule.category)).toEqual([
    "pistol",
    "smg",
    "ar",
  ]);
});

test.each([
  ["outdoor", ["spring grenade", "gas grenade", "spring launcher", "gas launcher"]],
  ["cqb", ["spring grenade", "gas grenade"]],
  ["milsim", ["spring grenade", "gas grenade", "spring launcher", "gas launcher"]],
])("%s allows %j", (name, expectedNames) => {
  const allowedRules = RULE_PRESETS[name].grenadeRules.filter((rule) => rule.allowed);

  expect(allowedRules.map(({ type, kind }) => `${type} ${kind}`)).toEqual(expectedNames);
});

test("a preset is recognized in another order and without its forbidden grenade rules", () => {
  const { weaponRules, grenadeRules } = RULE_PRESETS.milsim;

  expect(
    findPresetName({
      weaponRules: [...weaponRules].reverse(),
      grenadeRules: grenadeRules.filter((rule) => rule.allowed),
    }),
  ).toBe("milsim");
});

test("a preset without one of its categories is not recognized", () => {
  const { weaponRules, grenadeRules } = RULE_PRESETS.outdoor;

  expect(findPresetName({ weaponRules: weaponRules.slice(1), grenadeRules })).toBeUndefined();
});
