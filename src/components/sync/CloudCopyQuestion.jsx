import { useTranslation } from "react-i18next";
import { View } from "react-native";

import OptionList from "@/components/common/OptionList";
import Typography from "@/components/common/Typography";

/** Asks whether Delete all data includes the cloud copy. */
export default function CloudCopyQuestion({ isIncluded, onChange }) {
  const { t } = useTranslation();
  const question = t("deleteAll.cloud.title");
  const options = [
    { value: false, icon: "phone-portrait-outline", title: t("deleteAll.cloud.keep") },
    { value: true, icon: "cloud-outline", title: t("deleteAll.cloud.delete") },
  ];

  return (
    <>
      <View>
        <Typography preset="label" role="heading">
          {question}
        </Typography>
        <Typography preset="caption" color="textSecondary">
          {t("deleteAll.cloud.message")}
        </Typography>
      </View>
      <OptionList
        label={question}
        options={options}
        selectedValue={isIncluded}
        onSelect={onChange}
      />
    </>
  );
}
