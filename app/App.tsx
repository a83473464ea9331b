import { type ReactElement, useState } from "react";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { ServicesContext } from "@/contexts/ServicesContext";
import { StoreContext } from "@/contexts/StoreContext";
import { ThemeProvider } from "@/contexts/ThemeContext";
import type { Services } from "@/services/services";
import { createAppStore } from "@/state/appStore";

import AppContent from "./AppContent";

type Props = { services: Services };

export default function App({ services }: Props): ReactElement {
  const [store] = useState(() => createAppStore(services));
  return (
    <ServicesContext value={services}>
      <StoreContext value={store}>
        <ThemeProvider>
          <KeyboardProvider>
            <AppContent />
          </KeyboardProvider>
        </ThemeProvider>
      </StoreContext>
    </ServicesContext>
  );
}
