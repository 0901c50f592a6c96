import arApp from "./locales/ar/app.json";
import arArticles from "./locales/ar/articles.json";
import deApp from "./locales/de/app.json";
import deArticles from "./locales/de/articles.json";
import enApp from "./locales/en/app.json";
import enArticles from "./locales/en/articles.json";
import esApp from "./locales/es/app.json";
import esArticles from "./locales/es/articles.json";
import frApp from "./locales/fr/app.json";
import frArticles from "./locales/fr/articles.json";
import itApp from "./locales/it/app.json";
import itArticles from "./locales/it/articles.json";
import jaApp from "./locales/ja/app.json";
import jaArticles from "./locales/ja/articles.json";
import ptApp from "./locales/pt-BR/app.json";
import ptArticles from "./locales/pt-BR/articles.json";
import zhApp from "./locales/zh-Hans/app.json";
import zhArticles from "./locales/zh-Hans/articles.json";

const createResource = (app, articles) => ({ translation: { ...app, articles } });

export const RESOURCES = {
  ar: createResource(arApp, arArticles),
  de: createResource(deApp, deArticles),
  en: createResource(enApp, enArticles),
  es: createResource(esApp, esArticles),
  fr: createResource(frApp, frArticles),
  it: createResource(itApp, itArticles),
  ja: createResource(jaApp, jaArticles),
  "pt-BR": createResource(ptApp, ptArticles),
  "zh-Hans": createResource(zhApp, zhArticles),
};
