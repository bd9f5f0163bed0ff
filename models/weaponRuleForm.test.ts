import { buildWeaponRule, createWeaponRuleForm } from "./weaponRuleForm";

const rule = { category: "lmg", maxFps: 350, maxJoules: 1.14, minEngagementM: 5, magCapacity: 100 };

const editRule = (original, changes) =>
  buildWeaponRule("lmg", { ...createWeaponRuleForm(original), ...changes });

test("an unchanged form gives the same rule", () => {
  expect(editRule(rule, {})).toEqual(rule);
});

test("the magazine capacity 2.500 is 2500", () => {
  expect(editRule(rule, { magCapacity: "2.500" }).magCapacity).toBe(2500);
});

test("an empty magazine capacity is unlimited", () => {
  expect(editRule(rule, { magCapacity: "" }).magCapacity).toBeUndefined();
});

test("the FPS limit 398,6 is 399", () => {
  expect(editRule(rule, { maxFps: "398,6" }).maxFps).toBe(399);
});

test("derived joules follow a change of FPS", () => {
  expect(editRule(rule, { maxFps: "450" }).maxJoules).toBe(1.88);
});

test("overridden joules survive a change of FPS", () => {
  expect(editRule({ ...rule, maxJoules: 1.3 }, { maxFps: "450" }).maxJoules).toBe(1.3);
});
