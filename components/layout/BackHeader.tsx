import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";

import IconButton from "@/components/ui/IconButton";
import TitleBar from "@/components/ui/TitleBar";

type Props = { title: string; actions?: ReactNode };

export default function BackHeader({ title, actions }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <TitleBar
      title={title}
      leading={<IconButton icon="arrow-back" label="Back" onPress={() => navigation.goBack()} />}
      trailing={actions}
    />
  );
}
