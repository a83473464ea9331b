import type { ComponentProps, ReactElement } from "react";

import Dialog from "./Dialog";
import NameForm from "./NameForm";

type Props = ComponentProps<typeof NameForm> & { title: string };

/** Asks for the name of something, such as a category, a board or a preset. */
export default function NameDialog({ title, ...formProps }: Props): ReactElement {
  return (
    <Dialog title={title} onClose={formProps.onClose}>
      <NameForm {...formProps} />
    </Dialog>
  );
}
