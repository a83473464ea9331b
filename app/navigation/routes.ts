import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { WidgetSlotId } from "@/domain/widgets/widgetSlots";

export type TabParamList = {
  Today: undefined;
  Collection: undefined;
  Practice: undefined;
  Journal: undefined;
  Widgets: undefined;
};

/** The premium screen that the user asked for, which replaces the Paywall after a purchase. */
export type PaywallDestination =
  | { name: "WidgetBuilder"; params: { slotId: WidgetSlotId } }
  | { name: "Program"; params: { programId: string } };

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AffirmationEditor:
    { affirmationId?: string; categoryId?: string; initialText?: string } | undefined;
  Categories: undefined;
  Import: undefined;
  StarterPacks: undefined;
  StarterPack: { packId: string };
  Settings: undefined;
  Paywall: { destination?: PaywallDestination } | undefined;
  Legal: { page: "terms" | "privacy" | "licenses" };
  WidgetBuilder: { slotId: WidgetSlotId };
  WidgetGuide: undefined;
  JournalEntry:
    { entryId?: string; draftId?: string; prompt?: string; affirmationText?: string } | undefined;
  Program: { programId: string };
  ProgramSession: { programId: string; stepId: string };
  Cloud: undefined;
  VisionBoard: { boardId: string };
  Backup: undefined;
  Restore: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Types useNavigation.
    interface RootParamList extends RootStackParamList {}
  }
}
