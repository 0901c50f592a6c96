import { useStore } from "zustand";

import { LANGUAGE_NAMES } from "@/i18n/languages";

import { Action, Section, Toggle } from "./controls";

export default function PhoneControls({ app: { adapters, services } }) {
  const selectedLanguage = useStore(services.locale.store, (locale) => locale.language);

  function selectLanguage(language) {
    adapters.system.setLanguageTag(language);
    adapters.appState.enterForeground();
  }

  return (
    <>
      <Section title="Phone">
        <Action label="Answer a call" onPress={adapters.callState.answerCall} />
        <Action label="Enter foreground" onPress={adapters.appState.enterForeground} />
        <Toggle label="Storage full" onChange={adapters.storage.setFull} />
        <Toggle label="Storage unreadable" onChange={adapters.storage.setUnreadable} />
      </Section>
      <Section title="System language">
        {Object.entries(LANGUAGE_NAMES).map(([language, name]) => (
          <Action
            key={language}
            label={name}
            isSelected={language === selectedLanguage}
            onPress={() => selectLanguage(language)}
          />
        ))}
      </Section>
    </>
  );
}
