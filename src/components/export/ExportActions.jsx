import { useTranslation } from "react-i18next";

import Banner from "@/components/common/Banner";
import Button from "@/components/common/Button";
import ProgressBar from "@/components/common/ProgressBar";
import { useServiceState } from "@/hooks/useServices";

const PROBLEM_TONES = { noRecords: "info", emptyPeriod: "info" };

/** The share button under the export's progress, or under the reason why nothing was shared. */
export default function ExportActions({ label, onShare }) {
  const { t } = useTranslation();
  const { step, progress, problem } = useServiceState("exporter");
  const isPreparing = step === "reading" || step === "writing";

  return (
    <>
      {problem && (
        <Banner
          tone={PROBLEM_TONES[problem] ?? "error"}
          message={t(`export.problems.${problem}`)}
        />
      )}
      {isPreparing && <ProgressBar label={t("export.preparing")} progress={progress} />}
      <Button
        icon="share-outline"
        label={isPreparing ? t("export.preparing") : label}
        isBusy={step !== "idle"}
        onPress={onShare}
      />
    </>
  );
}
