import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";

import { createPainEntryFormSchema } from "@/domain/painEntryForm";
import { useFormatters } from "@/hooks/localeHooks";

/** Returns a react-hook-form form filled from `entry`, or a blank one for the current time. */
export function usePainEntryForm(entry) {
  const { formatNumber } = useFormatters();
  const [initialAt] = useState(() => entry?.at ?? new Date().toISOString());

  return useForm({
    mode: "onChange",
    resolver: zodResolver(createPainEntryFormSchema({ initialAt, getNowMs: Date.now })),
    defaultValues: {
      area: entry?.area ?? "neck",
      intensity: entry ? formatNumber(entry.intensity) : "",
      note: entry?.note ?? "",
      at: initialAt,
    },
  });
}
