import { createRepositories } from "@/repositories/createRepositories";

import { createAllowanceService } from "./allowanceService";
import { createCalendarService } from "./calendarService";
import { createCalibrationFlowService } from "./calibrationFlowService";
import { createCalibrationService } from "./calibrationService";
import { createCueService } from "./cueService";
import { createDeletionService } from "./deletionService";
import { createEntitlementService } from "./entitlementService";
import { createExportService } from "./export/exportService";
import { createHealthService } from "./healthService";
import { createHistoryService } from "./historyService";
import { createInsightsService } from "./insightsService";
import { createLiveActivityService } from "./liveActivityService";
import { createLocaleService } from "./localeService";
import { createNoticeService } from "./noticeService";
import { createPainLogService } from "./painLogService";
import { createSensorService } from "./sensorService";
import { createSessionService } from "./session/sessionService";
import { createSettingsService } from "./settingsService";
import { createStartupService } from "./startupService";
import { createStorageStatusService } from "./storageStatusService";
import { createSyncService } from "./sync/syncService";

/** Each factory receives `adapters`, `repositories`, `startup` and the services listed above it. */
const SERVICE_FACTORIES = {
  notices: createNoticeService,
  storageStatus: createStorageStatusService,
  locale: createLocaleService,
  calendar: createCalendarService,
  settings: createSettingsService,
  entitlement: createEntitlementService,
  allowance: createAllowanceService,
  calibrations: createCalibrationService,
  cues: createCueService,
  sensor: createSensorService,
  calibrationFlow: createCalibrationFlowService,
  session: createSessionService,
  history: createHistoryService,
  painLog: createPainLogService,
  insights: createInsightsService,
  health: createHealthService,
  liveActivity: createLiveActivityService,
  exporter: createExportService,
  sync: createSyncService,
  deletion: createDeletionService,
};

/** Builds the app's services over `adapters` and starts loading their stored state. */
export function createServices(adapters) {
  const repositories = createRepositories(adapters.storage);
  const services = { system: adapters.system, dateTimePicker: adapters.dateTimePicker };
  services.startup = createStartupService(repositories, services);
  for (const [name, createService] of Object.entries(SERVICE_FACTORIES)) {
    services[name] = createService({ ...services, adapters, repositories });
  }
  services.startup.loadServices();
  return services;
}
