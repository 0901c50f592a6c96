import app from "./locales/en/app.json";
import billing from "./locales/en/billing.json";
import insights from "./locales/en/insights.json";
import learn from "./locales/en/learn.json";
import outputs from "./locales/en/outputs.json";
import pain from "./locales/en/pain.json";
import sync from "./locales/en/sync.json";

export const RESOURCES = {
  en: { translation: { ...app, ...billing, ...insights, ...learn, ...outputs, ...pain, ...sync } },
};
