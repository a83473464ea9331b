import { render } from "@testing-library/react-native";
import { Pressable, View } from "react-native";

import { findStringsOutsideText, findUnlabeledPressables } from "@/test/helpers/screenAudit";
import { createAffirmations } from "@/test/helpers/records";
import { openTab, renderAppWithData } from "@/test/helpers/renderApp";

test("the audit reports a pressable without a label", () => {
  render(<Pressable role="button" onPress={() => {}} />);
  expect(findUnlabeledPressables()).toHaveLength(1);
});

test("the audit reports a string outside a Text", () => {
  render(<View>stray</View>);
  expect(findStringsOutsideText()).toEqual(["stray"]);
});

test.each(["Today", "Collection", "Practice", "Journal", "Widgets"])(
  "every pressable on the %s tab has a role and a label",
  async (tabName) => {
    await renderAppWithData({ affirmations: createAffirmations(["I am calm"]) });
    await openTab(tabName);
    expect(findUnlabeledPressables()).toEqual([]);
  },
);
