import { QueryClientProvider } from "@tanstack/react-query";
import { useState } from "react";
import { I18nextProvider } from "react-i18next";

import { createQueryClient } from "@/state/queryClient";
import { ServicesContext } from "@/state/ServicesContext";

export default function AppProviders({ services, children }) {
  const [queryClient] = useState(() => createQueryClient(services.history));

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={services.locale.i18n}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}
