import { type ReactElement, useEffect, useState } from "react";
import { Platform } from "react-native";

import App from "@/app/App";
import type { Services } from "@/services/services";

import { applyBrowserQuery, applyBrowserStyles, isContactSheetRequested } from "./browserControls";
import DevMenuHost from "./DevMenuHost";
import { createDevServices } from "./devServices";
import PhoneFrame from "./PhoneFrame";
import { type DataSetName, loadDataSet } from "./sampleData/dataSets";
import WidgetContactSheet from "./WidgetContactSheet";

async function startServices(): Promise<Services> {
  if (Platform.OS === "web") applyBrowserStyles();
  const dataSetName = Platform.OS === "web" ? applyBrowserQuery() : undefined;
  const services = await createDevServices();
  if (dataSetName) await loadDataSet(services, dataSetName);
  return services;
}

export default function DevRoot(): ReactElement | null {
  const [services, setServices] = useState<Services | null>(null);
  const [launchCount, setLaunchCount] = useState(0);

  useEffect(() => {
    void startServices().then(setServices);
  }, []);

  async function relaunchApp(dataSetName?: DataSetName): Promise<void> {
    if (services && dataSetName) await loadDataSet(services, dataSetName);
    setLaunchCount((count) => count + 1);
  }

  if (!services) return null;
  if (Platform.OS === "web" && isContactSheetRequested()) return <WidgetContactSheet />;
  return (
    <DevMenuHost onRelaunch={relaunchApp}>
      <PhoneFrame>
        <App key={launchCount} services={services} />
      </PhoneFrame>
    </DevMenuHost>
  );
}
